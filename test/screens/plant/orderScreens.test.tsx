import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '../../../src/domain/dates';
import { OrdersScreen } from '../../../src/screens/orders/OrdersScreen';
import { fillField, flushLocalData, listButtonNames, pressControl } from '../../support/interactions';
import { pickDate } from '../../support/pickDate';
import { buildCustomer, buildItem, buildOrder, TODAY } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { renderOrderDetail } from '../orders/renderOrderDetail';
import { CANCELLED_IN_WASHING, listPayloads, UNMEASURED } from './plantRecords';

async function renderOrders(orderFields, role = 'admin') {
  const orders = orderFields.map((fields, index) => buildOrder({ number: 1001 + index, ...fields }));
  const app = await renderScreen(OrdersScreen, { records: { customers: [buildCustomer()], orders }, role });
  await flushLocalData();
  return { orders, ...app };
}

async function selectOrders(orderFields, role?) {
  const app = await renderOrders(orderFields, role);
  await pressControl('Select');
  await pressControl('Select all');
  return app;
}

describe('the list', () => {
  test('the scan button opens the scanner', async () => {
    const { navigations } = await renderOrders([]);

    await pressControl('Scan a label');

    expect(navigations).toMatchObject([{ name: 'Scan' }]);
  });

  test('"To return" lists the cancelled orders whose carpets are not handed back', async () => {
    await renderOrders([
      {},
      CANCELLED_IN_WASHING,
      { ...CANCELLED_IN_WASHING, items: [buildItem({ status: 'delivered' })] },
    ]);

    await pressControl('To return 1', 'radio');

    expect(screen.getAllByText(/^#\d+/).map(({ props }) => props.children)).toEqual(['#1002 · Moda']);
  });

  test('orders in washing move to Distribution together', async () => {
    const { server } = await selectOrders([{ stage: 'washing' }, { stage: 'washing' }], 'plant');

    await pressControl('Move stage');
    await pressControl('Distribution');

    expect(listPayloads(server)).toMatchObject([
      { from: 'washing', to: 'distribution' },
      { from: 'washing', to: 'distribution' },
    ]);
  });

  test('a move to Delivered leaves out an earlier stage and an unmeasured order, and says so', async () => {
    const { server, orders } = await selectOrders([
      { stage: 'distribution' },
      { stage: 'washing' },
      { stage: 'distribution', items: [buildItem(UNMEASURED)] },
    ]);
    await pressControl('Move stage');
    await pressControl('Delivered');
    expect(
      screen.getByText('₺300.00 is still due and stays on account. 2 other orders stay as they are.'),
    ).toBeOnTheScreen();

    await pressControl('Move');

    expect(listPayloads(server)).toEqual([
      { orderId: orders[0].id, from: 'distribution', to: 'delivered', itemIds: [orders[0].items[0].id] },
    ]);
  });

  test('a delivery date is set on the unfinished orders that are picked up by then', async () => {
    const deliveryDate = addDays(TODAY, 2);
    const { server, orders } = await selectOrders([
      { stage: 'washing' },
      { stage: 'delivered', items: [buildItem({ status: 'delivered' })] },
      { pickupDate: addDays(TODAY, 3) },
    ]);

    await pressControl('Set delivery date');
    await pickDate(deliveryDate);

    expect(listPayloads(server)).toEqual([{ id: orders[0].id, deliveryDate }]);
  });

  test('plant staff can move orders, but not set their delivery date', async () => {
    await selectOrders([{}], 'plant');

    expect(listButtonNames(['Move stage', 'Set delivery date'])).toEqual(['Move stage']);
  });
});

describe('the order', () => {
  test('a partly delivered order shows what remains', async () => {
    await renderOrderDetail({
      stage: 'distribution',
      items: [buildItem({ status: 'delivered' }), buildItem()],
    });

    expect(screen.getByText('Partly delivered: 1 item remains')).toBeOnTheScreen();
    expect(screen.getByText('1042-2')).toBeOnTheScreen();
  });

  test.each([
    ['Hand over some', { stage: 'distribution', items: [buildItem(), buildItem()] }],
    ['Hand back', CANCELLED_IN_WASHING],
  ])('"%s" opens the hand-over', async (name, orderFields) => {
    const { navigations, order } = await renderOrderDetail(orderFields);

    await pressControl(name);

    expect(navigations).toMatchObject([{ name: 'HandOver', params: { orderId: order.id } }]);
  });

  test("the item's sheet sets its status and rack", async () => {
    const { server } = await renderOrderDetail({ stage: 'washing' });
    await pressControl('Machine-made');

    await pressControl('Status and rack, Received');
    await pressControl('Ready', 'tab');
    await fillField('Rack', 'A2');
    fireEvent(screen.getByLabelText('Rack'), 'submitEditing');
    await flushLocalData();

    expect(listPayloads(server)).toMatchObject([{ status: 'ready', rack: 'A2' }]);
  });

  test('"Complete" takes an upholstery order through each stage', async () => {
    const { server } = await renderOrderDetail({ module: 'upholstery' });

    await pressControl('Complete');
    await pressControl('Yes, complete');

    expect(listPayloads(server)).toMatchObject([
      { from: 'pickup', to: 'washing' },
      { from: 'washing', to: 'distribution' },
      { from: 'distribution', to: 'delivered' },
    ]);
  });
});
