import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components';
import { sumAmountsDue } from '../../domain/collection';
import { isPositiveMoney, sumMoney } from '../../domain/money';
import { getRefundDue } from '../../domain/orderSummary';
import type { Customer, Order } from '../../domain/records';
import { useFormat } from '../../i18n';
import { useListCustomerOrdersQuery } from '../../store/orders/orderEndpoints';
import { useCanWrite } from '../../store/session/sessionHooks';
import { CustomerCollectionSheet } from './CustomerCollectionSheet';

/** A cancelled order is not part of the customer's balance, so its refund would not show otherwise. */
function CustomerRefundNotice({ orders }: { orders: Order[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const orderId = orders.find((order) => isPositiveMoney(getRefundDue(order)))?.id;
  if (!orderId) return null;
  return (
    <Notice
      icon="arrow-undo-outline"
      title={t('reversal.due', { amount: formatMoney(sumMoney(orders.map(getRefundDue))) })}
      action={{
        label: t('rejectedPayments.review'),
        onPress: () => navigation.navigate('OrderDetail', { orderId }),
      }}
    />
  );
}

/** On a customer's card: a refund due, and the button that collects across their open orders. */
export function CustomerCollection({ customer }: { customer: Pick<Customer, 'id' | 'name'> }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const orders = useListCustomerOrdersQuery(customer.id).currentData?.map(({ order }) => order) ?? [];
  if (!useCanWrite('recordPayment')) return null;

  return (
    <>
      <CustomerRefundNotice orders={orders} />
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
