import { convertKurusToMoney, sumMoney } from '../domain/money';
import type { Customer, WithSyncState } from '../domain/records';
import { parseSearchTerms } from '../domain/search';
import { parseRecordRow, RECORD_COLUMNS, type RecordRow } from './recordQueries';
import { joinConditions, type SqlCondition, type SqlConnection } from './sql';

export interface CustomerFilter {
  query: string;
  limit: number;
}

/** Matches the `customer_index` rows that contain every term of `query`. */
export function buildCustomerSearchCondition(query: string): SqlCondition {
  return joinConditions(
    'AND',
    parseSearchTerms(query).map((term) => ({
      // GLOB scans faster than instr or LIKE. A wildcard in brackets matches itself.
      sql: 'customer_index.search_text GLOB ?',
      parameters: [`*${term.replace(/[*?[]/g, '[$&]')}*`],
    })),
  );
}

/**
 * The balance is the server's figure plus the effect of unsynced order changes. It is not summed from
 * the orders, because a driver's device holds only some of them.
 */
async function selectCustomers(
  connection: SqlConnection,
  condition: SqlCondition,
  limit: number,
): Promise<WithSyncState<Customer>[]> {
  const rows = await connection.getAllAsync<RecordRow & { pendingKurus: number; pendingOrderCount: number }>(
    `SELECT ${RECORD_COLUMNS},
       (SELECT coalesce(sum(pending_balance_kurus), 0) FROM order_index WHERE customer_id = records.id) AS pendingKurus,
       (SELECT count(*) FROM order_index WHERE customer_id = records.id AND +number IS NULL) AS pendingOrderCount
     FROM customer_index CROSS JOIN records ON records.collection = 'customers' AND records.id = customer_index.id
     WHERE ${condition.sql} ORDER BY customer_index.search_text LIMIT ?`,
    [...condition.parameters, limit],
  );
  return rows.map((row) => {
    const customer = parseRecordRow<'customers'>(row);
    return {
      ...customer,
      balance: sumMoney([customer.balance, convertKurusToMoney(row.pendingKurus)]),
      orderCount: customer.orderCount + row.pendingOrderCount,
    };
  });
}

/** Sorted by name, without merged and erased customers. */
export function listCustomers(
  connection: SqlConnection,
  { query, limit }: CustomerFilter,
): Promise<WithSyncState<Customer>[]> {
  const isListed = { sql: 'is_listed = 1', parameters: [] };
  return selectCustomers(
    connection,
    joinConditions('AND', [isListed, buildCustomerSearchCondition(query)]),
    limit,
  );
}

export async function getCustomer(
  connection: SqlConnection,
  customerId: string,
): Promise<WithSyncState<Customer> | null> {
  const [customer] = await selectCustomers(
    connection,
    { sql: 'customer_index.id = ?', parameters: [customerId] },
    1,
  );
  return customer ?? null;
}
