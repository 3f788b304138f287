import type { MutationDraft } from '../mutations/applyMutation';
import { buildHandOverMutations } from '../plant/handOver';
import { buildStageMutations } from '../plant/stageAdvance';
import type { Order } from '../records';
import { buildResolveMutation, isItemLoaded, listUndeliveredItems } from './routeMutations';
import type { Stop } from './stops';

export type VisitOutcome = 'pickedUp' | 'delivered' | 'loadedItemsDelivered';

function buildVisitMutations(order: Order, outcome: VisitOutcome): MutationDraft[] {
  if (outcome === 'pickedUp') return buildStageMutations(order, 'washing');
  const items = listUndeliveredItems(order);
  if (outcome === 'loadedItemsDelivered') return buildHandOverMutations(order, items.filter(isItemLoaded));
  return order.stage === 'cancelled'
    ? buildHandOverMutations(order, items)
    : buildStageMutations(order, 'delivered');
}

export function buildCompletionMutations(
  routeId: string,
  { order }: Stop,
  outcome: VisitOutcome,
): MutationDraft[] {
  return [...buildVisitMutations(order, outcome), buildResolveMutation(routeId, order.id, 'done')];
}
