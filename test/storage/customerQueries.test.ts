import { getCustomer, listCustomers } from '../../src/storage/customerQueries';
import { enqueueMutations } from '../../src/storage/recordWrites';
import searchCases from '../cases/customer_search.json';
import { createLocalDatabase } from '../support/localDatabase';
import { buildCustomer, buildOrder, buildPaymentMutation, buildUser, CUSTOMER_ID } from '../support/records';

async function searchNames(customers, query) {
  const database = await createLocalDatabase({ customers });
  const matches = await database.read((connection) => listCustomers(connection, { query, limit: 50 }));
  return matches.map(({ name }) => name);
}

test.each(searchCases)('"$query" finds $name: $expected', async ({ name, phone, query, expected }) => {
  expect(await searchNames([buildCustomer({ name, phone })], query)).toEqual(expected ? [name] : []);
});

test.each(['+90 532 000 00 01', '0090 532 000 00 01', '+90 (0) 532 000', '0001', 'AYS\u0327E'])(
  '"%s" finds the customer',
  async (query) => {
    expect(await searchNames([buildCustomer()], query)).toEqual(['Ayşe Yılmaz']);
  },
);

test.each(['*', '?', '[a-z]'])('the wildcard "%s" matches only itself', async (query) => {
  const customers = [buildCustomer(), buildCustomer({ id: 'other', name: `Kaya ${query}` })];

  expect(await searchNames(customers, query)).toEqual([`Kaya ${query}`]);
});

test('the second phone number is searchable', async () => {
  expect(await searchNames([buildCustomer({ secondPhone: '+902163300009' })], '0216 330')).toEqual([
    'Ayşe Yılmaz',
  ]);
});

test('Turkish letters sort beside their base letters', async () => {
  const customers = ['Zeynep', 'Çağla', 'İpek', 'Ali'].map((name) => buildCustomer({ id: name, name }));

  expect(await searchNames(customers, '')).toEqual(['Ali', 'Çağla', 'İpek', 'Zeynep']);
});

test('a merged customer is not listed', async () => {
  expect(await searchNames([buildCustomer({ mergedIntoId: 'other' })], '')).toEqual([]);
});

test("a queued payment lowers the server's figure for the customer's balance", async () => {
  const order = buildOrder();
  const database = await createLocalDatabase({
    customers: [buildCustomer({ balance: '750.00' })],
    orders: [order],
  });

  await database.write((connection) =>
    enqueueMutations(connection, buildUser(), [buildPaymentMutation(order, '100.00')]),
  );

  expect((await database.read((connection) => getCustomer(connection, CUSTOMER_ID))).balance).toBe('650.00');
});
