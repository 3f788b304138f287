import { AppError } from '../errors';
import { MAX_ORDER_ITEM_COUNT } from '../limits';
import { calculateLineTotal, calculateOrderAmounts, validatePricedItem } from '../pricing';
import type { Order, OrderItem } from '../records';
import { appendOnce, updateById, type MutationPayloads, type MutationRules } from './mutationRule';

function addLineTotal(item: Omit<OrderItem, 'lineTotal'>): OrderItem {
  return { ...item, lineTotal: calculateLineTotal(item) };
}

export function buildItem(payload: MutationPayloads['item.create']): OrderItem {
  return addLineTotal({
    index: null,
    labelCode: null,
    priceItemId: null,
    widthCm: null,
    lengthCm: null,
    pieces: null,
    note: '',
    status: 'received',
    rack: '',
    ...payload,
  });
}

export function validateItemCount(itemCount: number): void {
  if (itemCount > MAX_ORDER_ITEM_COUNT) {
    throw new AppError('too_many_items', `itemCount=${itemCount} exceeds ${MAX_ORDER_ITEM_COUNT}`);
  }
}

function replaceItems(order: Order, items: OrderItem[]): Order {
  return { ...order, items, ...calculateOrderAmounts({ ...order, items }) };
}

export const ITEM_RULES: MutationRules<'orders', 'item.create' | 'item.update' | 'item.remove'> = {
  'item.create': {
    collection: 'orders',
    getRecordId: (payload) => payload.orderId,
    validate: (payload, order) => {
      validateItemCount(order.items.length + 1);
      validatePricedItem(payload);
    },
    update: (order, payload) => replaceItems(order, appendOnce(order.items, buildItem(payload))),
  },
  'item.update': {
    collection: 'orders',
    getRecordId: (payload) => payload.orderId,
    validate: (payload, order) => {
      const item = order.items.find(({ id }) => id === payload.id);
      if (!item) throw new AppError('not_found', `item id=${payload.id} is not in order id=${order.id}`);
      validatePricedItem({ ...item, ...payload });
    },
    update: (order, payload) =>
      replaceItems(
        order,
        updateById(order.items, payload.id, (item) => addLineTotal({ ...item, ...payload })),
      ),
  },
  'item.remove': {
    collection: 'orders',
    getRecordId: (payload) => payload.orderId,
    update: (order, payload) =>
      replaceItems(
        order,
        order.items.filter(({ id }) => id !== payload.id),
      ),
  },
};
