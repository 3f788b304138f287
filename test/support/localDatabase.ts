import { openLocalDatabase, type LocalDatabase } from '../../src/storage/LocalDatabase';
import { storeServerRecords, type ServerRecords } from '../../src/storage/recordWrites';
import { buildUser } from './records';
import { SqliteFiles } from './sqlite';

/** Opens a migrated SQLite database that holds `records` as server copies. */
export async function createLocalDatabase(records: ServerRecords = {}): Promise<LocalDatabase> {
  const database = await openLocalDatabase(await new SqliteFiles().open('test.db'));
  await database.write((connection) => storeServerRecords(connection, buildUser(), records));
  return database;
}
