import type { MutationDraft } from '../mutations/applyMutation';
import { buildHandOverMutations } from '../plant/handOver';
import { buildStageMutations } from '../plant/stageAdvance';
import type { Order, OrderItem } from '../records';
import { isStageFinished } from '../stages';
import { buildResolveMutation, isItemLoaded, listUndeliveredItems } from './routeMutations';
import type { Stop } from './stops';

/** Which of an order's undelivered items the customer receives. */
export type DeliveryScope = 'allItems' | 'loadedItems' | 'noItems';

export function listItemsInScope(order: Order, scope: DeliveryScope): OrderItem[] {
  if (scope === 'noItems') return [];
  return listUndeliveredItems(order).filter((item) => scope === 'allItems' || isItemLoaded(item));
}

/** Returns the scopes that the driver must choose from. A single scope needs no question. */
export function listDeliveryScopes(order: Order): DeliveryScope[] {
  const items = listUndeliveredItems(order);
  const isPartlyLoaded = items.some(isItemLoaded) && !items.every(isItemLoaded);
  const isPartlyDelivered = items.length > 0 && order.items.some(({ status }) => status === 'delivered');
  const scopes = [isPartlyDelivered && 'noItems', isPartlyLoaded && 'loadedItems', 'allItems'] as const;
  return scopes.filter((scope) => scope !== false);
}

export function buildPickupMutations(routeId: string, { order }: Stop): MutationDraft[] {
  return [...buildStageMutations(order, 'washing'), buildResolveMutation(routeId, order.id, 'done')];
}

export function buildDeliveryMutations(
  routeId: string,
  { order }: Stop,
  scope: DeliveryScope,
): MutationDraft[] {
  const orderMutations =
    scope === 'allItems' && !isStageFinished(order.stage)
      ? buildStageMutations(order, 'delivered')
      : buildHandOverMutations(order, listItemsInScope(order, scope));
  return [...orderMutations, buildResolveMutation(routeId, order.id, 'done')];
}
