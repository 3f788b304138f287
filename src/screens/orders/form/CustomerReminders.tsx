import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { isPositiveMoney } from '../../../domain/money';
import type { Customer } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { formatOrderNumber } from '../../../i18n/orderText';
import { useListCustomerOrdersQuery } from '../../../store/orders/orderEndpoints';

interface CustomerRemindersProps {
  customer: Customer;
  /** The order being taken, which is listed from its save until the screen has closed. */
  newOrderId: string;
}

/** What to know before taking another order: a pickup that is already booked, the debt and the note. */
export function CustomerReminders({
  customer: { id, balance, notes },
  newOrderId,
}: CustomerRemindersProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate } = useFormat();
  const { currentData: entries } = useListCustomerOrdersQuery(id);
  const bookedOrder = entries?.find(
    ({ order }) => order.stage === 'pickup' && order.id !== newOrderId,
  )?.order;
  const title = isPositiveMoney(balance)
    ? t('orders.amountDue', { amount: formatMoney(balance) })
    : undefined;
  return (
    <>
      {bookedOrder && (
        <Notice
          icon="calendar-outline"
          message={t('orderForm.alreadyBooked', {
            number: formatOrderNumber(t, bookedOrder),
            date: formatRelativeDate(bookedOrder.pickupDate),
          })}
        />
      )}
      {!!(title || notes) && <Notice tone={title ? 'warning' : 'neutral'} title={title} message={notes} />}
    </>
  );
}
