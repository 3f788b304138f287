import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './sql';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs one operation at a time, because expo-sqlite does not isolate a transaction from other queries. */
export class LocalDatabase {
  private readonly connection: SqlConnection;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(connection: SqlConnection) {
    this.connection = connection;
  }

  read<Result>(operation: Operation<Result>): Promise<Result> {
    const result = this.lastOperation.then(() => operation(this.connection));
    // The caller handles the failure; the next operation only waits for this one to end.
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  /** Runs `operation` in a transaction, which is rolled back if it throws. */
  write<Result>(operation: Operation<Result>): Promise<Result> {
    return this.read(async (connection) => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await operation(connection);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.read((connection) => connection.closeAsync());
  }
}

export async function openLocalDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<LocalDatabase> {
  // The 32 MB cache holds the search index of 50,000 customers.
  // In a browser, a temporary file would use one of the six files that expo-sqlite can hold.
  // Without secure_delete, an erased customer's details would stay in the file's free space.
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY; PRAGMA secure_delete = ON',
  );
  const database = new LocalDatabase(connection);
  await database.write(async () => {
    const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const schemaVersion = row?.user_version ?? 0;
    if (schemaVersion > migrations.length) {
      throw new Error(`database user_version=${schemaVersion} is newer than supported=${migrations.length}`);
    }
    for (const migration of migrations.slice(schemaVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
  return database;
}
