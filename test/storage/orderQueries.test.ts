import { countOrders, listOrders } from '../../src/storage/orderQueries';
import { createLocalDatabase } from '../support/localDatabase';
import { buildCustomer, buildItem, buildOrder } from '../support/records';

const TODAY = '2027-01-10';

const RECORDS = {
  customers: [buildCustomer(), buildCustomer({ id: 'ismail', name: 'İsmail Kaya', phone: '+905327771001' })],
  orders: [
    { number: 1001, pickupDate: TODAY },
    { number: 1002, pickupDate: '2027-01-09', customerId: 'ismail' },
    { number: 1003, stage: 'washing', items: [buildItem({ id: 'abc12345-0000', status: 'ready' })] },
    { number: 1004, stage: 'delivered', deliveryDate: '2027-01-01' },
    { number: 1005, module: 'upholstery', pickupDate: '2027-01-12' },
    { number: 1006, stage: 'delivered', isOpeningBalance: true },
  ].map((fields, index) => buildOrder({ ...fields, createdAt: `2027-01-0${index + 1}T09:00:00Z` })),
};

async function listNumbers(filter) {
  const database = await createLocalDatabase(RECORDS);
  const entries = await database.read((connection) =>
    listOrders(connection, { today: TODAY, limit: 50, ...filter }),
  );
  return entries.map(({ order }) => order.number);
}

test("a module's orders are listed newest first, without opening balances", async () => {
  expect(await listNumbers({ module: 'carpet' })).toEqual([1004, 1003, 1002, 1001]);
});

test.each([
  ['pickupsToday', [1001]],
  ['overdue', [1002]],
  ['ready', [1003]],
  ['delivered', [1004]],
])('the group %s lists %j', async (group, expected) => {
  expect(await listNumbers({ group })).toEqual(expected);
});

test.each([
  ['ismail', [1002]],
  ['0532 777', [1002]],
  ['#1003', [1003]],
  ['1003-1', [1003]],
  ['ABC123', [1003]],
])('the query "%s" finds %j', async (query, expected) => {
  expect(await listNumbers({ query })).toEqual(expected);
});

test('the order with the typed number comes before a phone number that ends in it', async () => {
  expect(await listNumbers({ query: '1001' })).toEqual([1001, 1002]);
});

test('orders are counted by module and group', async () => {
  const database = await createLocalDatabase(RECORDS);

  expect(await database.read((connection) => countOrders(connection, TODAY))).toMatchObject({
    carpet: { open: 3, pickup: 2, washing: 1, distribution: 0, pickupsToday: 1, ready: 1, overdue: 1 },
    upholstery: { open: 1, pickup: 1, pickupsToday: 0 },
  });
});
