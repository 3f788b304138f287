import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { sumAmountsDue } from '../../domain/collection';
import { isPositiveMoney } from '../../domain/money';
import type { Customer } from '../../domain/records';
import { useListCustomerOrdersQuery } from '../../store/orders/orderEndpoints';
import { useCanWrite } from '../../store/session/sessionHooks';
import { CustomerCollectionSheet } from './CustomerCollectionSheet';

/** The button on a customer's card that collects across their open orders. */
export function CustomerCollection({ customer }: { customer: Pick<Customer, 'id' | 'name'> }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const orders = useListCustomerOrdersQuery(customer.id).currentData?.map(({ order }) => order) ?? [];
  if (!useCanWrite('recordPayment')) return null;

  return (
    <>
      {isPositiveMoney(sumAmountsDue(orders)) && (
        <Button
          label={t('paymentSheet.title')}
          variant="tint"
          size="small"
          icon="cash-outline"
          onPress={() => setIsVisible(true)}
        />
      )}
      <CustomerCollectionSheet
        isVisible={isVisible}
        customer={customer}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
