import type { Business } from '../domain/records';
import { replaceRows, type SqlConnection } from './sql';

interface SyncValues {
  business: Business;
  cursor: string;
  hasCaughtUp: boolean;
}

export async function getSyncValue<Name extends keyof SyncValues>(
  connection: SqlConnection,
  name: Name,
): Promise<SyncValues[Name] | null> {
  const [row] = await connection.getAllAsync<{ json: string }>(
    'SELECT json FROM sync_values WHERE name = ?',
    [name],
  );
  return row ? (JSON.parse(row.json) as SyncValues[Name]) : null;
}

export function setSyncValue<Name extends keyof SyncValues>(
  connection: SqlConnection,
  name: Name,
  value: SyncValues[Name],
): Promise<void> {
  return replaceRows(connection, 'sync_values', [{ name, json: JSON.stringify(value) }]);
}
