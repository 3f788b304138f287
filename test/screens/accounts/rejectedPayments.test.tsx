import { screen } from '@testing-library/react-native';

import { RejectedPaymentsScreen } from '../../../src/screens/accounts/cash/RejectedPaymentsScreen';
import { pressControl } from '../../support/interactions';
import { buildCustomer, buildOrder, TODAY } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

function renderRejectedPayment(fields = {}, orders = []) {
  const payment = {
    id: 'rejected',
    amount: '300.00',
    method: 'cash',
    errorCode: 'order_cancelled',
    at: TODAY,
    orderId: 'cancelled',
    customerName: 'Ayşe Yılmaz',
    ...fields,
  };
  return renderScreen(RejectedPaymentsScreen, {
    records: { customers: [buildCustomer()], orders },
    setUpServer: (server) => {
      server.on('GET /rejected-payments', () => ({ items: [payment] }));
      server.on('POST /rejected-payments/*/resolution', () => null);
    },
  });
}

test("a payment is applied to another of the customer's orders", async () => {
  const order = buildOrder({ number: 1050 });
  const { server } = await renderRejectedPayment({}, [order]);

  for (const name of ['Decide', /Apply to an order/, /#1050/, 'Confirm']) await pressControl(name);

  expect(server.getRequests('POST /rejected-payments/rejected/resolution')).toMatchObject([
    { body: { resolution: 'applied', orderId: order.id } },
  ]);
});

test('an order with less due than the payment is not offered', async () => {
  await renderRejectedPayment({ amount: '300.01' }, [buildOrder()]);

  for (const name of ['Decide', /Apply to an order/]) await pressControl(name);

  expect(screen.getByText(/No order found with at least ₺300.01 due/)).toBeOnTheScreen();
});

test('a payment is voided after a confirmation', async () => {
  const { server } = await renderRejectedPayment();

  for (const name of ['Decide', /Void/, 'Confirm']) await pressControl(name);

  expect(server.getRequests('POST /rejected-payments/rejected/resolution')).toMatchObject([
    { body: { resolution: 'voided' } },
  ]);
});

test('a card payment cannot be given back by its collector', async () => {
  await renderRejectedPayment({ method: 'card' });

  await pressControl('Decide');

  expect(screen.queryByText('Given back by whoever took it')).toBeNull();
});

test('a payment opens its order', async () => {
  const { navigations } = await renderRejectedPayment();

  await pressControl(/Ayşe Yılmaz/);

  expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: 'cancelled' } }]);
});
