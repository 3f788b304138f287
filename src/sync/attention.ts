import type { ErrorCode } from '../domain/errors';
import { findDependents, isCreation } from '../domain/mutations/dependents';
import { isEdit, mergeEdits } from '../domain/mutations/mergeEdits';
import type { User } from '../domain/records';
import {
  deleteMutations,
  getMutationIds,
  listEntriesByStatus,
  requeueMutation,
  setMutationStatus,
  type QueueEntry,
} from '../storage/mutationQueue';
import { refreshRecords } from '../storage/recordWrites';
import type { SqlConnection } from '../storage/sql';

/** A rejected or failed mutation, with the later ones that are retried or discarded together with it. */
export interface AttentionItem {
  entry: QueueEntry;
  dependents: QueueEntry[];
  /** The server has not accepted the creation of the entry's record. */
  isRecordUnsent: boolean;
}

export type AttentionAction = 'retry' | 'discard' | 'acknowledge';

/** Rejections that a second attempt cannot change. */
const FINAL_ERROR_CODES: (ErrorCode | null)[] = ['invalid_stage_move', 'order_cancelled', 'stage_conflict'];

/** The server keeps a rejected payment for accounting, so sending it again would count it twice. */
function isRejectedPayment({ mutation, status }: QueueEntry): boolean {
  return mutation.type === 'payment.create' && status === 'rejected';
}

/** Marks as failed the queued mutations that would be rejected without a failed one before them. */
export async function holdDependentMutations(connection: SqlConnection, user: User): Promise<void> {
  if ((await listEntriesByStatus(connection, ['failed'], 1)).length === 0) return;
  const entries = await listEntriesByStatus(connection, ['queued', 'failed']);
  const heldEntries = entries
    .flatMap(({ mutation, status }, index) =>
      status === 'failed' ? findDependents(mutation, entries.slice(index + 1)) : [],
    )
    .filter(({ status }) => status === 'queued');
  await setMutationStatus(connection, getMutationIds(heldEntries), 'failed', 'unexpected_error');
  await refreshRecords(connection, user, heldEntries);
}

function findAttentionDependents(entry: QueueEntry, laterEntries: QueueEntry[]): QueueEntry[] {
  const candidates = laterEntries.filter((laterEntry) => !isRejectedPayment(laterEntry));
  if (isCreation(entry.mutation)) return findDependents(entry.mutation, candidates);
  if (entry.status === 'rejected') return [];
  return findDependents(entry.mutation, candidates).filter(({ status }) => status === 'failed');
}

async function listUnsentRecordIds(connection: SqlConnection): Promise<string[]> {
  const entries = await listEntriesByStatus(connection, ['queued', 'rejected', 'failed']);
  return entries.filter(({ mutation }) => isCreation(mutation)).map(({ recordId }) => recordId);
}

export async function listAttentionItems(connection: SqlConnection): Promise<AttentionItem[]> {
  const entries = await listEntriesByStatus(connection, ['rejected', 'failed']);
  if (entries.length === 0) return [];
  const unsentRecordIds = await listUnsentRecordIds(connection);
  const items: AttentionItem[] = [];
  const groupedEntries = new Set<QueueEntry>();
  entries.forEach((entry, index) => {
    if (groupedEntries.has(entry)) return;
    const laterEntries = entries.slice(index + 1).filter((laterEntry) => !groupedEntries.has(laterEntry));
    const dependents = findAttentionDependents(entry, laterEntries);
    dependents.forEach((dependent) => groupedEntries.add(dependent));
    items.push({ entry, dependents, isRecordUnsent: unsentRecordIds.includes(entry.recordId) });
  });
  return items;
}

export function getAttentionActions({ entry, dependents, isRecordUnsent }: AttentionItem): AttentionAction[] {
  // Until the server has the order, only this entry shows that its money was taken.
  if (isRejectedPayment(entry)) return isRecordUnsent ? [] : ['acknowledge'];
  // Neither money that only this device knows of, nor the customer of an unsent order, may be dropped.
  const isIndispensable =
    entry.mutation.type === 'payment.create' ||
    (isCreation(entry.mutation) && dependents.some(({ mutation }) => isCreation(mutation)));
  if (isIndispensable) return ['retry'];
  return FINAL_ERROR_CODES.includes(entry.errorCode) ? ['acknowledge'] : ['retry', 'discard'];
}

async function findItem(
  connection: SqlConnection,
  mutationId: string,
  action: AttentionAction,
): Promise<AttentionItem | undefined> {
  const items = await listAttentionItems(connection);
  return items.find(
    (item) => item.entry.mutation.id === mutationId && getAttentionActions(item).includes(action),
  );
}

/** Replaces the edits of a rejected creation, which the server would never reach, with a corrected creation. */
async function mergeRejectedCreation(
  connection: SqlConnection,
  user: User,
  entry: QueueEntry,
): Promise<QueueEntry> {
  if (!isCreation(entry.mutation) || entry.status !== 'rejected') return entry;
  const unappliedEntries = await listEntriesByStatus(connection, ['queued', 'rejected', 'failed']);
  const edits = unappliedEntries.filter(
    ({ recordId, mutation }) => recordId === entry.recordId && isEdit(mutation),
  );
  await deleteMutations(connection, getMutationIds(edits));
  const editMutations = edits.map(({ mutation }) => mutation);
  return { ...entry, mutation: mergeEdits(entry.mutation, editMutations, user) };
}

async function retryItem(
  connection: SqlConnection,
  user: User,
  { entry, dependents }: AttentionItem,
  createId: () => string,
): Promise<void> {
  for (const retriedEntry of [entry, ...dependents]) {
    const { mutation, status } = await mergeRejectedCreation(connection, user, retriedEntry);
    // The server answers a known ID with its stored rejection. A failed mutation has no stored result.
    const id = status === 'rejected' ? createId() : mutation.id;
    await requeueMutation(connection, mutation.id, { ...mutation, id });
  }
}

/** The mutations that were only held back are queued again. A payment is never deleted with another one. */
async function removeItem(connection: SqlConnection, { entry, dependents }: AttentionItem): Promise<void> {
  await deleteMutations(connection, [entry.mutation.id]);
  for (const { mutation } of dependents) {
    const isObsolete = isCreation(entry.mutation) && mutation.type !== 'payment.create';
    if (isObsolete) await deleteMutations(connection, [mutation.id]);
    else await requeueMutation(connection, mutation.id, mutation);
  }
}

/** Does nothing when the item is already resolved or does not offer `action`. */
export async function resolveAttentionItem(
  connection: SqlConnection,
  user: User,
  { mutationId, action }: { mutationId: string; action: AttentionAction },
  createId: () => string,
): Promise<void> {
  const item = await findItem(connection, mutationId, action);
  if (!item) return;
  if (action === 'retry') await retryItem(connection, user, item, createId);
  else await removeItem(connection, item);
  await holdDependentMutations(connection, user);
  await refreshRecords(connection, user, [item.entry, ...item.dependents]);
}

/** Saving a change to a record whose creation was rejected sends the creation again. */
export async function retryRejectedCreations(
  connection: SqlConnection,
  user: User,
  recordIds: string[],
  createId: () => string,
): Promise<void> {
  for (const { entry, dependents } of await listAttentionItems(connection)) {
    const isChanged = [entry, ...dependents].some(({ recordId }) => recordIds.includes(recordId));
    if (!isCreation(entry.mutation) || entry.status !== 'rejected' || !isChanged) continue;
    await resolveAttentionItem(
      connection,
      user,
      { mutationId: entry.mutation.id, action: 'retry' },
      createId,
    );
  }
}
