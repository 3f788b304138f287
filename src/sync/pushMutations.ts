import { postMutations, type MutationResult } from '../api/sync/sync.api';
import { AppError, getErrorDetails, type ErrorCode } from '../domain/errors';
import type { User } from '../domain/records';
import {
  getDeviceId,
  incrementFailureCount,
  listEntriesByStatus,
  setMutationStatus,
  type QueueEntry,
} from '../storage/mutationQueue';
import { refreshRecords } from '../storage/recordWrites';
import type { SqlConnection } from '../storage/sql';
import type { SyncContext } from './syncContext';

// Half of the server's limit, so that a batch finishes well inside the request timeout.
const MAX_BATCH_COUNT = 100;
// A UTF-16 code unit takes up to three bytes, and the server accepts 1 MB.
const MAX_BATCH_LENGTH = 300_000;
const MAX_FAILURE_COUNT = 5;

/** Errors that the content of a request causes, as opposed to the network or the session. */
const CONTENT_ERROR_CODES: ErrorCode[] = ['invalid_data', 'request_too_large'];

function getIds(entries: QueueEntry[]): string[] {
  return entries.map(({ mutation }) => mutation.id);
}

/** Marks as failed the queued mutations that would be rejected without a failed one before them. */
async function holdDependentMutations(connection: SqlConnection, user: User): Promise<void> {
  if ((await listEntriesByStatus(connection, ['failed'], 1)).length === 0) return;
  const heldRecordIds = new Set<string>();
  const dependentEntries: QueueEntry[] = [];
  for (const entry of await listEntriesByStatus(connection, ['queued', 'failed'])) {
    const { payload } = entry.mutation;
    const isDependent =
      heldRecordIds.has(entry.recordId) || ('customerId' in payload && heldRecordIds.has(payload.customerId));
    if (entry.status === 'failed' || isDependent) heldRecordIds.add(entry.recordId);
    if (entry.status === 'queued' && isDependent) dependentEntries.push(entry);
  }
  await setMutationStatus(connection, getIds(dependentEntries), 'failed', 'unexpected_error');
  await refreshRecords(connection, user, dependentEntries);
}

async function selectBatch(connection: SqlConnection, user: User): Promise<QueueEntry[]> {
  await holdDependentMutations(connection, user);
  const batch: QueueEntry[] = [];
  let batchLength = 0;
  for (const entry of await listEntriesByStatus(connection, ['queued'], MAX_BATCH_COUNT)) {
    batchLength += JSON.stringify(entry.mutation).length;
    if (batch.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    batch.push(entry);
  }
  return batch;
}

async function storeResults(connection: SqlConnection, results: MutationResult[]): Promise<void> {
  const appliedIds = results.filter(({ status }) => status === 'applied').map(({ id }) => id);
  await setMutationStatus(connection, appliedIds, 'acknowledged');
  for (const { id, error } of results.filter(({ status }) => status === 'rejected')) {
    await setMutationStatus(connection, [id], 'rejected', error?.code);
  }
}

function storeFailure(connection: SqlConnection, { mutation, failureCount }: QueueEntry): Promise<void> {
  if (failureCount + 1 < MAX_FAILURE_COUNT) return incrementFailureCount(connection, mutation.id);
  return setMutationStatus(connection, [mutation.id], 'failed', 'unexpected_error');
}

async function sendBatch(
  { database, httpClient, getTime }: SyncContext,
  batch: QueueEntry[],
): Promise<MutationResult[]> {
  const deviceId = await database.read(getDeviceId);
  try {
    return await postMutations(
      httpClient,
      { deviceId, mutations: batch.map(({ mutation }) => mutation) },
      getTime,
    );
  } catch (error) {
    if (CONTENT_ERROR_CODES.includes(getErrorDetails(error).code)) return [];
    throw error;
  }
}

/**
 * Sends the oldest queued mutations and stores their results. Returns how many were sent, and throws
 * when the server did not answer for all of them.
 */
export async function pushBatch(context: SyncContext): Promise<number> {
  const { database, getUser } = context;
  const batch = await database.write((connection) => selectBatch(connection, getUser()));
  if (batch.length === 0) return 0;

  const results = await sendBatch(context, batch);
  const failedEntry = batch[results.length];
  await database.write(async (connection) => {
    await storeResults(connection, results);
    if (failedEntry) await storeFailure(connection, failedEntry);
    await refreshRecords(connection, getUser(), batch);
  });
  if (failedEntry) {
    throw new AppError(
      'unexpected_error',
      `POST /sync gave no result for mutation id=${failedEntry.mutation.id}`,
    );
  }
  return batch.length;
}
