import type { LedgerEntry, UnappliedPayment } from '../domain/accounts';
import { type Money, sumMoney } from '../domain/money';
import type { SyncState } from '../domain/records';
import { listEntriesByStatus } from './mutationQueue';
import { selectOrders } from './orderQueries';
import {
  listRecords,
  listRecordsById,
  parseRecordRow,
  RECORD_COLUMNS,
  type RecordRow,
} from './recordQueries';
import { IN_JSON_ARRAY, type SqlConnection } from './sql';

const MAX_SYNCED_ENTRY_COUNT = 50;

/** What a row of the ledger shows. */
export interface CashEntry extends Omit<LedgerEntry, 'userId' | 'byUserId' | 'version'> {
  orderNumber?: number | null;
  customerName?: string | null;
  syncState?: SyncState;
}

export interface OwnCash {
  amount: Money;
  lastHandoverAt: string | null;
  /** Newest first. */
  entries: CashEntry[];
}

async function selectEntries(connection: SqlConnection, condition: string): Promise<CashEntry[]> {
  const rows = await connection.getAllAsync<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE collection = 'ledgerEntries' AND ${condition}`,
    [],
  );
  return rows.map(parseRecordRow<'ledgerEntries'>);
}

/** A payment's ledger entry has the payment's ID, so one that the server already counts is left out. */
async function listUnsyncedPayments(connection: SqlConnection): Promise<CashEntry[]> {
  const queueEntries = await listEntriesByStatus(connection, ['queued', 'acknowledged', 'failed']);
  const payments = queueEntries.flatMap(({ mutation, status }): CashEntry[] => {
    if (mutation.type !== 'payment.create') return [];
    const { id, orderId, amount, method } = mutation.payload;
    const unusedFields = { category: null, expectedAmount: null, reversedEntryId: null, note: '' };
    const syncState = status === 'failed' ? 'failed' : 'pending';
    const payment = { id, orderId, amount, method, isHeld: method === 'cash', at: mutation.occurredAt };
    return [{ ...payment, ...unusedFields, kind: 'collection', syncState }];
  });
  const paymentIds = payments.map(({ id }) => id);
  const syncedEntries = await listRecordsById(connection, 'ledgerEntries', paymentIds);
  return payments.filter((payment) => !syncedEntries.some(({ id }) => id === payment.id));
}

async function addOrderDetails(connection: SqlConnection, entries: CashEntry[]): Promise<CashEntry[]> {
  const orderEntries = await selectOrders(connection, {
    sql: `id ${IN_JSON_ARRAY}`,
    parameters: [JSON.stringify(entries.flatMap(({ orderId }) => orderId ?? []))],
  });
  return entries.map((entry) => {
    const orderEntry = orderEntries.find(({ order }) => order.id === entry.orderId);
    return { ...entry, orderNumber: orderEntry?.order.number, customerName: orderEntry?.customer?.name };
  });
}

/** The cash that the signed-in user carries: the server's balance plus what has not reached the server. */
export async function getOwnCash(connection: SqlConnection): Promise<OwnCash> {
  const [balance] = await listRecords(connection, 'cashBalances');
  const unsyncedEntries = [
    ...(await selectEntries(connection, 'server_json IS NULL')),
    ...(await listUnsyncedPayments(connection)),
  ];
  const syncedEntries = await selectEntries(
    connection,
    `server_json IS NOT NULL ORDER BY json_extract(server_json, '$.at') DESC LIMIT ${MAX_SYNCED_ENTRY_COUNT}`,
  );
  const entries = await addOrderDetails(connection, [...unsyncedEntries, ...syncedEntries]);
  const heldParts = [...(balance ? [balance] : []), ...unsyncedEntries.filter(({ isHeld }) => isHeld)];
  return {
    amount: sumMoney(heldParts.map(({ amount }) => amount)),
    lastHandoverAt: balance?.lastHandoverAt ?? null,
    entries: entries.sort((left, right) => Date.parse(right.at) - Date.parse(left.at)),
  };
}

export async function listRejectedQueuePayments(
  connection: SqlConnection,
): Promise<(UnappliedPayment & { id: string; orderId: string })[]> {
  return (await listEntriesByStatus(connection, ['rejected'])).flatMap(({ mutation }) =>
    mutation.type === 'payment.create'
      ? { ...mutation.payload, at: mutation.occurredAt, byUserId: null }
      : [],
  );
}
