import Big from 'big.js';

import type { UnappliedPayment } from './accounts';
import {
  clampMoneyToZero,
  compareMoney,
  getMinimumMoney,
  isPositiveMoney,
  type Money,
  roundMoney,
  subtractMoney,
  sumMoney,
  ZERO_MONEY,
} from './money';
import type { MutationDraft } from './mutations/applyMutation';
import { getAmountDue } from './orderSummary';
import type { Order, Payment, PaymentMethod } from './records';

/** An order whose unapplied payments may come from this device's queue. */
type PayableOrder = Omit<Order, 'unappliedPayments'> & { unappliedPayments?: UnappliedPayment[] };

/** What one order receives of a collected amount, and what is then left to collect for it. */
export interface Allocation {
  order: PayableOrder;
  amount: Money;
  rest: Money;
}

export interface CollectionOptions {
  method: PaymentMethod;
  note: string;
  discountsRest: boolean;
}

export function sumAmountsDue(orders: readonly Order[]): Money {
  return sumMoney(orders.map(getAmountDue));
}

/** What is left to ask of the customer, given the payments that wait for accounting. */
export function getUncollectedAmount(order: PayableOrder): Money {
  const unappliedAmount = sumMoney((order.unappliedPayments ?? []).map(({ amount }) => amount));
  return clampMoneyToZero(subtractMoney(getAmountDue(order), unappliedAmount));
}

/** Fills each of `limits` in turn, until `amount` is used up. */
function splitAmount(amount: Money, limits: readonly Money[]): Money[] {
  let unallocatedAmount = amount;
  return limits.map((limit) => {
    const share = getMinimumMoney(unallocatedAmount, limit);
    unallocatedAmount = subtractMoney(unallocatedAmount, share);
    return share;
  });
}

/**
 * Spreads `amount` over the orders with an amount due, oldest first. The part of a balance that a payment
 * waiting for accounting covers is filled last.
 */
export function allocateAmount(orders: readonly PayableOrder[], amount: Money): Allocation[] {
  const openOrders = orders
    .filter((order) => isPositiveMoney(getAmountDue(order)))
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  const shares = splitAmount(amount, openOrders.map(getUncollectedAmount));
  const excessShares = splitAmount(
    subtractMoney(amount, sumMoney(shares)),
    openOrders.map((order) => subtractMoney(getAmountDue(order), getUncollectedAmount(order))),
  );
  return openOrders.map((order, index) => {
    const share = sumMoney([shares[index] ?? ZERO_MONEY, excessShares[index] ?? ZERO_MONEY]);
    return {
      order,
      amount: share,
      rest: clampMoneyToZero(subtractMoney(getUncollectedAmount(order), share)),
    };
  });
}

/** The limit is a share of the order's items, and covers all of its discounts together. */
export function calculateDiscountAllowance(order: PayableOrder, limitPercent: number): Money {
  const subtotal = sumMoney(order.items.map((item) => item.lineTotal));
  const limit = roundMoney(new Big(subtotal).times(limitPercent).div(100));
  return clampMoneyToZero(subtractMoney(limit, sumMoney(order.discounts.map(({ amount }) => amount))));
}

export function isRestWithinLimit(allocations: readonly Allocation[], limitPercent: number): boolean {
  return allocations.every(
    ({ order, rest }) => compareMoney(rest, calculateDiscountAllowance(order, limitPercent)) <= 0,
  );
}

/** One payment for each order that receives money, and then the discounts. */
export function buildCollectionDrafts(
  allocations: readonly Allocation[],
  { method, note, discountsRest }: CollectionOptions,
  createId: () => string,
): MutationDraft[] {
  const payments = allocations
    .filter(({ amount }) => isPositiveMoney(amount))
    .map(({ order, amount }): MutationDraft => ({
      type: 'payment.create',
      payload: { id: createId(), orderId: order.id, amount, method, note },
    }));
  const discounts = allocations
    .filter(({ rest }) => discountsRest && isPositiveMoney(rest))
    .map(({ order, rest }): MutationDraft => ({
      type: 'discount.create',
      payload: { id: createId(), orderId: order.id, amount: rest, note },
    }));
  return [...payments, ...discounts];
}

/** What earlier reversals and refunds have left of `payment`. */
export function getReversibleAmount(order: Pick<Order, 'payments'>, payment: Payment): Money {
  const reversals = order.payments.filter(({ reversedPaymentId }) => reversedPaymentId === payment.id);
  return clampMoneyToZero(sumMoney([payment, ...reversals].map(({ amount }) => amount)));
}
