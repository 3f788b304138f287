export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** A WHERE clause, or a part of one, with the values of its placeholders. */
export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Matches a column against a JSON array bound as one parameter: `id ${IN_JSON_ARRAY}`. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

// SQLite accepts 32,766 parameters in one statement.
const MAX_ROWS_PER_STATEMENT = 1000;

export function joinConditions(operator: 'AND' | 'OR', conditions: SqlCondition[]): SqlCondition {
  if (conditions.length === 0) return { sql: operator === 'AND' ? 'TRUE' : 'FALSE', parameters: [] };
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Inserts or replaces `rows`, whose keys are the column names, with as few statements as possible. */
export async function replaceRows(
  connection: SqlConnection,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;
  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES ${batch.map(() => rowPlaceholders).join()}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
