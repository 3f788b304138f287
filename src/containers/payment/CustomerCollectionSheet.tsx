import type { ReactNode } from 'react';

import type { Customer } from '../../domain/records';
import { useListCustomerOrdersQuery } from '../../store/orders/orderEndpoints';
import { CollectionSheet } from './CollectionSheet';

interface CustomerCollectionSheetProps {
  isVisible: boolean;
  customer: Pick<Customer, 'id' | 'name'>;
  onClose: () => void;
}

/** Collects across a customer's open orders. */
export function CustomerCollectionSheet({
  customer,
  ...sheetProps
}: CustomerCollectionSheetProps): ReactNode {
  const orders = useListCustomerOrdersQuery(customer.id).currentData?.map(({ order }) => order);
  if (!orders) return null;
  return (
    <CollectionSheet {...sheetProps} orders={orders} customerName={customer.name} subtitle={customer.name} />
  );
}
