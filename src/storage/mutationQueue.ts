import type { ErrorCode } from '../domain/errors';
import { getMutationTarget, type Mutation, type RecordKey } from '../domain/mutations/applyMutation';
import { IN_JSON_ARRAY, replaceRows, type SqlCondition, type SqlConnection } from './sql';

/**
 * queued: waits to be sent.
 * acknowledged: applied by the server, and kept until a pull has brought its result.
 * rejected: refused by the server; part of the visible state only if the record's creation was refused.
 * failed: held back after repeated unexpected errors, until a person retries it.
 */
export type MutationStatus = 'queued' | 'acknowledged' | 'rejected' | 'failed';

export interface QueueEntry extends RecordKey {
  mutation: Mutation;
  status: MutationStatus;
  errorCode: ErrorCode | null;
  failureCount: number;
  /** The number of the mutation's order, once the device no longer has that order. */
  removedOrderNumber: number | null;
}

export interface QueueCounts {
  waitingCount: number;
  attentionCount: number;
}

type QueueRow = Omit<QueueEntry, 'mutation'> & {
  id: string;
  type: string;
  payload: string;
  occurredAt: string;
};

const NO_LIMIT = -1;

async function selectEntries(
  connection: SqlConnection,
  condition: SqlCondition,
  limit = NO_LIMIT,
): Promise<QueueEntry[]> {
  const rows = await connection.getAllAsync<QueueRow>(
    `SELECT id, type, payload, occurred_at AS occurredAt, collection, record_id AS recordId, status,
       error_code AS errorCode, failure_count AS failureCount, removed_order_number AS removedOrderNumber
     FROM mutations WHERE ${condition.sql} ORDER BY sequence LIMIT ?`,
    [...condition.parameters, limit],
  );
  return rows.map(({ id, type, payload, occurredAt, ...entry }) => ({
    ...entry,
    mutation: { id, type, occurredAt, payload: JSON.parse(payload) } as Mutation,
  }));
}

export function listEntriesByStatus(
  connection: SqlConnection,
  statuses: MutationStatus[],
  limit?: number,
): Promise<QueueEntry[]> {
  return selectEntries(
    connection,
    { sql: `status ${IN_JSON_ARRAY}`, parameters: [JSON.stringify(statuses)] },
    limit,
  );
}

export function listEntriesByRecord(connection: SqlConnection, recordIds: string[]): Promise<QueueEntry[]> {
  return selectEntries(connection, {
    sql: `record_id ${IN_JSON_ARRAY}`,
    parameters: [JSON.stringify(recordIds)],
  });
}

export function listAllEntries(connection: SqlConnection): Promise<QueueEntry[]> {
  return selectEntries(connection, { sql: 'TRUE', parameters: [] });
}

export function getMutationIds(entries: QueueEntry[]): string[] {
  return entries.map(({ mutation }) => mutation.id);
}

export async function countEntries(connection: SqlConnection): Promise<QueueCounts> {
  const [counts] = await connection.getAllAsync<QueueCounts>(
    `SELECT count(*) FILTER (WHERE status = 'queued') AS waitingCount,
       count(*) FILTER (WHERE status IN ('rejected', 'failed')) AS attentionCount
     FROM mutations`,
    [],
  );
  return counts ?? { waitingCount: 0, attentionCount: 0 };
}

export function insertMutation(connection: SqlConnection, mutation: Mutation): Promise<void> {
  const { collection, recordId } = getMutationTarget(mutation);
  return replaceRows(connection, 'mutations', [
    {
      id: mutation.id,
      type: mutation.type,
      payload: JSON.stringify(mutation.payload),
      occurred_at: mutation.occurredAt,
      collection,
      record_id: recordId,
      status: 'queued',
    },
  ]);
}

export async function setMutationStatus(
  connection: SqlConnection,
  mutationIds: string[],
  status: MutationStatus,
  errorCode: ErrorCode | null = null,
): Promise<void> {
  await connection.runAsync(`UPDATE mutations SET status = ?, error_code = ? WHERE id ${IN_JSON_ARRAY}`, [
    status,
    errorCode,
    JSON.stringify(mutationIds),
  ]);
}

/** Queues `mutation` at the position of the row `replacedId`, with all of its attempts. */
export async function requeueMutation(
  connection: SqlConnection,
  replacedId: string,
  mutation: Mutation,
): Promise<void> {
  await connection.runAsync(
    `UPDATE mutations SET id = ?, payload = ?, status = 'queued', error_code = NULL, failure_count = 0
     WHERE id = ?`,
    [mutation.id, JSON.stringify(mutation.payload), replacedId],
  );
}

export async function incrementFailureCount(connection: SqlConnection, mutationId: string): Promise<void> {
  await connection.runAsync('UPDATE mutations SET failure_count = failure_count + 1 WHERE id = ?', [
    mutationId,
  ]);
}

/** Call it before the orders are removed. */
export async function storeRemovedOrderNumbers(connection: SqlConnection, orderIds: string[]): Promise<void> {
  await connection.runAsync(
    `UPDATE mutations SET removed_order_number = order_index.number FROM order_index
     WHERE order_index.id = record_id AND record_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(orderIds)],
  );
}

export async function deleteMutations(connection: SqlConnection, mutationIds: string[]): Promise<void> {
  await connection.runAsync(`DELETE FROM mutations WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(mutationIds)]);
}

export async function getDeviceId(connection: SqlConnection): Promise<string | undefined> {
  const [device] = await connection.getAllAsync<{ id: string }>('SELECT id FROM device', []);
  return device?.id;
}
