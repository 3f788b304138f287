import type { LocalDate } from './dates';
import { clampMoneyToZero, negateMoney, ZERO_MONEY, type Money } from './money';
import { calculateAreaM2, isItemCollected, needsMeasuring } from './pricing';
import type { Order } from './records';
import { isStageFinished } from './stages';

export function countItems(order: Pick<Order, 'items'>): number {
  return order.items.filter(isItemCollected).reduce((count, item) => count + (item.pieces ?? 1), 0);
}

export function calculateTotalAreaM2(order: Pick<Order, 'items'>): number {
  return order.items.reduce((area, item) => area + calculateAreaM2(item), 0);
}

export function hasUnmeasuredItems(order: Pick<Order, 'items'>): boolean {
  return order.items.some(needsMeasuring);
}

/** The order's share of its customer's balance. */
export function getAccountBalance(order: Pick<Order, 'stage' | 'balance'>): Money {
  return order.stage === 'cancelled' ? ZERO_MONEY : order.balance;
}

export function getAmountDue(order: Pick<Order, 'stage' | 'balance'>): Money {
  return clampMoneyToZero(getAccountBalance(order));
}

export function getRefundDue(order: Pick<Order, 'stage' | 'balance' | 'paid'>): Money {
  return order.stage === 'cancelled' ? order.paid : clampMoneyToZero(negateMoney(order.balance));
}

/** True for an order in washing whose collected items are all washed. */
export function isOrderReady(order: Pick<Order, 'stage' | 'items'>): boolean {
  const items = order.items.filter(isItemCollected);
  return order.stage === 'washing' && items.length > 0 && items.every((item) => item.status !== 'received');
}

/** True for a finished carpet order with a carpet on hand: cancelled after its pickup, or added after its delivery. */
export function isOrderToReturn(order: Pick<Order, 'stage' | 'module' | 'items' | 'stageEvents'>): boolean {
  if (order.module !== 'carpet' || !isStageFinished(order.stage)) return false;
  // Before the pickup, "received" only means booked.
  const wasPickedUp = !order.stageEvents.some(({ from, to }) => from === 'pickup' && to === 'cancelled');
  return order.items.some(
    ({ status }) => status === 'ready' || status === 'loaded' || (status === 'received' && wasPickedUp),
  );
}

/** The day of the order's next visit. The order is overdue after it. */
export function getDueDate(order: Pick<Order, 'stage' | 'pickupDate' | 'deliveryDate'>): LocalDate | null {
  if (isStageFinished(order.stage)) return null;
  return order.stage === 'pickup' ? order.pickupDate : order.deliveryDate;
}
