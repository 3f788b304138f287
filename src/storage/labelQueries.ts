import { getShortCode, parseLabelReference, type LabelReference } from '../domain/labels';
import { isOrderToReturn } from '../domain/orderSummary';
import type { OrderItem } from '../domain/records';
import { isStageFinished } from '../domain/stages';
import { getOrder, selectOrders, type OrderEntry } from './orderQueries';
import type { SqlCondition, SqlConnection } from './sql';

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
  const matches = orderEntries.flatMap((entry) =>
    entry.order.items.filter((item) => isReferencedItem(item, reference)).map((item) => ({ ...entry, item })),
  );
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
  const itemEntries: ItemEntry[] = [];
  for (const { id, orderId } of itemKeys) {
    const entry = await getOrder(connection, orderId);
    const item = entry?.order.items.find((candidate) => candidate.id === id);
    if (entry && item) itemEntries.push({ ...entry, item });
  }
  return itemEntries;
}
