import { fetchChanges, type ChangePage } from '../api/sync/sync.api';
import type { User } from '../domain/records';
import {
  deleteMutations,
  listAllEntries,
  listEntriesByStatus,
  type QueueEntry,
} from '../storage/mutationQueue';
import {
  clearCachedRecords,
  refreshRecords,
  removeServerRecords,
  storeServerRecords,
} from '../storage/recordWrites';
import type { SqlConnection } from '../storage/sql';
import { getSyncValue, setSyncValue } from '../storage/syncValues';
import type { SyncContext } from './syncContext';

async function storePage(connection: SqlConnection, user: User, page: ChangePage): Promise<void> {
  if (page.isReset) {
    await clearCachedRecords(connection);
    await refreshRecords(connection, user, await listAllEntries(connection));
  }
  await removeServerRecords(connection, user, 'orders', page.removedOrderIds);
  await removeServerRecords(connection, user, 'customers', page.removedCustomerIds);
  await storeServerRecords(connection, user, page);
  await setSyncValue(connection, 'business', page.business);
  await setSyncValue(connection, 'cursor', page.cursor);
  if (!page.hasMore) await setSyncValue(connection, 'hasCaughtUp', true);
}

async function deleteEntries(connection: SqlConnection, user: User, entries: QueueEntry[]): Promise<void> {
  await deleteMutations(
    connection,
    entries.map(({ mutation }) => mutation.id),
  );
  await refreshRecords(connection, user, entries);
}

/** Fetches and stores one page of changes, with its cursor, in one transaction. */
export async function pullPage({ database, httpClient, getUser }: SyncContext): Promise<ChangePage> {
  const cursor = await database.read((connection) => getSyncValue(connection, 'cursor'));
  // Read before the request: only these mutations are certain to be part of the server's answer.
  const acknowledgedEntries = await database.read((connection) =>
    listEntriesByStatus(connection, ['acknowledged']),
  );
  const page = await fetchChanges(httpClient, cursor);
  await database.write(async (connection) => {
    await storePage(connection, getUser(), page);
    if (!page.hasMore) await deleteEntries(connection, getUser(), acknowledgedEntries);
  });
  return page;
}
