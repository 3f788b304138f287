import type { MediaUpload } from '../../domain/media';
import { listUploads } from '../../storage/mediaUploads';
import { listEntriesByStatus, type QueueEntry } from '../../storage/mutationQueue';
import { listRecordsById } from '../../storage/recordQueries';
import type { SqlConnection } from '../../storage/sql';
import {
  getAttentionActions,
  listAttentionItems,
  type AttentionAction,
  type AttentionItem,
} from '../../sync/attention';
import { createLocalQuery, localApi } from '../baseApi';

/** What names the order or customer of a mutation. `orderNumber` is null until the server assigns it. */
export interface QueueSubject {
  orderNumber?: number | null;
  customerName?: string;
}

export interface QueueOverview {
  attentionItems: (AttentionItem & { actions: AttentionAction[] })[];
  waitingEntries: QueueEntry[];
  uploads: MediaUpload[];
  /** By record ID, for the orders and customers that the device has. */
  subjects: Record<string, QueueSubject>;
}

async function loadSubjects(
  connection: SqlConnection,
  recordIds: string[],
): Promise<QueueOverview['subjects']> {
  const orders = await listRecordsById(connection, 'orders', recordIds);
  const customerIds = [...recordIds, ...orders.map(({ customerId }) => customerId)];
  const subjects: QueueOverview['subjects'] = {};
  for (const { id, name } of await listRecordsById(connection, 'customers', customerIds)) {
    subjects[id] = { customerName: name };
  }
  for (const { id, number, customerId } of orders)
    subjects[id] = { ...subjects[customerId], orderNumber: number };
  return subjects;
}

async function getQueueOverview(connection: SqlConnection): Promise<QueueOverview> {
  const attentionItems = await listAttentionItems(connection);
  const waitingEntries = await listEntriesByStatus(connection, ['queued']);
  const uploads = await listUploads(connection);
  return {
    attentionItems: attentionItems.map((item) => ({ ...item, actions: getAttentionActions(item) })),
    waitingEntries,
    uploads,
    subjects: await loadSubjects(connection, [
      ...attentionItems.map(({ entry }) => entry.recordId),
      ...waitingEntries.map(({ recordId }) => recordId),
      ...uploads.map(({ orderId }) => orderId),
    ]),
  };
}

export const { useGetQueueOverviewQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({ getQueueOverview: build.query(createLocalQuery(getQueueOverview)) }),
});
