import type { UnappliedPayment } from '../../domain/accounts';
import type { Order } from '../../domain/records';
import { useListRejectedQueuePaymentsQuery } from '../../store/accounts/accountEndpoints';

/** Returns a function that lists the money that was taken for an order but is not part of its `paid`. */
export function useUnappliedPayments(): (order: Order) => UnappliedPayment[] {
  const { data: queuePayments = [] } = useListRejectedQueuePaymentsQuery(undefined);
  return (order) => {
    if (order.number !== null) return order.unappliedPayments ?? [];
    // The server does not have this order yet, so only the queue knows of its rejected payments.
    return queuePayments.filter(
      ({ id, orderId }) => orderId === order.id && !order.payments.some((payment) => payment.id === id),
    );
  };
}
