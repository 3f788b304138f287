import { act, screen } from '@testing-library/react-native';

import { FakeCardTerminal } from '../../dev/fakeCardTerminal';
import { CustomerCollection } from '../../src/containers/payment/CustomerCollection';
import { InterruptedChargeHost } from '../../src/containers/payment/InterruptedChargeHost';
import { createBankPosTerminal } from '../../src/platform/cardTerminal';
import { renderOrderDetail } from '../screens/orders/renderOrderDetail';
import { fillField, flushLocalData, listAppliedDrafts, pressControl } from '../support/interactions';
import { buildCustomer, buildItem, buildOrder, buildPayment } from '../support/records';
import { renderScreen } from '../support/renderScreen';

const DISCOUNT_SWITCH = 'Close the rest as a discount';

function buildItemsWorth(unitPrice: string) {
  return [buildItem({ pricing: 'perPiece', pieces: 1, unitPrice })];
}

async function openSheet(orderFields = {}, options = {}) {
  const app = await renderOrderDetail(orderFields, options);
  await pressControl('Take payment');
  return app;
}

async function openCardSheet(behaviour = 'approve', options = {}) {
  const terminal = Object.assign(new FakeCardTerminal(), { behaviour });
  const app = await openSheet({}, { dependencies: { createCardTerminal: () => terminal }, ...options });
  await pressControl('Card', 'radio');
  return { ...app, terminal };
}

describe('cash and discounts', () => {
  test('1,000 tendered for 850 shows a change of 150 and records 850', async () => {
    const { server } = await openSheet({ items: buildItemsWorth('850.00') });

    await fillField('Cash received', '1.000');
    expect(screen.getByText('₺150.00')).toBeOnTheScreen();
    await pressControl('Record ₺850.00');

    expect(server.mutations).toMatchObject([{ payload: { amount: '850.00' } }]);
  });

  test('less cash than the amount is refused', async () => {
    await openSheet();

    await fillField('Cash received', '200');
    await pressControl('Record ₺300.00');

    expect(screen.getByText('This is less than the amount')).toBeOnTheScreen();
  });

  test('1,000 on 1,037.50 closes the rest as a discount, payment first', async () => {
    const { server } = await openSheet({ items: buildItemsWorth('1037.50') }, { role: 'field' });

    await pressControl('₺1,000', 'radio');
    await pressControl(DISCOUNT_SWITCH, 'switch');
    await pressControl('Record ₺1,000.00');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'payment.create', payload: { amount: '1000.00' } },
      { type: 'discount.create', payload: { amount: '37.50' } },
    ]);
  });

  test('with the switch off, the rest is said to stay due', async () => {
    await openSheet();

    await fillField('Amount', '290');

    expect(screen.getByText('Otherwise ₺10.00 stays due')).toBeOnTheScreen();
  });

  test("a rest above the driver's limit cannot be discounted", async () => {
    await openSheet({}, { role: 'field' });

    await fillField('Amount', '269,99');

    expect(screen.getByRole('switch', { name: DISCOUNT_SWITCH })).toBeDisabled();
    expect(screen.getByText('₺30.01 is above your limit of 10%')).toBeOnTheScreen();
  });

  test('accounting writes a debt off with an amount of 0', async () => {
    const { server } = await openSheet({}, { role: 'accounting' });

    await fillField('Amount', '0');
    await pressControl(DISCOUNT_SWITCH, 'switch');
    await pressControl('Record the discount');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'discount.create', payload: { amount: '300.00' } },
    ]);
  });

  test("one collection makes a payment for each of the customer's orders, oldest first", async () => {
    const customer = buildCustomer();
    const orders = [buildOrder({ number: 2 }), buildOrder({ number: 1, createdAt: '2026-12-01T10:00:00Z' })];
    const Card = () => <CustomerCollection customer={customer} />;
    const { server } = await renderScreen(Card, { records: { customers: [customer], orders } });

    await pressControl('Take payment');
    await fillField('Amount', '400');
    await pressControl('Record ₺400.00');

    expect(server.mutations.map(({ payload }) => [payload.orderId, payload.amount])).toEqual([
      [orders[1].id, '300.00'],
      [orders[0].id, '100.00'],
    ]);
  });
});

describe('card', () => {
  test('an approved charge is recorded with its reference', async () => {
    const { server } = await openCardSheet();

    await pressControl('Charge ₺300.00');

    expect(server.mutations).toMatchObject([
      { payload: { amount: '300.00', method: 'card', cardRef: '100001' } },
    ]);
  });

  test('a refusal records nothing', async () => {
    const { server } = await openCardSheet('refuse');

    await pressControl('Charge ₺300.00');

    expect(screen.getByText('The card was not charged, and nothing was recorded.')).toBeOnTheScreen();
    expect(server.mutations).toEqual([]);
  });

  test('offline, the card cannot be charged', async () => {
    await openCardSheet('approve', { isOffline: true });

    expect(screen.getByRole('button', { name: 'Charge ₺300.00' })).toBeDisabled();
  });

  test('the card is not charged when the server has a lower balance', async () => {
    const { server, order, terminal } = await openCardSheet();
    server.processMutation({
      id: 'other',
      type: 'payment.create',
      payload: buildPayment({ orderId: order.id }),
    });

    await pressControl('Charge ₺300.00');

    expect(screen.getByText('Amount exceeds balance')).toBeOnTheScreen();
    expect(terminal.requestedAmounts).toEqual([]);
  });

  test('a charge approved on the POS device is sent even if the order was paid meanwhile', async () => {
    const { server, order } = await openSheet(
      {},
      { dependencies: { createCardTerminal: createBankPosTerminal } },
    );
    await pressControl('Card', 'radio');
    await pressControl('Charge ₺300.00');
    await act(async () =>
      server.setRecords({ orders: [buildOrder({ id: order.id, payments: [buildPayment()] })] }),
    );
    await flushLocalData();

    await fillField('Approval code', ' 482913 ');
    await pressControl('Record the card payment');

    expect(server.mutations).toMatchObject([{ payload: { amount: '300.00', cardRef: '482913' } }]);
  });

  async function restartDuringCharge() {
    const firstApp = await openCardSheet('hang');
    await pressControl('Charge ₺300.00');
    screen.unmount();
    return renderScreen(InterruptedChargeHost, { app: await firstApp.restartApp() });
  }

  test('after a crash, an approval code records the stored charge', async () => {
    const { server } = await restartDuringCharge();

    await fillField('Approval code', '482913');
    await pressControl('Record the card payment');

    expect(server.mutations).toMatchObject([{ payload: { amount: '300.00', cardRef: '482913' } }]);
  });

  test('after a crash, "Not charged" ends the question and records nothing', async () => {
    const { server } = await restartDuringCharge();

    await pressControl('Not charged');
    await pressControl('Not charged');

    expect(screen.queryByText(/is not confirmed/)).toBeNull();
    expect(server.mutations).toEqual([]);
  });
});

describe('reversal', () => {
  const setUpServer = (server) => server.on('POST /payments/*/reversals', () => null);

  test('a reversal needs a reason', async () => {
    const payment = buildPayment();
    const { server } = await renderOrderDetail({ payments: [payment] }, { role: 'accounting', setUpServer });

    await pressControl(/^Cash|₺100\.00$/);
    await pressControl('Reverse payment');
    expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
    await fillField('Reason', 'Wrong order');
    await pressControl('Reverse payment');

    expect(server.getRequests(`POST /payments/${payment.id}/reversals`)).toMatchObject([
      { body: { kind: 'reversal', amount: '100.00', method: null, reason: 'Wrong order' } },
    ]);
  });

  test("a customer's card leads to the order with a refund due", async () => {
    const order = buildOrder({ stage: 'cancelled', payments: [buildPayment()] });
    const Card = () => <CustomerCollection customer={buildCustomer()} />;
    const { navigations } = await renderScreen(Card, { records: { orders: [buildOrder(), order] } });

    expect(await screen.findByText('₺100.00 is to be refunded')).toBeOnTheScreen();
    await pressControl('Review');

    expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: order.id } }]);
  });

  test('the call centre cannot open a payment', async () => {
    await renderOrderDetail({ payments: [buildPayment()] }, { role: 'callcenter' });

    expect(screen.queryByRole('button', { name: /^Cash|₺100\.00$/ })).toBeNull();
  });
});
