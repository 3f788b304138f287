import type { LocalDate } from './dates';
import type { MutationDraft } from './mutations/applyMutation';
import { isOrderToReturn } from './orderSummary';
import type { Order } from './records';
import { isStageFinished } from './stages';

export type OrderDateField = 'pickupDate' | 'deliveryDate';

/** Upholstery is cleaned on site, so it has a delivery only if one was planned. */
export function hasDeliveryVisit({ module, deliveryDate }: Pick<Order, 'module' | 'deliveryDate'>): boolean {
  return module === 'carpet' || deliveryDate !== null;
}

/** Whether the visit of `field` is still to come. */
export function isVisitPending(order: Order, field: OrderDateField): boolean {
  if (field === 'pickupDate') return order.stage === 'pickup';
  return !isStageFinished(order.stage) || isOrderToReturn(order);
}

/**
 * Returns no mutation for a visit that is over, or for a delivery before the pickup.
 * A pickup that moves past the delivery date clears that date.
 */
export function buildDateMutations(order: Order, field: OrderDateField, date: LocalDate): MutationDraft[] {
  const { id, pickupDate, deliveryDate } = order;
  if (!isVisitPending(order, field) || (field === 'deliveryDate' && date < pickupDate)) return [];
  const isPastDelivery = field === 'pickupDate' && deliveryDate !== null && deliveryDate < date;
  return [
    { type: 'order.update', payload: { id, [field]: date, ...(isPastDelivery && { deliveryDate: null }) } },
  ];
}
