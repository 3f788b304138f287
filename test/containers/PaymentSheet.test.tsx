import { fireEvent, screen } from '@testing-library/react-native';

import { PaymentSheet } from '../../src/containers/payment/PaymentSheet';
import { renderOrderDetail } from '../screens/orders/renderOrderDetail';
import { fillField, flushLocalData, listAppliedDrafts, pressControl } from '../support/interactions';
import { buildOrder, buildPayment } from '../support/records';
import { renderScreen } from '../support/renderScreen';

async function openPaymentSheet(orderFields = {}, options = {}) {
  const app = await renderOrderDetail(orderFields, options);
  await pressControl('Take payment');
  return app;
}

test('records the whole balance in cash by default', async () => {
  const { server } = await openPaymentSheet();

  await pressControl('Record ₺300.00');

  expect(server.mutations).toMatchObject([
    { type: 'payment.create', payload: { amount: '300.00', method: 'cash' } },
  ]);
});

test('records a partial transfer with its note', async () => {
  const { server } = await openPaymentSheet();

  await fillField('Amount', '100,5');
  await pressControl('Transfer', 'radio');
  await fillField('Note', 'Ziraat');
  await pressControl('Record ₺100.50');

  expect(server.mutations).toMatchObject([
    { payload: { amount: '100.50', method: 'transfer', note: 'Ziraat' } },
  ]);
});

test.each([
  ['250', 'Amount exceeds balance'],
  ['0', 'Enter an amount above 0'],
  ['1,2,3', 'Enter an amount such as 250 or 1,250.50'],
])('with 200 due, %j is refused with "%s"', async (amount, message) => {
  const { server } = await openPaymentSheet({ payments: [buildPayment()] });

  await fillField('Amount', amount);
  await pressControl(/^Record/);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.mutations).toEqual([]);
});

test('a double tap records one payment', async () => {
  const { server } = await openPaymentSheet();
  await fillField('Amount', '100');
  const recordButton = screen.getByRole('button', { name: 'Record ₺100.00' });

  fireEvent.press(recordButton);
  fireEvent.press(recordButton);
  await flushLocalData();

  expect(server.mutations).toHaveLength(1);
});

test('offline, the balance falls at once and the sheet reopens with the rest', async () => {
  await openPaymentSheet({}, { isOffline: true });

  await fillField('Amount', '100');
  await pressControl('Record ₺100.00');
  await pressControl('Take payment');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('200');
});

test('the following mutations are queued after the payment', async () => {
  const order = buildOrder({ stage: 'distribution' });
  const delivery = {
    type: 'order.change_stage',
    payload: { orderId: order.id, from: 'distribution', to: 'delivered' },
  };
  const Sheet = () => (
    <PaymentSheet isVisible orderId={order.id} followingMutations={[delivery]} onClose={() => undefined} />
  );
  const { server } = await renderScreen(Sheet, { records: { orders: [order] } });

  await pressControl('Record ₺300.00');

  expect(listAppliedDrafts(server).map(({ type }) => type)).toEqual(['payment.create', 'order.change_stage']);
});
