import type { MutationDraft } from '../mutations/applyMutation';
import { hasUnmeasuredItems } from '../orderSummary';
import { isItemCollected } from '../pricing';
import type { Order, OrderStage } from '../records';
import { getNextStage, isStageFinished } from '../stages';

/** A delivery names its carpets, so that one which this device has not pulled yet is not marked delivered. */
function buildMove({ id, stage, module, items }: Order, to: OrderStage): MutationDraft {
  const move = { orderId: id, from: stage, to };
  const isCarpetDelivery = module === 'carpet' && to === 'delivered';
  const payload = isCarpetDelivery
    ? { ...move, itemIds: items.filter(isItemCollected).map((item) => item.id) }
    : move;
  return { type: 'order.change_stage', payload };
}

/** Returns the move of `order` to `to`. Delivered is reached with one move for each stage on the way. */
export function buildStageMutations(order: Order, to: OrderStage): MutationDraft[] {
  const nextStage = getNextStage(order.stage);
  const stepStage = to === 'delivered' && nextStage ? nextStage : to;
  const move = buildMove(order, stepStage);
  return stepStage === to ? [move] : [move, ...buildStageMutations({ ...order, stage: stepStage }, to)];
}

/** Upholstery is cleaned at the customer's home, so one visit takes it through every stage. */
export function isCompletedOnSite({ module, stage }: Pick<Order, 'module' | 'stage'>): boolean {
  return module === 'upholstery' && !isStageFinished(stage);
}

/** Whether a move of many orders to `to` includes `order`. A carpet order never skips a stage. */
export function canAdvanceTo(order: Order, to: OrderStage): boolean {
  if (to !== 'delivered') return getNextStage(order.stage) === to;
  return (order.stage === 'distribution' || isCompletedOnSite(order)) && !hasUnmeasuredItems(order);
}
