import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addDays } from '../../../src/domain/dates';
import { OrderDetailScreen } from '../../../src/screens/orders/OrderDetailScreen';
import { listAppliedDrafts, listButtonNames, pressControl } from '../../support/interactions';
import { pickDate } from '../../support/pickDate';
import {
  buildCustomer,
  buildItem,
  buildOrder,
  buildPayment,
  CUSTOMER_ID,
  TODAY,
  USER_ID,
} from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { renderOrderDetail } from './renderOrderDetail';

const unmeasuredItem = buildItem({ widthCm: null, lengthCm: null });

function listStageMoves(server) {
  return listAppliedDrafts(server).map(({ payload }) => `${payload.from} > ${payload.to}`);
}

test('shows the items, the totals and the balance', async () => {
  await renderOrderDetail({ payments: [buildPayment()] });

  expect(screen.getByText('1042-1 · 200 × 300 cm')).toBeOnTheScreen();
  expect(screen.getByText('Total ₺300.00 · Paid ₺100.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance ₺200.00')).toBeOnTheScreen();
});

test('the history says who moved the order and when', async () => {
  const event = { id: 'event', from: 'pickup', to: 'washing', byUserId: USER_ID, at: '2026-03-02T11:05:00Z' };
  await renderOrderDetail({ stage: 'washing', stageEvents: [event] });

  expect(screen.getByText(/^2 Mar( 2026)?, 14:05 · Selin Acar$/)).toBeOnTheScreen();
});

test('a cancelled order that was paid shows "Refund due"', async () => {
  await renderOrderDetail({ stage: 'cancelled', payments: [buildPayment()] });

  expect(screen.getByLabelText('Refund due ₺100.00')).toBeOnTheScreen();
});

test('the customer card opens in one touch', async () => {
  const { navigations } = await renderOrderDetail();

  await pressControl('Ayşe Yılmaz');

  expect(navigations).toMatchObject([{ name: 'CustomerDetail', params: { customerId: CUSTOMER_ID } }]);
});

test.each([
  ['Call', /^tel:\+905320000001$/],
  ['WhatsApp', /^whatsapp:\/\/send\?phone=905320000001&/],
  ['Map', /Moda%20Cd\.%2014%2F3/],
])('%s opens its app', async (name, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderOrderDetail();

  await pressControl(name);

  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(url));
});

test('Call offers both numbers of a customer who has two', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderOrderDetail({}, { customer: buildCustomer({ secondPhone: '+902163330000' }) });

  await pressControl('Call');
  await pressControl('0216 333 00 00');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+902163330000');
});

test('the stages end with the planned delivery date', async () => {
  await renderOrderDetail({ stage: 'washing', deliveryDate: '2099-03-05' });

  expect(screen.getByText(/^Due .*Mar/)).toBeOnTheScreen();
});

test('a tap on the pickup date changes it', async () => {
  const { server, order } = await renderOrderDetail();

  await pressControl(/Pickup date/);
  await pickDate(addDays(TODAY, 2));

  expect(server.mutations).toMatchObject([{ payload: { id: order.id, pickupDate: addDays(TODAY, 2) } }]);
});

test('accounting cannot change the dates', async () => {
  await renderOrderDetail({}, { role: 'accounting' });

  expect(screen.queryByRole('button', { name: /Pickup date|Delivery date/ })).toBeNull();
});

test('"Repeat order" opens the form for a copy', async () => {
  const { navigations, order } = await renderOrderDetail({
    stage: 'delivered',
    items: [buildItem({ status: 'delivered' })],
  });

  await pressControl('Repeat order');

  expect(navigations).toMatchObject([
    { name: 'NewOrder', params: { customerId: CUSTOMER_ID, repeatOrderId: order.id } },
  ]);
});

test('a measured order advances without a question', async () => {
  const { server } = await renderOrderDetail();

  await pressControl('Mark picked up');

  expect(listStageMoves(server)).toEqual(['pickup > washing']);
});

test('advancing with an unmeasured item warns first', async () => {
  const { server } = await renderOrderDetail({ items: [unmeasuredItem] });

  await pressControl('Mark picked up');
  expect(screen.getByText('1 item is not measured')).toBeOnTheScreen();
  await pressControl('Continue');

  expect(listStageMoves(server)).toEqual(['pickup > washing']);
});

test('an order with an unmeasured item cannot be delivered', async () => {
  const { server } = await renderOrderDetail({ stage: 'distribution', items: [unmeasuredItem] });

  await pressControl('Mark delivered');

  expect(await screen.findByText('Measure every item before delivering the order.')).toBeOnTheScreen();
  expect(server.mutations).toEqual([]);
});

test('delivering asks first and names the amount that is still due', async () => {
  const { server } = await renderOrderDetail({ stage: 'distribution' });

  await pressControl('Mark delivered');
  expect(screen.getByText(/^₺300\.00 is still due/)).toBeOnTheScreen();
  await pressControl('Yes, delivered');

  expect(listStageMoves(server)).toEqual(['distribution > delivered']);
});

test.each([
  ['Cancel order', ['pickup > cancelled']],
  ['Keep order', []],
])('answering "%s" to a cancellation saves %j', async (answer, moves) => {
  const { server } = await renderOrderDetail();

  await pressControl('More');
  await pressControl('Cancel order');
  await pressControl(answer);

  expect(listStageMoves(server)).toEqual(moves);
});

test('an administrator moves an order back one stage', async () => {
  const { server } = await renderOrderDetail({ stage: 'delivered' });

  await pressControl('More');
  await pressControl('Move back to Distribution');
  await pressControl('Move back');

  expect(listStageMoves(server)).toEqual(['delivered > distribution']);
});

const CONTROLS = [
  'Take payment',
  'Send out',
  'Add item',
  'Edit order',
  'Cancel order',
  'Move back to Pickup',
];

test.each([
  [{ role: 'admin' }, CONTROLS],
  [{ role: 'callcenter' }, ['Take payment', 'Send out', 'Add item', 'Edit order', 'Cancel order']],
  [{ role: 'field' }, ['Take payment', 'Send out', 'Add item', 'Edit order']],
  [{ role: 'plant' }, ['Send out', 'Add item']],
  [{ role: 'accounting' }, ['Take payment']],
  [{ business: { trialEndsAt: '2020-01-01T00:00:00Z' } }, []],
])('%j has the controls %j', async (options, controls) => {
  await renderOrderDetail({ stage: 'washing', driverId: USER_ID }, options);
  const screenControls = listButtonNames(CONTROLS);

  await pressControl('More');

  expect(new Set([...screenControls, ...listButtonNames(CONTROLS)])).toEqual(new Set(controls));
});

test('a move made offline shows at once and waits to sync', async () => {
  await renderOrderDetail({}, { isOffline: true });

  await pressControl('Mark picked up');

  expect(screen.getByRole('button', { name: 'Send out' })).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('a move that the server refuses marks the order as needing attention', async () => {
  const { server } = await renderOrderDetail();
  server.refuseMutations('order.change_stage', 'stage_conflict');

  await pressControl('Mark picked up');

  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
});

test('a link to an order outside the working set downloads it', async () => {
  const order = buildOrder({ number: 77, stage: 'delivered' });
  await renderScreen(OrderDetailScreen, {
    params: { orderId: order.id },
    setUpServer: (server) => {
      server.on('GET /orders/*', () => order);
      server.on('GET /customers/*', () => buildCustomer());
    },
  });

  expect(await screen.findByText('Order #77')).toBeOnTheScreen();
});

test('a link to an unknown order says that it was not found', async () => {
  await renderScreen(OrderDetailScreen, { params: { orderId: buildOrder().id } });

  expect(await screen.findByText(/^This record was not found/)).toBeOnTheScreen();
});
