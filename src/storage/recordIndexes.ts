import { getShortCode } from '../domain/labels';
import { convertMoneyToKurus } from '../domain/money';
import { getAccountBalance, getDueDate, isOrderReady, isOrderToReturn } from '../domain/orderSummary';
import type { Collection, CollectionRecords, Customer, Order } from '../domain/records';
import type { Route } from '../domain/routes/route';
import { buildCustomerSearchText } from '../domain/search';
import { buildAddressColumns } from './addressColumns';
import type { SqlValue } from './sql';

/** A narrow table with the columns that lists filter and sort on, derived from each visible record. */
export interface RecordIndex<Entity> {
  table: string;
  buildRow(visibleRecord: Entity, serverRecord: Entity | null): Record<string, SqlValue>;
}

function getAccountBalanceKurus(order: Order | null): number {
  return order ? convertMoneyToKurus(getAccountBalance(order)) : 0;
}

function buildOrderRow(order: Order, serverOrder: Order | null): Record<string, SqlValue> {
  return {
    id: order.id,
    customer_id: order.customerId,
    number: order.number,
    tracking_token: order.trackingToken,
    item_codes: order.items.map((item) => getShortCode(item.id).toLowerCase()).join(' '),
    module: order.module,
    stage: order.stage,
    driver_id: order.driverId,
    due_date: getDueDate(order),
    is_ready: Number(isOrderReady(order)),
    is_to_return: Number(isOrderToReturn(order)),
    is_opening_balance: Number(order.isOpeningBalance),
    pending_balance_kurus: getAccountBalanceKurus(order) - getAccountBalanceKurus(serverOrder),
    created_at_ms: Date.parse(order.createdAt),
  };
}

function buildCustomerRow(customer: Customer): Record<string, SqlValue> {
  return {
    id: customer.id,
    search_text: buildCustomerSearchText(customer),
    is_listed: Number(!customer.mergedIntoId && !customer.erasedAt),
    ...buildAddressColumns(customer),
  };
}

function buildRouteRow({ id, state, date, tripNumber, startedAt }: Route): Record<string, SqlValue> {
  return { id, state, date, trip_number: tripNumber, was_started: Number(startedAt !== null) };
}

function buildNotificationRow({
  id,
  orderId,
  isRead,
  at,
}: CollectionRecords['notifications']): Record<string, SqlValue> {
  return { id, order_id: orderId, is_read: Number(isRead), at_ms: Date.parse(at) };
}

export const RECORD_INDEXES: { [C in Collection]?: RecordIndex<CollectionRecords[C]> } = {
  orders: { table: 'order_index', buildRow: buildOrderRow },
  customers: { table: 'customer_index', buildRow: buildCustomerRow },
  routes: { table: 'route_index', buildRow: buildRouteRow },
  notifications: { table: 'notification_index', buildRow: buildNotificationRow },
};
