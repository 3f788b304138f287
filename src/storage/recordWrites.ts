import {
  applyMutation,
  getMutationTarget,
  validateMutation,
  type Mutation,
  type RecordKey,
  type SyncedRecord,
} from '../domain/mutations/applyMutation';
import { isCreation } from '../domain/mutations/dependents';
import {
  COLLECTIONS,
  type Collection,
  type CollectionRecords,
  type SyncState,
  type User,
} from '../domain/records';
import { insertMutation, listEntriesByRecord, type QueueEntry } from './mutationQueue';
import { RECORD_INDEXES, type RecordIndex } from './recordIndexes';
import { getRecord } from './recordQueries';
import { IN_JSON_ARRAY, replaceRows, type SqlConnection, type SqlValue } from './sql';

/** Server copies by record ID; null for a record that the server does not have or no longer shows. */
type ServerCopies = Map<string, SyncedRecord | null>;

export type ServerRecords = { [C in Collection]?: CollectionRecords[C][] };

function getSyncState(entries: QueueEntry[]): SyncState {
  if (entries.some(({ status }) => status === 'rejected' || status === 'failed')) return 'failed';
  return entries.some(({ status }) => status === 'queued') ? 'pending' : 'synced';
}

/** A record whose creation was rejected stays visible with all its changes: it may be a carpet's only record. */
function getVisibleEntries(entries: QueueEntry[]): QueueEntry[] {
  const isUnaccepted = entries.some(({ mutation, status }) => isCreation(mutation) && status === 'rejected');
  return isUnaccepted ? entries : entries.filter(({ status }) => status !== 'rejected');
}

async function loadServerCopies(
  connection: SqlConnection,
  collection: Collection,
  ids: string[],
): Promise<ServerCopies> {
  const rows = await connection.getAllAsync<{ id: string; json: string }>(
    `SELECT id, server_json AS json FROM records
     WHERE collection = ? AND id ${IN_JSON_ARRAY} AND server_json IS NOT NULL`,
    [collection, JSON.stringify(ids)],
  );
  const copies: ServerCopies = new Map(ids.map((id) => [id, null]));
  for (const { id, json } of rows) copies.set(id, JSON.parse(json) as SyncedRecord);
  return copies;
}

export async function deleteRecords(
  connection: SqlConnection,
  collection: Collection,
  ids: string[],
): Promise<void> {
  const idsJson = JSON.stringify(ids);
  await connection.runAsync(`DELETE FROM records WHERE collection = ? AND id ${IN_JSON_ARRAY}`, [
    collection,
    idsJson,
  ]);
  const index = RECORD_INDEXES[collection];
  if (index) await connection.runAsync(`DELETE FROM ${index.table} WHERE id ${IN_JSON_ARRAY}`, [idsJson]);
}

/** Stores each server copy with its visible state: the copy with the record's mutations applied in order. */
async function writeRecords(
  connection: SqlConnection,
  user: User,
  collection: Collection,
  serverCopies: ServerCopies,
): Promise<void> {
  const index: RecordIndex<SyncedRecord> | undefined = RECORD_INDEXES[collection];
  const allEntries = await listEntriesByRecord(connection, [...serverCopies.keys()]);
  const recordRows: Record<string, SqlValue>[] = [];
  const indexRows: Record<string, SqlValue>[] = [];
  const absentIds: string[] = [];

  for (const [id, serverCopy] of serverCopies) {
    const entries = allEntries.filter((entry) => entry.collection === collection && entry.recordId === id);
    const visibleRecord = getVisibleEntries(entries).reduce(
      (record, { mutation }) => applyMutation(record, mutation, user),
      serverCopy,
    );
    if (!visibleRecord) {
      absentIds.push(id);
      continue;
    }
    recordRows.push({
      collection,
      id,
      server_json: serverCopy && JSON.stringify(serverCopy),
      visible_json: visibleRecord === serverCopy ? null : JSON.stringify(visibleRecord),
      sync_state: getSyncState(entries),
    });
    if (index) indexRows.push(index.buildRow(visibleRecord, serverCopy));
  }

  await replaceRows(connection, 'records', recordRows);
  if (index) await replaceRows(connection, index.table, indexRows);
  if (absentIds.length > 0) await deleteRecords(connection, collection, absentIds);
}

/** Recomputes the visible state of records whose mutations have changed. */
export async function refreshRecords(
  connection: SqlConnection,
  user: User,
  keys: RecordKey[],
): Promise<void> {
  for (const collection of COLLECTIONS) {
    const ids = keys.filter((key) => key.collection === collection).map((key) => key.recordId);
    if (ids.length === 0) continue;
    await writeRecords(connection, user, collection, await loadServerCopies(connection, collection, ids));
  }
}

/** An older version never overwrites a newer one. */
export async function storeServerRecords(
  connection: SqlConnection,
  user: User,
  serverRecords: ServerRecords,
): Promise<void> {
  for (const collection of COLLECTIONS) {
    const records: SyncedRecord[] = serverRecords[collection] ?? [];
    if (records.length === 0) continue;
    const copies = await loadServerCopies(
      connection,
      collection,
      records.map(({ id }) => id),
    );
    for (const record of records) {
      if (record.version >= (copies.get(record.id)?.version ?? 0)) copies.set(record.id, record);
    }
    await writeRecords(connection, user, collection, copies);
  }
}

export async function removeServerRecords(
  connection: SqlConnection,
  user: User,
  collection: Collection,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) await writeRecords(connection, user, collection, new Map(ids.map((id) => [id, null])));
}

/** Deletes everything that came from the server, and keeps the mutation queue. */
export async function clearCachedRecords(connection: SqlConnection): Promise<void> {
  const indexTables = Object.values(RECORD_INDEXES).map((index) => index.table);
  for (const table of ['records', 'sync_values', ...indexTables]) {
    await connection.execAsync(`DELETE FROM ${table}`);
  }
}

/** Validates each mutation against the state that the ones before it produce, and queues it. */
export async function enqueueMutations(
  connection: SqlConnection,
  user: User,
  mutations: Mutation[],
): Promise<void> {
  for (const mutation of mutations) {
    const target = getMutationTarget(mutation);
    validateMutation(await getRecord(connection, target.collection, target.recordId), mutation);
    await insertMutation(connection, mutation);
    await refreshRecords(connection, user, [target]);
  }
}
