import { AppError } from '../errors';
import { hasUnmeasuredItems } from '../orderSummary';
import { hasPermission } from '../permissions';
import { calculateOrderAmounts, isItemCollected, validatePricedItem } from '../pricing';
import type { Order, OrderItem } from '../records';
import { getStageMovePermission } from '../stages';
import { buildItem, validateItemCount } from './itemRules';
import type { MutationContext, MutationPayloads, MutationRules } from './mutationRule';

type StageMove = MutationPayloads['order.change_stage'];

function createOrder(
  payload: MutationPayloads['order.create'],
  { user, occurredAt }: MutationContext,
): Order {
  const items = (payload.items ?? []).map((item) => buildItem({ ...item, orderId: payload.id }));
  const entries = { items, payments: [], discounts: [] };
  return {
    businessId: user.businessId,
    number: null,
    stage: 'pickup',
    appointmentTime: null,
    deliveryDate: null,
    notes: '',
    isOpeningBalance: false,
    createdAt: occurredAt,
    updatedAt: occurredAt,
    version: 0,
    stageEvents: [],
    media: [],
    smsLogs: [],
    ...payload,
    driverId: hasPermission(user.role, 'seeAllOrders') ? (payload.driverId ?? null) : user.id,
    ...entries,
    ...calculateOrderAmounts(entries),
  };
}

function validateStageMove({ from, to }: StageMove, order: Order): void {
  if (getStageMovePermission(from, to) === null) {
    throw new AppError('invalid_stage_move', `no move exists from=${from} to=${to}`);
  }
  if (order.stage !== from && order.stage !== to) {
    throw new AppError('stage_conflict', `order id=${order.id} has stage=${order.stage}, not from=${from}`);
  }
  if (to === 'delivered' && hasUnmeasuredItems(order)) {
    throw new AppError('items_not_measured', `order id=${order.id} has items without a size`);
  }
}

function moveItem(item: OrderItem, { from, to, itemIds }: StageMove): OrderItem {
  if (!isItemCollected(item) || (itemIds && !itemIds.includes(item.id))) return item;
  if (to === 'delivered') return { ...item, status: 'delivered' };
  if (from === 'delivered' && item.status === 'delivered') return { ...item, status: 'loaded' };
  return item;
}

function moveOrder(order: Order, move: StageMove, { mutationId, occurredAt, user }: MutationContext): Order {
  const isRecorded = order.stageEvents.some(({ id }) => id === mutationId);
  if (isRecorded || order.stage !== move.from) return order;
  const { orderId, from, to } = move;
  const event = { id: mutationId, orderId, from, to, byUserId: user.id, at: occurredAt };
  return {
    ...order,
    stage: to,
    items: order.items.map((item) => moveItem(item, move)),
    stageEvents: [...order.stageEvents, event],
  };
}

export const ORDER_RULES: MutationRules<'orders', 'order.create' | 'order.update' | 'order.change_stage'> = {
  'order.create': {
    collection: 'orders',
    getRecordId: (payload) => payload.id,
    validate: ({ items = [] }: MutationPayloads['order.create']) => {
      validateItemCount(items.length);
      items.forEach(validatePricedItem);
    },
    create: createOrder,
  },
  'order.update': {
    collection: 'orders',
    getRecordId: (payload) => payload.id,
    update: (order, payload) => ({ ...order, ...payload }),
  },
  'order.change_stage': {
    collection: 'orders',
    getRecordId: (payload) => payload.orderId,
    validate: validateStageMove,
    update: moveOrder,
  },
};
