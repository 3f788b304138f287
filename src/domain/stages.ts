import type { Permission } from './permissions';
import type { OrderStage } from './records';

/** The stages of an order that is not cancelled, in order. */
export const STAGE_SEQUENCE = ['pickup', 'washing', 'distribution', 'delivered'] as const;

export const ORDER_STAGES: readonly OrderStage[] = [...STAGE_SEQUENCE, 'cancelled'];

export function isStageFinished(stage: OrderStage): boolean {
  return stage === 'delivered' || stage === 'cancelled';
}

export function getNextStage(stage: OrderStage): OrderStage | null {
  if (stage === 'cancelled') return null;
  return STAGE_SEQUENCE[STAGE_SEQUENCE.indexOf(stage) + 1] ?? null;
}

export function getPreviousStage(stage: OrderStage): OrderStage | null {
  if (stage === 'cancelled') return null;
  return STAGE_SEQUENCE[STAGE_SEQUENCE.indexOf(stage) - 1] ?? null;
}

/** Returns the permission that the move requires, or null when no role may make it. */
export function getStageMovePermission(from: OrderStage, to: OrderStage): Permission | null {
  if (to === 'cancelled') return isStageFinished(from) ? null : 'cancelOrder';
  if (to === getNextStage(from)) return 'advanceStage';
  if (to === getPreviousStage(from)) return 'moveStageBack';
  return null;
}
