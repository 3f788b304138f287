import type { ContactCustomer } from '../domain/contacts';
import type { User } from '../domain/records';
import { deleteMutations, getMutationIds, listEntriesByRecord } from './mutationQueue';
import { refreshRecords } from './recordWrites';
import { IN_JSON_ARRAY, type SqlConnection } from './sql';

const CONTACT_COLUMNS = ['name', 'phone', 'secondPhone', 'mergedIntoId', 'erasedAt']
  .map((name) => `json_extract(coalesce(visible_json, server_json), '$.${name}') AS ${name}`)
  .join(', ');

/** Includes merged and erased customers. */
export function listContactCustomers(connection: SqlConnection): Promise<ContactCustomer[]> {
  return connection.getAllAsync(
    `SELECT id, ${CONTACT_COLUMNS} FROM records WHERE collection = 'customers'`,
    [],
  );
}

export function listErasedCustomers(connection: SqlConnection): Promise<ContactCustomer[]> {
  return connection.getAllAsync(
    `SELECT records.id, ${CONTACT_COLUMNS}
     FROM customer_index CROSS JOIN records ON records.collection = 'customers' AND records.id = customer_index.id
     WHERE is_listed = 0 AND erasedAt IS NOT NULL`,
    [],
  );
}

export async function listOrderIdsByCustomer(
  connection: SqlConnection,
  customerIds: string[],
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM order_index WHERE customer_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(customerIds)],
  );
  return rows.map(({ id }) => id);
}

/** Deletes the refused edits of `recordIds`. A refused order or payment stays: it records a carpet or money. */
export async function deleteRefusedEdits(
  connection: SqlConnection,
  user: User,
  recordIds: string[],
): Promise<void> {
  const entries = (await listEntriesByRecord(connection, recordIds)).filter(
    ({ status, collection, mutation }) =>
      status === 'rejected' && (collection === 'customers' || mutation.type.endsWith('.update')),
  );
  await deleteMutations(connection, getMutationIds(entries));
  await refreshRecords(connection, user, entries);
}
