import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openLocalDatabase } from '../../src/storage/LocalDatabase';
import { listUploads } from '../../src/storage/mediaUploads';
import { countEntries, listAllEntries } from '../../src/storage/mutationQueue';
import { listPrintJobs } from '../../src/storage/printJobs';
import { listRecords } from '../../src/storage/recordQueries';
import { refreshRecords } from '../../src/storage/recordWrites';
import { SqliteFiles } from '../support/sqlite';

async function openReleasedDatabase(setupSql = '') {
  const connection = await new SqliteFiles().open('test.db');
  await connection.execAsync(readFileSync(path.join(__dirname, '../cases/release-1.0.0/device.sql'), 'utf8'));
  await connection.execAsync(setupSql);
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

test('a delivered order of release 1.0.0 with an undelivered carpet becomes one to return', async () => {
  const database = await openReleasedDatabase("UPDATE order_index SET stage = 'delivered', is_to_return = 0");

  const rows = await database.read((connection) =>
    connection.getAllAsync('SELECT DISTINCT is_to_return AS isToReturn FROM order_index', []),
  );

  expect(rows).toEqual([{ isToReturn: 1 }]);
});
