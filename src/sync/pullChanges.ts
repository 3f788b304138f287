import { fetchChanges, type ChangePage } from '../api/sync/sync.api';
import { COLLECTIONS, type User } from '../domain/records';
import {
  deleteMutations,
  getMutationIds,
  listAllEntries,
  listEntriesByStatus,
  storeRemovedOrderNumbers,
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

export interface PullResult {
  recordCount: number;
  /** False when the page left the database as it was. */
  hasChanges: boolean;
  /** False once the device has everything that the server committed before the request. */
  hasMore: boolean;
}

async function storePage(connection: SqlConnection, user: User, page: ChangePage): Promise<void> {
  if (page.isReset) {
    await clearCachedRecords(connection);
    await refreshRecords(connection, user, await listAllEntries(connection));
  }
  if (page.removedOrderIds.length > 0) await storeRemovedOrderNumbers(connection, page.removedOrderIds);
  await removeServerRecords(connection, user, 'orders', page.removedOrderIds);
  await removeServerRecords(connection, user, 'customers', page.removedCustomerIds);
  await storeServerRecords(connection, user, page);
  await setSyncValue(connection, 'business', page.business);
  await setSyncValue(connection, 'cursor', page.cursor);
  if (!page.hasMore) await setSyncValue(connection, 'hasCaughtUp', true);
}

async function loadPullState(connection: SqlConnection) {
  return {
    cursor: await getSyncValue(connection, 'cursor'),
    business: await getSyncValue(connection, 'business'),
    acknowledgedEntries: await listEntriesByStatus(connection, ['acknowledged']),
  };
}

/** Fetches and stores one page of changes, with its cursor, in one transaction. */
export async function pullPage({ database, httpClient, getUser }: SyncContext): Promise<PullResult> {
  // Read before the request: only these acknowledged mutations are certain to be part of the answer.
  const { cursor, business, acknowledgedEntries } = await database.read(loadPullState);
  const page = await fetchChanges(httpClient, cursor);
  const recordCount = COLLECTIONS.reduce((count, collection) => count + page[collection].length, 0);
  const hasChanges =
    page.cursor !== cursor ||
    acknowledgedEntries.length > 0 ||
    JSON.stringify(page.business) !== JSON.stringify(business);

  if (hasChanges) {
    await database.write(async (connection) => {
      await storePage(connection, getUser(), page);
      if (page.hasMore) return;
      await deleteMutations(connection, getMutationIds(acknowledgedEntries));
      await refreshRecords(connection, getUser(), acknowledgedEntries);
    });
  }
  return { recordCount, hasChanges, hasMore: page.hasMore };
}
