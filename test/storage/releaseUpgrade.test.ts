import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openLocalDatabase } from '../../src/storage/LocalDatabase';
import { listUploads } from '../../src/storage/mediaUploads';
import { countEntries, listAllEntries } from '../../src/storage/mutationQueue';
import { listPrintJobs } from '../../src/storage/printJobs';
import { listRecords } from '../../src/storage/recordQueries';
import { refreshRecords } from '../../src/storage/recordWrites';
import { SqliteFiles } from '../support/sqlite';

async function openReleasedDatabase() {
  const connection = await new SqliteFiles().open('test.db');
  await connection.execAsync(readFileSync(path.join(__dirname, '../cases/release-1.0.0/device.sql'), 'utf8'));
  return openLocalDatabase(connection);
}

test('a database of release 1.0.0 keeps its unsent work', async () => {
  const database = await openReleasedDatabase();

  expect(await database.read(countEntries)).toEqual({ waitingCount: 19, attentionCount: 1 });
  expect(await database.read(listUploads)).toMatchObject([{ kind: 'photo' }]);
  expect(await database.read(listPrintJobs)).toMatchObject([{ request: { kind: 'receipt' } }]);
});

test('the current rules apply the queue of release 1.0.0 to its server copies', async () => {
  const database = await openReleasedDatabase();

  const orders = await database.write(async (connection) => {
    const [user] = await listRecords(connection, 'users');
    await refreshRecords(connection, user, await listAllEntries(connection));
    return listRecords(connection, 'orders');
  });

  expect(orders.map(({ stage, total, paid }) => [stage, total, paid]).sort()).toEqual([
    ['washing', '145.00', '50.00'],
    ['washing', '290.00', '100.00'],
  ]);
});
