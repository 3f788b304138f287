import { fireEvent, screen } from '@testing-library/react-native';

import { OrderDetailScreen } from '../../../src/screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../../../src/screens/orders/OrdersScreen';
import { fillField, flushLocalData, listAppliedDrafts, pressControl } from '../../support/interactions';
import { buildCustomer, buildOrder, buildUser } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

const driver = buildUser({ id: 'driver', displayName: 'Hasan Aydın', role: 'field' });
const users = [
  driver,
  buildUser({ id: 'former-driver', displayName: 'Emre Çelik', role: 'field', active: false }),
  buildUser({ id: 'accountant', displayName: 'Nurcan Güneş', role: 'accounting' }),
];

async function renderWithOrders(Screen, orders, options = {}) {
  const records = { customers: [buildCustomer()], users, orders };
  const app = await renderScreen(Screen, { records, params: { orderId: orders[0].id }, ...options });
  await flushLocalData();
  return app;
}

function buildOrders() {
  return [1051, 1052, 1053].map((number) => buildOrder({ number }));
}

function listAssignments(server) {
  return listAppliedDrafts(server).map(({ payload }) => [payload.id, payload.driverId]);
}

async function assignSelectedOrders() {
  await pressControl('Assign driver');
  await pressControl('Hasan Aydın', 'radio');
}

test('a driver chosen on the order is shown at once, offline', async () => {
  await renderWithOrders(OrderDetailScreen, [buildOrder()], { isOffline: true });

  await pressControl(/Driver/);
  await pressControl('Hasan Aydın', 'radio');

  expect(screen.getByRole('button', { name: /Driver/ })).toHaveTextContent(/Hasan Aydın/);
});

test('the picker lists active field staff first, and no role that cannot drive', async () => {
  const { server } = await renderWithOrders(OrderDetailScreen, [buildOrder()]);

  await pressControl(/Driver/);

  const names = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(names).toEqual(['Hasan Aydın', server.user.displayName]);
});

test('the driver can be taken off an order', async () => {
  const order = buildOrder({ driverId: 'driver' });
  const { server } = await renderWithOrders(OrderDetailScreen, [order]);

  await pressControl(/Driver/);
  await pressControl('No driver');

  expect(listAssignments(server)).toEqual([[order.id, null]]);
});

test('field staff cannot open the picker', async () => {
  await renderWithOrders(OrderDetailScreen, [buildOrder()], { role: 'field' });

  expect(screen.getByText('Driver')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Driver/ })).toBeNull();
});

test('only the selected orders get the driver', async () => {
  const orders = buildOrders();
  const { server } = await renderWithOrders(OrdersScreen, orders);

  await pressControl('Select');
  await pressControl('Select all');
  await pressControl(/#1052/, 'checkbox');
  await assignSelectedOrders();

  expect(listAssignments(server).sort()).toEqual(
    [
      [orders[0].id, 'driver'],
      [orders[2].id, 'driver'],
    ].sort(),
  );
});

test('a selected order that the search hides is left alone', async () => {
  const orders = buildOrders();
  const { server } = await renderWithOrders(OrdersScreen, orders);
  await pressControl('Select');
  await pressControl('Select all');

  await fillField('Name, phone or order number', '1053');
  await assignSelectedOrders();

  expect(listAssignments(server)).toEqual([[orders[2].id, 'driver']]);
});

test('a long press starts a selection with that order', async () => {
  await renderWithOrders(OrdersScreen, buildOrders());

  fireEvent(screen.getByRole('button', { name: /#1051/ }), 'longPress');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a role without a bulk action cannot select', async () => {
  await renderWithOrders(OrdersScreen, buildOrders(), { role: 'accounting' });

  expect(screen.queryByRole('button', { name: 'Select' })).toBeNull();
});
