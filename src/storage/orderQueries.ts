import type { LocalDate } from '../domain/dates';
import type { Address, Customer, Order, OrderModule, OrderStage, WithSyncState } from '../domain/records';
import { parseOrderNumber } from '../domain/search';
import { buildCustomerSearchCondition } from './customerQueries';
import { listRecordsById, parseRecordRow, RECORD_COLUMNS, type RecordRow } from './recordQueries';
import { joinConditions, type SqlCondition, type SqlConnection } from './sql';

/** `customer` and `address` are null while the device does not have them. */
export interface OrderEntry {
  order: WithSyncState<Order>;
  customer: Customer | null;
  address: Address | null;
}

export type OrderGroup = OrderStage | 'pickupsToday' | 'ready' | 'overdue' | 'toReturn';

export interface OrderFilter {
  today: LocalDate;
  /** Without it, every match. */
  limit?: number;
  module?: OrderModule;
  group?: OrderGroup;
  query?: string;
}

/** Finished stages have no count, because the device holds only the recent ones. */
export type OrderCounts = Record<Exclude<OrderGroup, 'delivered' | 'cancelled'> | 'open', number>;

export const OPEN_ORDER_SQL = "stage IN ('pickup', 'washing', 'distribution')";

const NO_LIMIT = -1;
const SHORT_CODE_PATTERN = /^[0-9a-f]{6}$/;

function buildGroupCondition(group: OrderGroup, today: LocalDate): SqlCondition {
  switch (group) {
    case 'pickupsToday':
      return { sql: "stage = 'pickup' AND due_date = ?", parameters: [today] };
    case 'ready':
      return { sql: "stage = 'washing' AND is_ready", parameters: [] };
    case 'overdue':
      return { sql: `${OPEN_ORDER_SQL} AND due_date < ?`, parameters: [today] };
    case 'toReturn':
      return { sql: 'is_to_return', parameters: [] };
    default:
      return { sql: 'stage = ?', parameters: [group] };
  }
}

function buildSearchCondition(query: string): SqlCondition {
  const customerCondition = buildCustomerSearchCondition(query);
  const conditions: SqlCondition[] = [
    { sql: 'number = ?', parameters: [parseOrderNumber(query)] },
    {
      sql: `EXISTS (SELECT 1 FROM customer_index WHERE customer_index.id = customer_id AND ${customerCondition.sql})`,
      parameters: customerCondition.parameters,
    },
  ];
  const shortCode = query.trim().toLowerCase();
  if (SHORT_CODE_PATTERN.test(shortCode))
    conditions.push({ sql: 'instr(item_codes, ?)', parameters: [shortCode] });
  return joinConditions('OR', conditions);
}

/** Returns the orders that match `condition` on the columns of `order_index`, newest first. */
export async function selectOrders(
  connection: SqlConnection,
  condition: SqlCondition,
  limit = NO_LIMIT,
): Promise<OrderEntry[]> {
  const rows = await connection.getAllAsync<RecordRow>(
    `SELECT ${RECORD_COLUMNS}
     FROM (SELECT id, created_at_ms FROM order_index WHERE ${condition.sql} ORDER BY created_at_ms DESC LIMIT ?) AS page
     CROSS JOIN records ON records.collection = 'orders' AND records.id = page.id
     ORDER BY page.created_at_ms DESC`,
    [...condition.parameters, limit],
  );
  const orders = rows.map(parseRecordRow<'orders'>);
  const customers = await listRecordsById(
    connection,
    'customers',
    orders.map((order) => order.customerId),
  );
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  return orders.map((order) => {
    const customer = customersById.get(order.customerId) ?? null;
    return { order, customer, address: customer?.addresses.find(({ id }) => id === order.addressId) ?? null };
  });
}

/** Newest first, except that the order whose number is the query comes before phone number matches. */
export async function listOrders(connection: SqlConnection, filter: OrderFilter): Promise<OrderEntry[]> {
  const query = filter.query?.trim() ?? '';
  const conditions: SqlCondition[] = [];
  if (filter.module) conditions.push({ sql: 'module = ?', parameters: [filter.module] });
  if (filter.group) conditions.push(buildGroupCondition(filter.group, filter.today));
  conditions.push(query ? buildSearchCondition(query) : { sql: 'NOT is_opening_balance', parameters: [] });
  const entries = await selectOrders(connection, joinConditions('AND', conditions), filter.limit);

  const number = parseOrderNumber(query);
  if (number === null) return entries;
  const numberCondition = joinConditions('AND', [...conditions, { sql: 'number = ?', parameters: [number] }]);
  const numberMatches = await selectOrders(connection, numberCondition);
  return [...numberMatches, ...entries.filter(({ order }) => order.number !== number)];
}

export function listCustomerOrders(connection: SqlConnection, customerId: string): Promise<OrderEntry[]> {
  return selectOrders(connection, { sql: 'customer_id = ?', parameters: [customerId] });
}

export async function getOrder(connection: SqlConnection, orderId: string): Promise<OrderEntry | null> {
  const [entry] = await selectOrders(connection, { sql: 'id = ?', parameters: [orderId] });
  return entry ?? null;
}

async function countModuleOrders(
  connection: SqlConnection,
  module: OrderModule,
  today: LocalDate,
): Promise<OrderCounts> {
  const groups = [
    'pickup',
    'washing',
    'distribution',
    'pickupsToday',
    'ready',
    'overdue',
    'toReturn',
  ] as const;
  const conditions = groups.map((group) => ({ group, ...buildGroupCondition(group, today) }));
  const columns = conditions.map(
    ({ group, sql }) => `(SELECT count(*) FROM order_index WHERE module = ? AND ${sql}) AS ${group}`,
  );
  const [counts] = await connection.getAllAsync<OrderCounts>(
    `SELECT *, pickup + washing + distribution AS open FROM (SELECT ${columns.join()})`,
    conditions.flatMap(({ parameters }) => [module, ...parameters]),
  );
  return counts as OrderCounts;
}

export async function countOrders(
  connection: SqlConnection,
  today: LocalDate,
): Promise<Record<OrderModule, OrderCounts>> {
  return {
    carpet: await countModuleOrders(connection, 'carpet', today),
    upholstery: await countModuleOrders(connection, 'upholstery', today),
  };
}
