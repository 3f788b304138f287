import { getShortCode, parseLabelReference, type LabelReference } from '../domain/labels';
import { isOrderToReturn } from '../domain/orderSummary';
import type { OrderItem } from '../domain/records';
import { isStageFinished } from '../domain/stages';
import { selectOrders, type OrderEntry } from './orderQueries';
import { IN_JSON_ARRAY, type SqlCondition, type SqlConnection } from './sql';

export interface ItemEntry extends OrderEntry {
  item: OrderItem;
}

export type ItemKey = Pick<OrderItem, 'id' | 'orderId'>;

export type LabelMatch =
  | { kind: 'item'; entry: ItemEntry }
  /** A receipt's QR code, or the label of an item that was removed from its order. */
  | { kind: 'receipt' | 'removed'; entry: OrderEntry }
  /** `unreadable` is not a label's text, `unknown` is not on the device, and `ambiguous` fits several items. */
  | { kind: 'unreadable' | 'unknown' | 'ambiguous' };

function buildOrderCondition(reference: LabelReference): SqlCondition {
  switch (reference.kind) {
    case 'trackingLink':
      return { sql: 'tracking_token = ?', parameters: [reference.trackingToken] };
    case 'labelCode':
      return { sql: 'number = ?', parameters: [reference.orderNumber] };
    case 'shortCode':
      return { sql: 'instr(item_codes, ?)', parameters: [reference.shortCode] };
  }
}

function getItemEntries(entry: OrderEntry): ItemEntry[] {
  return entry.order.items.map((item) => ({ ...entry, item }));
}

function isReferencedItem(item: OrderItem, reference: LabelReference): boolean {
  return reference.kind === 'labelCode'
    ? item.index === reference.itemIndex
    : getShortCode(item.id) === reference.shortCode;
}

/** Finds what scanned or typed `text` names. Of items with the same short code, one in progress wins. */
export async function findLabel(connection: SqlConnection, text: string): Promise<LabelMatch> {
  const reference = parseLabelReference(text);
  if (!reference) return { kind: 'unreadable' };

  const orderEntries = await selectOrders(connection, buildOrderCondition(reference));
  const matches = orderEntries
    .flatMap(getItemEntries)
    .filter(({ item }) => isReferencedItem(item, reference));
  const activeMatches = matches.filter(
    ({ order }) => !isStageFinished(order.stage) || isOrderToReturn(order),
  );
  const [entry, otherEntry] = activeMatches.length > 0 ? activeMatches : matches;
  if (entry) return otherEntry ? { kind: 'ambiguous' } : { kind: 'item', entry };

  const [orderEntry] = orderEntries;
  if (!orderEntry || reference.kind !== 'trackingLink') return { kind: 'unknown' };
  return { kind: reference.shortCode === null ? 'receipt' : 'removed', entry: orderEntry };
}

/** Keeps the order of `itemKeys`, and leaves out an item that is no longer on the device. */
export async function listItemEntries(connection: SqlConnection, itemKeys: ItemKey[]): Promise<ItemEntry[]> {
  const orderIds = itemKeys.map(({ orderId }) => orderId);
  const condition = { sql: `id ${IN_JSON_ARRAY}`, parameters: [JSON.stringify(orderIds)] };
  const itemEntries = (await selectOrders(connection, condition)).flatMap(getItemEntries);
  return itemKeys.flatMap(({ id }) => itemEntries.filter(({ item }) => item.id === id));
}
