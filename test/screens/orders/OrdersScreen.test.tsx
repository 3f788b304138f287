import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { addDays } from '../../../src/domain/dates';
import { OrdersScreen } from '../../../src/screens/orders/OrdersScreen';
import { saveMutations } from '../../../src/store/sync/syncThunks';
import { HttpError } from '../../support/FakeServer';
import { fillField, flushLocalData, pressControl } from '../../support/interactions';
import { pickDate } from '../../support/pickDate';
import {
  ADDRESS_ID,
  buildCustomer,
  buildItem,
  buildOrder,
  buildPayment,
  CUSTOMER_ID,
  TODAY,
} from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

const SEARCH_LABEL = 'Name, phone or order number';
const ismail = buildCustomer({
  id: 'c0000000-0000-4000-8000-000000000002',
  name: 'İsmail Kaya',
  phone: '+905320000002',
});

function renderOrders(orders, options = {}) {
  return renderScreen(OrdersScreen, {
    records: { customers: [buildCustomer(), ismail], orders },
    ...options,
  });
}

function listOrderNumbers() {
  return screen
    .queryAllByText(/^#\d+/)
    .map(({ props }) => props.children.split(' ')[0])
    .sort();
}

test('a new business sees its trial and is led to the first order', async () => {
  const { navigations } = await renderOrders([]);

  await pressControl('Take the first order');

  expect(screen.getByText('Trial: 14 days left')).toBeOnTheScreen();
  expect(navigations).toMatchObject([{ name: 'NewOrder', params: { module: 'carpet' } }]);
});

test('a row shows the number, customer, item count, stage, total and amount due', async () => {
  await renderOrders([buildOrder({ stage: 'washing', payments: [buildPayment()] })]);

  expect(await screen.findByRole('button', { name: 'Ayşe Yılmaz' })).toHaveTextContent(
    /#1042 · Moda.*In washing.*1 carpet · 6 m².*₺200\.00 due.*₺300\.00/,
  );
});

test.each([
  ['Paid', { payments: [buildPayment({ amount: '300.00' })] }],
  ['Not measured yet', { items: [buildItem({ widthCm: null, lengthCm: null })] }],
  ['Refund due ₺100.00', { stage: 'cancelled', payments: [buildPayment()] }],
  ['Overdue · Yesterday', { pickupDate: addDays(TODAY, -1) }],
  ['Tomorrow, 14:30', { pickupDate: addDays(TODAY, 1), appointmentTime: '14:30' }],
  ['No items yet', { items: [] }],
])('a row says "%s"', async (text, fields) => {
  await renderOrders([buildOrder(fields)]);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('each day has one header', async () => {
  const createdAt = new Date(Date.now() - 86_400_000).toISOString();
  await renderOrders([buildOrder(), buildOrder({ number: 1041 }), buildOrder({ number: 1040, createdAt })]);

  expect(screen.getAllByText(/^(TODAY|YESTERDAY)$/).map(({ props }) => props.children)).toEqual([
    'TODAY',
    'YESTERDAY',
  ]);
});

test.each([
  ['tab', 'Upholstery 1', ['#4']],
  ['radio', 'In washing 1', ['#3']],
  ['checkbox', 'Pickups today 1', ['#1']],
  ['checkbox', 'Overdue 1', ['#2']],
  ['checkbox', 'Ready to go 1', ['#3']],
])('the %s "%s" lists %j', async (role, name, numbers) => {
  await renderOrders([
    buildOrder({ number: 1 }),
    buildOrder({ number: 2, pickupDate: addDays(TODAY, -2) }),
    buildOrder({ number: 3, stage: 'washing', items: [buildItem({ status: 'ready' })] }),
    buildOrder({ number: 4, module: 'upholstery' }),
  ]);

  await pressControl(name, role);

  expect(listOrderNumbers()).toEqual(numbers);
});

test.each(['ismail', '0532 000 00 02', '#1051'])('the search "%s" finds its order', async (query) => {
  await renderOrders([buildOrder(), buildOrder({ number: 1051, customerId: ismail.id })]);

  await fillField(SEARCH_LABEL, query);

  expect(listOrderNumbers()).toEqual(['#1051']);
});

test('a new search clears the stage filter', async () => {
  await renderOrders([buildOrder({ stage: 'washing' })]);
  await pressControl('Pickup 0', 'radio');

  await fillField(SEARCH_LABEL, 'ayse');

  expect(listOrderNumbers()).toEqual(['#1042']);
});

test('a delivered order with a carpet that was added later is listed under "To return"', async () => {
  const deliveredItem = buildItem({ status: 'delivered' });
  await renderOrders([
    buildOrder({ number: 1, stage: 'delivered', items: [deliveredItem] }),
    buildOrder({ number: 2, stage: 'delivered', items: [deliveredItem, buildItem()] }),
  ]);

  await pressControl('To return 1', 'radio');

  expect(listOrderNumbers()).toEqual(['#2']);
});

test('"Select all" includes the orders after the first page', async () => {
  await renderOrders(Array.from({ length: 51 }, (_, index) => buildOrder({ number: index + 1 })));

  await pressControl('Select');
  await pressControl('Select all');

  expect(await screen.findByText('51 selected')).toBeOnTheScreen();
});

test('the selected pickups move to another day', async () => {
  const waitingOrder = buildOrder({ number: 1 });
  const { server } = await renderOrders([waitingOrder, buildOrder({ number: 2, stage: 'washing' })]);
  await pressControl('Select');
  await pressControl('Select all');

  await pressControl('Set pickup date');
  await pickDate(addDays(TODAY, 1));

  expect(server.mutations).toMatchObject([
    { payload: { id: waitingOrder.id, pickupDate: addDays(TODAY, 1) } },
  ]);
});

test('a search points to matches in the other module', async () => {
  await renderOrders([buildOrder({ module: 'upholstery' })]);

  await fillField(SEARCH_LABEL, 'ayse');
  await pressControl('Show');

  expect(listOrderNumbers()).toEqual(['#1042']);
});

test('a search without results offers to show all orders', async () => {
  await renderOrders([buildOrder()]);

  await fillField(SEARCH_LABEL, 'nobody');
  await pressControl('Show all orders');

  expect(listOrderNumbers()).toEqual(['#1042']);
});

test('a search downloads matches from outside the working set', async () => {
  const { server } = await renderOrders([]);
  server.on('GET /orders', () => ({
    items: [buildOrder({ number: 77, stage: 'delivered' })],
    customers: [],
    nextCursor: null,
  }));

  await fillField(SEARCH_LABEL, 'ayse');

  expect(await screen.findByText('#77 · Moda')).toBeOnTheScreen();
});

test('a finished stage shows the local orders while the server has not answered', async () => {
  const { server } = await renderOrders([buildOrder({ stage: 'delivered' })]);
  server.on('GET /orders', () => new Promise(() => undefined));

  await pressControl('Delivered', 'radio');

  expect(screen.getByText('Looking for older orders')).toBeOnTheScreen();
  expect(listOrderNumbers()).toEqual(['#1042']);
});

test('older orders are downloaded a page at a time', async () => {
  const { server } = await renderOrders([]);
  server.on('GET /orders', ({ params }) => ({
    items: [buildOrder({ number: params.cursor ? 1 : 2, stage: 'delivered' })],
    customers: [],
    nextCursor: params.cursor ? null : 'second-page',
  }));

  await pressControl('Delivered', 'radio');
  await pressControl('Show older orders');

  expect(listOrderNumbers()).toEqual(['#1', '#2']);
});

test('a failed download of a finished stage is not shown as an empty list', async () => {
  const { server } = await renderOrders([]);
  server.on('GET /orders', () => {
    throw new HttpError(400, 'invalid_data');
  });

  await pressControl('Cancelled', 'radio');

  expect(screen.queryByText('Nothing here right now')).toBeNull();
});

test('a failed download of older orders can be retried', async () => {
  const { server } = await renderOrders([]);
  server.on('GET /orders', () => {
    throw new HttpError(400, 'invalid_data');
  });
  await pressControl('Cancelled', 'radio');
  server.on('GET /orders', () => ({
    items: [buildOrder({ stage: 'cancelled' })],
    customers: [],
    nextCursor: null,
  }));

  await pressControl('Retry');

  expect(listOrderNumbers()).toEqual(['#1042']);
});

test('offline, a finished stage says that older orders need a connection', async () => {
  await renderOrders([], { isOffline: true });

  await pressControl('Delivered', 'radio');

  expect(screen.getByText('Older orders need a connection.')).toBeOnTheScreen();
});

test('an order taken offline reads "Number pending" and waits to sync', async () => {
  const { store } = await renderOrders([], { isOffline: true });
  const { id, trackingToken } = buildOrder();
  const payload = {
    id,
    trackingToken,
    customerId: CUSTOMER_ID,
    addressId: ADDRESS_ID,
    module: 'carpet',
    pickupDate: TODAY,
    items: [],
  };

  await act(() => store.dispatch(saveMutations([{ type: 'order.create', payload }])));

  expect(await screen.findByRole('button', { name: 'Ayşe Yılmaz' })).toHaveTextContent(
    /Number pending.*Waiting to sync/,
  );
});

test('a failed first pull is an error, not an empty list', async () => {
  await renderOrders([], {
    setUpServer: (server) =>
      server.on('GET /sync/changes', () => {
        throw new HttpError(503, 'service_unavailable');
      }),
  });

  expect(await screen.findByText('The server is busy. Try again in a moment.')).toBeOnTheScreen();
  expect(screen.queryByText('No orders yet')).toBeNull();
});

test.each([
  ['plant staff', { role: 'plant' }],
  ['accounting', { role: 'accounting' }],
  ['a business whose trial has ended', { business: { trialEndsAt: '2020-01-01T00:00:00Z' } }],
])('%s cannot start an order', async (_description, options) => {
  await renderOrders([buildOrder()], options);

  expect(screen.queryByRole('button', { name: 'New order' })).toBeNull();
});

test('on a phone, a row opens the order as a screen', async () => {
  const order = buildOrder();
  const { navigations } = await renderOrders([order]);

  await pressControl('Ayşe Yılmaz');

  expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: order.id } }]);
});

describe('on a wide screen', () => {
  const phoneWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...phoneWindow, width: 1280 } }));
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  test('a row opens the order beside the list', async () => {
    await renderOrders([buildOrder()]);

    await pressControl('Ayşe Yılmaz');

    expect(screen.getByText('Order #1042')).toBeOnTheScreen();
  });

  test('the return key opens the first match before the list has shown it', async () => {
    await renderOrders([buildOrder({ number: 1051, customerId: ismail.id }), buildOrder()]);

    fireEvent.changeText(await screen.findByLabelText(SEARCH_LABEL), '0002');
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
    await flushLocalData();

    expect(await screen.findByText('Order #1051')).toBeOnTheScreen();
  });
});

test('in Turkish, a row has Turkish words and separators', async () => {
  await renderOrders([buildOrder({ items: [buildItem({ unitPrice: '200.10' })] })], { language: 'tr' });

  expect(await screen.findByText('₺1.200,60 borç')).toBeOnTheScreen();
});
