import type { Collection } from '../domain/records';
import { deleteRecords } from './recordWrites';
import type { SqlConnection } from './sql';

const MILLISECONDS_PER_DAY = 86_400_000;

interface RetentionRule {
  collection: Collection;
  retentionDays: number;
  /** Selects the IDs to delete. Its parameter is the start of the retention period, in ISO 8601. */
  selectSql: string;
}

/** Each rule selects what the server leaves out of a full pull. */
const RETENTION_RULES: RetentionRule[] = [
  {
    collection: 'orders',
    retentionDays: 30,
    selectSql: `SELECT records.id FROM order_index
      CROSS JOIN records ON collection = 'orders' AND records.id = order_index.id
      WHERE stage IN ('delivered', 'cancelled') AND NOT is_to_return
        AND created_at_ms < strftime('%s', ?1) * 1000 AND json_extract(server_json, '$.updatedAt') < ?1
        AND json_extract(server_json, iif(stage = 'delivered', '$.balance', '$.paid')) = '0.00'`,
  },
  {
    collection: 'routes',
    retentionDays: 7,
    selectSql: "SELECT id FROM route_index WHERE state = 'done' AND date < date(?1)",
  },
  {
    collection: 'ledgerEntries',
    retentionDays: 14,
    selectSql:
      "SELECT id FROM records WHERE collection = 'ledgerEntries' AND json_extract(server_json, '$.at') < ?1",
  },
];

/** Deletes the server copies that have left the working set. A record with a mutation stays. */
export async function pruneOldRecords(connection: SqlConnection, now: Date): Promise<void> {
  for (const { collection, retentionDays, selectSql } of RETENTION_RULES) {
    const periodStart = new Date(now.getTime() - retentionDays * MILLISECONDS_PER_DAY).toISOString();
    const rows = await connection.getAllAsync<{ id: string }>(
      `${selectSql} EXCEPT SELECT record_id FROM mutations`,
      [periodStart],
    );
    const ids = rows.map(({ id }) => id);
    if (ids.length > 0) await deleteRecords(connection, collection, ids);
  }
}
