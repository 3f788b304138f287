import { act, screen } from '@testing-library/react-native';

import { OrderPaymentNotices } from '../../src/containers/payment/OrderPaymentNotices';
import { PaymentSheet } from '../../src/containers/payment/PaymentSheet';
import { saveMutations } from '../../src/store/sync/syncThunks';
import { flushLocalData, pressControl } from '../support/interactions';
import { buildOrder, buildPayment } from '../support/records';
import { renderScreen } from '../support/renderScreen';

function renderNotices(orderFields: object, options = {}) {
  const order = buildOrder(orderFields);
  return renderScreen(() => <OrderPaymentNotices order={order} />, options);
}

async function renderSheet(orderFields: object) {
  const order = buildOrder(orderFields);
  const Sheet = () => <PaymentSheet isVisible orderId={order.id} onClose={() => undefined} />;
  await renderScreen(Sheet, { role: 'field', records: { orders: [order] } });
  await flushLocalData();
}

test('the payment sheet names the money already taken, and suggests only the rest', async () => {
  await renderSheet({ unappliedPayments: [buildPayment({ amount: '100.00' })] });

  expect(screen.getByText('₺100.00 was already taken')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('200');
});

test('the payment sheet suggests no amount when the money taken covers the balance', async () => {
  await renderSheet({ unappliedPayments: [buildPayment({ amount: '350.00' })] });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('an order that waits to be sent again shows its rejected payment', async () => {
  const order = buildOrder({ number: null });
  const { server, store } = await renderScreen(() => <OrderPaymentNotices order={order} />, {
    records: { orders: [{ ...order, number: 1 }] },
  });
  server.refuseMutations('payment.create', 'not_found');
  const payload = { id: 'payment', orderId: order.id, amount: '300.00', method: 'cash' } as const;

  await act(() => store.dispatch(saveMutations([{ type: 'payment.create', payload }])));
  await flushLocalData();

  expect(screen.getByText('₺300.00 was already taken')).toBeOnTheScreen();
});

test('accounting goes from the order to its rejected payment', async () => {
  const { navigations } = await renderNotices(
    { unappliedPayments: [buildPayment()] },
    { role: 'accounting' },
  );

  await pressControl('Review');

  expect(navigations).toMatchObject([{ name: 'RejectedPayments' }]);
});

test('a cancelled order is refunded in two taps', async () => {
  const payment = buildPayment();
  const { server } = await renderNotices({ stage: 'cancelled', payments: [payment] }, { role: 'accounting' });
  server.on('POST /payments/*/reversals', () => null);

  await pressControl('Refund');
  await pressControl('Record refund');

  expect(server.getRequests(`POST /payments/${payment.id}/reversals`)).toMatchObject([
    { body: { kind: 'refund', amount: '100.00', method: 'cash', reason: 'Order cancelled' } },
  ]);
});

test('the call centre can neither review nor refund', async () => {
  const orderFields = { stage: 'cancelled', payments: [buildPayment()], unappliedPayments: [buildPayment()] };
  await renderNotices(orderFields, { role: 'callcenter' });

  expect(screen.queryByRole('button')).toBeNull();
});
