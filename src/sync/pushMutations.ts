import { postMutations, type MutationResult } from '../api/sync/sync.api';
import { getErrorDetails, type ErrorCode, type ErrorDetails } from '../domain/errors';
import {
  getDeviceId,
  incrementFailureCount,
  listEntriesByStatus,
  setMutationStatus,
  type QueueEntry,
} from '../storage/mutationQueue';
import { refreshRecords } from '../storage/recordWrites';
import type { SqlConnection } from '../storage/sql';
import { holdDependentMutations } from './attention';
import type { SyncContext } from './syncContext';

// Half of the server's limit, so that a batch finishes well inside the request timeout.
const MAX_BATCH_COUNT = 100;
// A UTF-16 code unit takes up to three bytes, and the server accepts 1 MB.
const MAX_BATCH_LENGTH = 300_000;
const MAX_FAILURE_COUNT = 5;

/** Errors that the content of a request causes, as opposed to the network or the session. */
const CONTENT_ERROR_CODES: ErrorCode[] = ['invalid_data', 'request_too_large'];

export interface PushResult {
  sentCount: number;
  /** Set when the server did not answer for the whole batch. */
  error: ErrorDetails | null;
}

async function selectBatch(connection: SqlConnection): Promise<QueueEntry[]> {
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

/** Sends the oldest queued mutations and stores their results. Returns null when none is queued. */
export async function pushBatch(context: SyncContext): Promise<PushResult | null> {
  const { database, getUser } = context;
  const batch = await database.read(selectBatch);
  if (batch.length === 0) return null;

  const results = await sendBatch(context, batch);
  const failedEntry = batch[results.length];
  await database.write(async (connection) => {
    await storeResults(connection, results);
    if (failedEntry) await storeFailure(connection, failedEntry);
    await holdDependentMutations(connection, getUser());
    await refreshRecords(connection, getUser(), batch);
  });
  const message = `POST /sync gave no result for mutation id=${failedEntry?.mutation.id}`;
  return { sentCount: results.length, error: failedEntry ? { code: 'unexpected_error', message } : null };
}
