import { AppError } from '../errors';
import { compareMoney, isPositiveMoney, type Money } from '../money';
import { getAmountDue } from '../orderSummary';
import { calculateOrderAmounts } from '../pricing';
import type { Order } from '../records';
import { appendOnce, type MutationRules } from './mutationRule';

function validateAmount({ amount }: { amount: Money }, order: Order): void {
  if (!isPositiveMoney(amount)) throw new AppError('invalid_data', `amount=${amount} must be above 0`);
  const amountDue = getAmountDue(order);
  if (compareMoney(amount, amountDue) > 0) {
    throw new AppError(
      'amount_exceeds_balance',
      `Amount exceeds balance: amount=${amount} balance=${amountDue}`,
    );
  }
}

function recalculateAmounts(order: Order): Order {
  return { ...order, ...calculateOrderAmounts(order) };
}

export const PAYMENT_RULES: MutationRules<'orders', 'payment.create' | 'discount.create'> = {
  'payment.create': {
    collection: 'orders',
    getRecordId: (payload) => payload.orderId,
    validate: validateAmount,
    update: (order, payload, { user, occurredAt }) =>
      recalculateAmounts({
        ...order,
        payments: appendOnce(order.payments, {
          customerId: order.customerId,
          cardRef: null,
          note: '',
          reversedPaymentId: null,
          byUserId: user.id,
          at: occurredAt,
          ...payload,
        }),
      }),
  },
  'discount.create': {
    collection: 'orders',
    getRecordId: (payload) => payload.orderId,
    validate: validateAmount,
    update: (order, payload, { user, occurredAt }) =>
      recalculateAmounts({
        ...order,
        discounts: appendOnce(order.discounts, { note: '', byUserId: user.id, at: occurredAt, ...payload }),
      }),
  },
};
