import type { UnappliedPayment } from '../../domain/accounts';
import type { Order } from '../../domain/records';
import { useListRejectedQueuePaymentsQuery } from '../../store/accounts/accountEndpoints';

/** The money that was taken for `orders` but is not part of their `paid`. */
export function useUnappliedPayments(orders: readonly Order[]): UnappliedPayment[] {
  const { data: queuePayments = [] } = useListRejectedQueuePaymentsQuery(undefined);
  return orders.flatMap((order): UnappliedPayment[] => {
    if (order.number !== null) return order.unappliedPayments ?? [];
    // The server does not have this order yet, so only the queue knows of its rejected payments.
    return queuePayments.filter(
      ({ id, orderId }) => orderId === order.id && !order.payments.some((payment) => payment.id === id),
    );
  });
}
