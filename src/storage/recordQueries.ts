import type { Collection, CollectionRecords, SyncState, WithSyncState } from '../domain/records';
import { IN_JSON_ARRAY, type SqlConnection } from './sql';

export type VisibleRecord<C extends Collection> = WithSyncState<CollectionRecords[C]>;

export interface RecordRow {
  json: string;
  syncState: SyncState;
}

/** The columns of a RecordRow, for a query that joins the `records` table. */
export const RECORD_COLUMNS =
  'coalesce(records.visible_json, records.server_json) AS json, records.sync_state AS syncState';

export function parseRecordRow<C extends Collection>(row: RecordRow): VisibleRecord<C> {
  return { ...(JSON.parse(row.json) as CollectionRecords[C]), syncState: row.syncState };
}

/** Returns a whole collection, so it suits the small ones. */
export async function listRecords<C extends Collection>(
  connection: SqlConnection,
  collection: C,
): Promise<VisibleRecord<C>[]> {
  const rows = await connection.getAllAsync<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE collection = ?`,
    [collection],
  );
  return rows.map(parseRecordRow<C>);
}

/** Leaves out the IDs that the device does not have. */
export async function listRecordsById<C extends Collection>(
  connection: SqlConnection,
  collection: C,
  ids: string[],
): Promise<VisibleRecord<C>[]> {
  const rows = await connection.getAllAsync<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE collection = ? AND id ${IN_JSON_ARRAY}`,
    [collection, JSON.stringify(ids)],
  );
  return rows.map(parseRecordRow<C>);
}

export async function getRecord<C extends Collection>(
  connection: SqlConnection,
  collection: C,
  id: string,
): Promise<VisibleRecord<C> | null> {
  const [record] = await listRecordsById(connection, collection, [id]);
  return record ?? null;
}
