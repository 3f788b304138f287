import type { ReactNode } from 'react';

import { useGetOrderQuery } from '../../store/orders/orderEndpoints';
import { CollectionSheet, type CollectionSheetProps } from './CollectionSheet';

interface PaymentSheetProps extends Omit<CollectionSheetProps, 'orders' | 'customerName'> {
  orderId: string;
}

export function PaymentSheet({ orderId, ...sheetProps }: PaymentSheetProps): ReactNode {
  const entry = useGetOrderQuery(orderId).currentData;
  if (!entry) return null;
  return <CollectionSheet {...sheetProps} orders={[entry.order]} customerName={entry.customer?.name ?? ''} />;
}
