import { act, screen } from '@testing-library/react-native';

import { EditOrderScreen } from '../../../src/screens/orders/EditOrderScreen';
import { fillField, flushLocalData, listAppliedDrafts, pressControl } from '../../support/interactions';
import { buildCustomer, buildOrder, buildPriceItem, TODAY } from '../../support/records';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../support/renderScreen';

async function renderEditOrder(orderFields = {}, options = {}) {
  const order = buildOrder(orderFields);
  const records = {
    customers: [buildCustomer()],
    orders: [order],
    priceItems: [buildPriceItem({ kind: 'Wool' })],
  };
  return {
    order,
    ...(await renderScreen(EditOrderScreen, { records, params: { orderId: order.id }, ...options })),
  };
}

test('only the changed field is saved, although another device has changed a second one', async () => {
  const { server, order } = await renderEditOrder();
  await fillField('Order note', 'Ring twice');
  act(() => server.setRecords({ orders: [{ ...order, appointmentTime: '10:00' }] }));
  await flushLocalData();

  await pressControl('Save order');

  expect(listAppliedDrafts(server)).toEqual([
    { type: 'order.update', payload: { id: order.id, notes: 'Ring twice' } },
  ]);
});

test('saving without a change sends nothing and goes back', async () => {
  const { server, getCurrentRouteName } = await renderEditOrder();

  await pressControl('Save order');

  expect(server.mutations).toEqual([]);
  expect(getCurrentRouteName()).toBe(PREVIOUS_ROUTE_NAME);
});

test('items are removed and added by their own mutations', async () => {
  const { server } = await renderEditOrder();

  await pressControl('Machine-made');
  await pressControl('Remove item');
  await pressControl('Add Wool');
  await pressControl('Save order');

  expect(server.mutations.map(({ type }) => type)).toEqual(['item.remove', 'item.create']);
});

test('field staff cannot remove an item that is already on the order', async () => {
  await renderEditOrder({}, { role: 'field' });

  await pressControl('Machine-made');

  expect(screen.queryByRole('button', { name: 'Remove item' })).toBeNull();
});

test('a pickup after the delivery date is refused', async () => {
  const { server } = await renderEditOrder({ deliveryDate: TODAY });

  await pressControl('Tomorrow', 'radio');
  await pressControl('Save order');

  expect(screen.getAllByText('Delivery cannot be before the pickup')[0]).toBeOnTheScreen();
  expect(server.mutations).toEqual([]);
});
