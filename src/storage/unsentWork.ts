import type { SqlConnection } from './sql';

/** The tables whose rows exist only on this device. */
const UNSENT_WORK_SOURCES = [
  "mutations WHERE status != 'acknowledged'",
  'media_uploads',
  'card_charges',
  'print_jobs',
];

/** True while deleting the database would lose something that no pull can restore. */
export async function hasUnsentWork(connection: SqlConnection): Promise<boolean> {
  const selects = UNSENT_WORK_SOURCES.map((source) => `SELECT 1 FROM ${source}`);
  return (await connection.getAllAsync(`${selects.join(' UNION ALL ')} LIMIT 1`, [])).length > 0;
}
