import type { Collection, Order } from '../../src/domain/records';
import { pruneOldRecords } from '../../src/storage/recordPruning';
import { listRecords } from '../../src/storage/recordQueries';
import { enqueueMutations } from '../../src/storage/recordWrites';
import { createLocalDatabase } from '../support/localDatabase';
import { buildItem, buildMutation, buildOrder, buildPayment, buildUser } from '../support/records';

const NOW = new Date('2027-03-01T09:00:00Z');
const FULL_PAYMENT = buildPayment({ amount: '300.00' });

/** Delivered, paid, and last changed 31 days before NOW. */
function buildOldOrder(fields: Partial<Order> = {}): Order {
  const times = { createdAt: '2027-01-20T09:00:00Z', updatedAt: '2027-01-29T09:00:00Z' };
  const items = [buildItem({ status: 'delivered' })];
  return buildOrder({ stage: 'delivered', items, payments: [FULL_PAYMENT], ...times, ...fields });
}

async function countKeptRecords(collection: Collection, record, mutations = []) {
  const database = await createLocalDatabase({ [collection]: [record] });
  return database.write(async (connection) => {
    await enqueueMutations(connection, buildUser(), mutations);
    await pruneOldRecords(connection, NOW);
    return (await listRecords(connection, collection)).length;
  });
}

test.each([
  ['delivered and paid', {}],
  ['cancelled and unpaid', { stage: 'cancelled', payments: [] }],
])('an old order that is %s is deleted', async (_name, fields) => {
  expect(await countKeptRecords('orders', buildOldOrder(fields))).toBe(0);
});

test.each([
  ['is unfinished', { stage: 'washing' }],
  ['changed 29 days ago', { updatedAt: '2027-01-31T09:00:00Z' }],
  ['has money due', { payments: [] }],
  ['is overpaid', { payments: [FULL_PAYMENT, buildPayment()] }],
  ['was cancelled after a payment', { stage: 'cancelled' }],
  [
    'has a carpet to return',
    {
      stage: 'cancelled',
      payments: [],
      items: [buildItem({ status: 'ready' })],
      stageEvents: [{ from: 'washing', to: 'cancelled' }],
    },
  ],
])('an old order that %s is kept', async (_name, fields) => {
  expect(await countKeptRecords('orders', buildOldOrder(fields))).toBe(1);
});

test('an old order with a queued mutation is kept', async () => {
  const order = buildOldOrder();
  const edit = buildMutation({ type: 'order.update', payload: { id: order.id, notes: 'Ring twice' } });

  expect(await countKeptRecords('orders', order, [edit])).toBe(1);
});

test.each([
  ['done', '2027-02-21', 0],
  ['done', '2027-02-22', 1],
  ['running', '2027-01-01', 1],
])('of a %s route of %s, %i is kept', async (state, date, expectedCount) => {
  const route = { id: 'route', version: 1, state, date, tripNumber: 1, startedAt: null };

  expect(await countKeptRecords('routes', route)).toBe(expectedCount);
});

test.each([
  ['2027-02-14T09:00:00Z', 0],
  ['2027-02-16T09:00:00Z', 1],
])('of a ledger entry at %s, %i is kept', async (at, expectedCount) => {
  expect(await countKeptRecords('ledgerEntries', { id: 'entry', version: 1, at })).toBe(expectedCount);
});
