import type { Schemas } from '../domain/records';
import { parseRecordRow, RECORD_COLUMNS, type RecordRow } from './recordQueries';
import type { SqlConnection } from './sql';

export type InboxEntry = Schemas['Notification'] & { customerName: string | null };

/** The server deletes its rows after the same period, and the pull does not report that. */
const RETENTION_MS = 14 * 24 * 60 * 60 * 1000;
// The join hides the notifications of an order that was assigned to someone else, which the device deletes.
const VISIBLE_NOTIFICATIONS =
  'notification_index AS entry JOIN order_index ON order_index.id = entry.order_id';

interface InboxFilter {
  limit: number;
  /** Only unread notifications that are newer than this time. */
  unreadAfterMs?: number;
}

/** Newest first. */
export async function listInboxEntries(
  connection: SqlConnection,
  { limit, unreadAfterMs }: InboxFilter,
): Promise<InboxEntry[]> {
  const rows = await connection.getAllAsync<RecordRow & { customerName: string | null }>(
    `SELECT ${RECORD_COLUMNS}, json_extract(coalesce(customer.visible_json, customer.server_json), '$.name') AS customerName
     FROM ${VISIBLE_NOTIFICATIONS}
     JOIN records ON records.collection = 'notifications' AND records.id = entry.id
     LEFT JOIN records AS customer ON customer.collection = 'customers' AND customer.id = order_index.customer_id
     WHERE entry.at_ms > ? AND (? OR NOT entry.is_read) ORDER BY entry.at_ms DESC LIMIT ?`,
    [unreadAfterMs ?? 0, Number(unreadAfterMs === undefined), limit],
  );
  return rows.map((row) => ({ ...parseRecordRow<'notifications'>(row), customerName: row.customerName }));
}

export async function countUnreadNotifications(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM ${VISIBLE_NOTIFICATIONS} WHERE entry.is_read = 0`,
    [],
  );
  return row?.count ?? 0;
}

export async function deleteOldNotifications(connection: SqlConnection, nowMs: number): Promise<void> {
  const cutoffMs = nowMs - RETENTION_MS;
  await connection.runAsync(
    `DELETE FROM records WHERE collection = 'notifications' AND id IN (SELECT id FROM notification_index WHERE at_ms < ?)`,
    [cutoffMs],
  );
  await connection.runAsync('DELETE FROM notification_index WHERE at_ms < ?', [cutoffMs]);
}
