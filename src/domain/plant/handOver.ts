import type { MutationDraft } from '../mutations/applyMutation';
import { isOrderToReturn } from '../orderSummary';
import { isItemCollected } from '../pricing';
import type { Order, OrderItem } from '../records';
import { listUndeliveredItems } from '../routes/routeMutations';
import { isStageFinished } from '../stages';
import { buildStageMutations } from './stageAdvance';

/** Whether the business holds items of `order` that the customer can be given. */
export function canHandOver(order: Order): boolean {
  if (isStageFinished(order.stage)) return isOrderToReturn(order);
  return (
    (order.stage === 'washing' || order.stage === 'distribution') && listUndeliveredItems(order).length > 0
  );
}

/** Whether handing over `items` leaves nothing, so that the order moves to Delivered. */
export function isFinalHandOver(order: Order, items: readonly OrderItem[]): boolean {
  const isIncluded = ({ id }: OrderItem): boolean => items.some((item) => item.id === id);
  return !isStageFinished(order.stage) && listUndeliveredItems(order).every(isIncluded);
}

/** Hands over some of an order's items, which puts it in Distribution, or hands back those of a finished one. */
export function buildHandOverMutations(order: Order, items: readonly OrderItem[]): MutationDraft[] {
  const itemUpdates = items.map(({ id }): MutationDraft => ({
    type: 'item.update',
    payload: { id, orderId: order.id, status: 'delivered' },
  }));
  return order.stage === 'washing'
    ? [...itemUpdates, ...buildStageMutations(order, 'distribution')]
    : itemUpdates;
}

/** Returns what the customer still waits for after a partial delivery, and nothing for any other order. */
export function listRemainingItems(order: Order): OrderItem[] {
  const isStarted = order.items.some((item) => isItemCollected(item) && item.status === 'delivered');
  return isStarted && !isStageFinished(order.stage) ? listUndeliveredItems(order) : [];
}
