import { openLocalDatabase } from '../../src/storage/LocalDatabase';
import { MIGRATIONS } from '../../src/storage/migrations';
import { insertMutation, listAllEntries } from '../../src/storage/mutationQueue';
import { createLocalDatabase } from '../support/localDatabase';
import { buildOrder, buildPaymentMutation } from '../support/records';
import { SqliteFiles } from '../support/sqlite';

const PAYMENT = buildPaymentMutation(buildOrder(), '100.00');
const NEXT_MIGRATION = 'ALTER TABLE mutations ADD COLUMN priority INTEGER';

async function createFileWithPayment(migrations = MIGRATIONS) {
  const file = await new SqliteFiles().open('test.db');
  await (
    await openLocalDatabase(file, migrations)
  ).write((connection) => insertMutation(connection, PAYMENT));
  return file;
}

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'an upgrade from version %i keeps the queue',
  async (version) => {
    const file = await createFileWithPayment(MIGRATIONS.slice(0, version));

    const database = await openLocalDatabase(file, [...MIGRATIONS, NEXT_MIGRATION]);

    expect(await database.read(listAllEntries)).toMatchObject([{ mutation: PAYMENT, status: 'queued' }]);
    expect(await file.getAllAsync('SELECT priority FROM mutations', [])).toEqual([{ priority: null }]);
  },
);

test('a failed upgrade changes nothing', async () => {
  const file = await createFileWithPayment();

  await expect(openLocalDatabase(file, [...MIGRATIONS, 'DELETE FROM mutations', 'NOT SQL'])).rejects.toThrow(
    'syntax',
  );

  expect(await (await openLocalDatabase(file)).read(listAllEntries)).toHaveLength(1);
});

test('a database from a newer release is refused', async () => {
  const file = await createFileWithPayment([...MIGRATIONS, NEXT_MIGRATION]);

  await expect(openLocalDatabase(file)).rejects.toThrow('is newer than supported');
});

test('a read does not see a concurrent write that is rolled back', async () => {
  const database = await createLocalDatabase();
  const write = database.write(async (connection) => {
    await insertMutation(connection, PAYMENT);
    await new Promise(setImmediate);
    throw new Error('disk full');
  });

  const [, read] = await Promise.allSettled([write, database.read(listAllEntries)]);

  expect(read).toEqual({ status: 'fulfilled', value: [] });
});
