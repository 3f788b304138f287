import { screen } from '@testing-library/react-native';

import { CustomerDetailScreen } from '../../../src/screens/customers/CustomerDetailScreen';
import {
  fillField,
  flushLocalData,
  listAppliedDrafts,
  listButtonNames,
  pressControl,
} from '../../support/interactions';
import { ADDRESS_ID, buildCustomer, buildOrder, buildPayment, CUSTOMER_ID } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

async function renderCard(customerFields = {}, { orders = [], ...options } = {}) {
  const records = { customers: [buildCustomer(customerFields)], orders };
  const app = await renderScreen(CustomerDetailScreen, {
    records,
    params: { customerId: CUSTOMER_ID },
    ...options,
  });
  await flushLocalData();
  return app;
}

test('shows the balance, note, address, orders and payments', async () => {
  await renderCard(
    { balance: '200.00', notes: 'Has a dog' },
    { orders: [buildOrder({ payments: [buildPayment()] })] },
  );

  expect(screen.getByLabelText('Balance ₺200.00 due')).toBeOnTheScreen();
  expect(screen.getByText('Has a dog')).toBeOnTheScreen();
  expect(screen.getByText('Moda Cd. 14/3, Moda')).toBeOnTheScreen();
  expect(await screen.findByText('Order #1042')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cash' })).toHaveTextContent(/Selin Acar₺100\.00#1042/);
});

test('orders that the device lacks are downloaded', async () => {
  const page = { items: [buildOrder({ number: 77, stage: 'delivered' })], customers: [], nextCursor: null };
  await renderCard({ orderCount: 1 }, { setUpServer: (server) => server.on('GET /orders', () => page) });

  expect(await screen.findByText('Order #77')).toBeOnTheScreen();
});

test('New order starts with this customer', async () => {
  const { navigations } = await renderCard();

  await pressControl('New order');

  expect(navigations).toMatchObject([{ name: 'NewOrder', params: { customerId: CUSTOMER_ID } }]);
});

test('an edit saves only the changed field', async () => {
  const { server } = await renderCard({ secondPhone: '+902163330000' });

  await pressControl('More');
  await pressControl('Edit customer');
  await fillField('Customer note', 'Has a dog');
  await pressControl('Save customer');

  expect(listAppliedDrafts(server)).toEqual([
    { type: 'customer.update', payload: { id: CUSTOMER_ID, notes: 'Has a dog' } },
  ]);
});

test('a second address is listed after it is saved', async () => {
  await renderCard();

  await pressControl('Add address');
  await fillField('Address', 'Sahil Yolu 2');
  await fillField('Address name', 'Summer house');
  await pressControl('Save address');

  expect(screen.getByRole('button', { name: 'Summer house' })).toHaveTextContent(/Sahil Yolu 2/);
});

test('an address edit saves only the changed field', async () => {
  const { server } = await renderCard();

  await pressControl('Home');
  await fillField('Directions', 'Third floor');
  await pressControl('Save address');

  expect(listAppliedDrafts(server)).toEqual([
    {
      type: 'address.update',
      payload: { id: ADDRESS_ID, customerId: CUSTOMER_ID, directions: 'Third floor' },
    },
  ]);
});

test('a removed address leaves the card', async () => {
  await renderCard();

  await pressControl('Home');
  await pressControl('Remove address');
  await pressControl('Remove');

  expect(screen.getByText('No address yet.')).toBeOnTheScreen();
});

test('accounting has no control that edits the customer', async () => {
  await renderCard({}, { role: 'accounting' });

  expect(listButtonNames(['Call', 'New order', 'Add address', 'Home'])).toEqual(['Call']);
});

test('a merged customer shows the customer that it was merged into', async () => {
  const successor = buildCustomer({ id: 'c0000000-0000-4000-8000-000000000002', name: 'Ayşe Kaya' });
  await renderCard(
    {},
    { records: { customers: [buildCustomer({ mergedIntoId: successor.id }), successor] } },
  );

  expect(await screen.findByText('Ayşe Kaya')).toBeOnTheScreen();
});

test('a link to an unknown customer says that it was not found', async () => {
  await renderCard({}, { records: {} });

  expect(await screen.findByText(/^This record was not found/)).toBeOnTheScreen();
});
