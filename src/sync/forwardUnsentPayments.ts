import type { HttpClient } from '../api/httpClient';
import { postUnsentPayments } from '../api/sync/sync.api';
import { getErrorDetails, isTransientError } from '../domain/errors';
import type { LocalDatabase } from '../storage/LocalDatabase';
import { listEntriesByStatus } from '../storage/mutationQueue';

// The server's limit for one request, and it accepts only one.
const MAX_PAYMENT_COUNT = 200;

/**
 * Returns whether the server took the payments for accounting, which it does only for a deactivated user.
 * Rejects after a transient error. The queue keeps its rows: after a reactivation, they get the stored result.
 */
export async function forwardUnsentPayments(
  database: LocalDatabase,
  publicHttpClient: HttpClient,
  refreshToken: string,
): Promise<boolean> {
  const entries = await database.read((connection) => listEntriesByStatus(connection, ['queued', 'failed']));
  const payments = entries.map(({ mutation }) => mutation).filter(({ type }) => type === 'payment.create');
  if (payments.length === 0) return false;
  try {
    await postUnsentPayments(publicHttpClient, refreshToken, payments.slice(0, MAX_PAYMENT_COUNT));
    return true;
  } catch (error) {
    if (isTransientError(getErrorDetails(error))) throw error;
    return false;
  }
}
