import type { Mutation } from './mutations/applyMutation';
import { isItemCollected } from './pricing';
import type { Order } from './records';

export type OrderPrintRequest =
  { kind: 'labels'; orderId: string; itemIds: string[] } | { kind: 'receipt'; orderId: string };

/** What to print. The document is built when it prints, so a retry has current codes and amounts. */
export type PrintRequest = OrderPrintRequest | { kind: 'testPage' };

export interface AutomaticPrinting {
  pickupLabels: boolean;
  upholsteryLabels: boolean;
  pickupReceipt: boolean;
  paymentReceipt: boolean;
}

/** Requests a label for each item of `order` that was collected. */
export function buildLabelsRequest(
  order: Pick<Order, 'id' | 'items'>,
): OrderPrintRequest & { kind: 'labels' } {
  return {
    kind: 'labels',
    orderId: order.id,
    itemIds: order.items.filter(isItemCollected).map(({ id }) => id),
  };
}

/** Returns the IDs of the orders for which `mutations` can cause automatic printing. */
export function listPrintTriggerOrderIds(mutations: Mutation[]): string[] {
  const orderIds = mutations.flatMap(({ type, payload }) =>
    type === 'order.change_stage' || type === 'payment.create' ? [payload.orderId] : [],
  );
  return [...new Set(orderIds)];
}

/** `order` already includes `mutations`. A pickup that is paid in the same save prints one receipt. */
export function listAutomaticRequests(
  order: Order,
  mutations: Mutation[],
  automaticPrinting: AutomaticPrinting,
): OrderPrintRequest[] {
  // A repeated move writes no stage event, so it prints nothing.
  const isPickedUp = order.stageEvents.some(
    (event) =>
      event.from === 'pickup' && event.to === 'washing' && mutations.some(({ id }) => id === event.id),
  );
  const isPaid = mutations.some(
    ({ type, payload }) => type === 'payment.create' && payload.orderId === order.id,
  );
  const hasLabels =
    order.module === 'carpet' ? automaticPrinting.pickupLabels : automaticPrinting.upholsteryLabels;
  const labelsRequest = buildLabelsRequest(order);

  const requests: OrderPrintRequest[] = [];
  if (isPickedUp && hasLabels && labelsRequest.itemIds.length > 0) requests.push(labelsRequest);
  if ((isPickedUp && automaticPrinting.pickupReceipt) || (isPaid && automaticPrinting.paymentReceipt)) {
    requests.push({ kind: 'receipt', orderId: order.id });
  }
  return requests;
}
