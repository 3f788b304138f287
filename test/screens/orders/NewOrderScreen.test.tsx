import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '../../../src/domain/dates';
import { NewOrderScreen } from '../../../src/screens/orders/NewOrderScreen';
import { fillField, flushLocalData, pressControl } from '../../support/interactions';
import {
  ADDRESS_ID,
  buildCustomer,
  buildItem,
  buildOrder,
  buildPriceItem,
  CUSTOMER_ID,
  TODAY,
} from '../../support/records';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../support/renderScreen';
import { startTestStore } from '../../support/testStore';

const SEARCH_LABEL = 'Phone number or name';
const priceItems = [
  buildPriceItem(),
  buildPriceItem({ kind: 'Sofa', module: 'upholstery', pricing: 'perPiece', unitPrice: '400.00' }),
];
const forCustomer = { params: { customerId: CUSTOMER_ID } };

function renderNewOrder({ customer = buildCustomer(), orders = [], ...options } = {}) {
  return renderScreen(NewOrderScreen, { records: { customers: [customer], orders, priceItems }, ...options });
}

test('a repeat customer is picked by number, and the order opens after saving', async () => {
  const { server, navigations } = await renderNewOrder();

  await fillField(SEARCH_LABEL, '0532 000 00 01');
  await pressControl('Ayşe Yılmaz');
  await pressControl('Tomorrow', 'radio');
  await pressControl('Save order');

  expect(server.mutations).toMatchObject([
    {
      type: 'order.create',
      payload: { customerId: CUSTOMER_ID, addressId: ADDRESS_ID, pickupDate: addDays(TODAY, 1), items: [] },
    },
  ]);
  expect(navigations).toMatchObject([
    { name: 'OrderDetail', params: { orderId: server.mutations[0].payload.id } },
  ]);
});

test('the return key picks the only match before the list has shown it', async () => {
  await renderNewOrder();

  fireEvent.changeText(await screen.findByLabelText(SEARCH_LABEL), '0001');
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
  await flushLocalData();

  expect(screen.getByRole('button', { name: 'Change customer' })).toBeOnTheScreen();
});

test('a pickup that is already booked for the customer is named', async () => {
  await renderNewOrder({ ...forCustomer, orders: [buildOrder()] });

  expect(await screen.findByText('Already booked: #1042 · Today')).toBeOnTheScreen();
});

test('a repeated order has the collected items at the current price', async () => {
  const items = [
    buildItem({ priceItemId: priceItems[0].id, unitPrice: '1.00', status: 'delivered', note: 'Stain' }),
    buildItem({ status: 'notCollected' }),
  ];
  const order = buildOrder({ stage: 'delivered', items });
  const params = { customerId: CUSTOMER_ID, repeatOrderId: order.id };
  const { server } = await renderNewOrder({ orders: [order], params });

  await pressControl('Save order');

  expect(server.mutations[0].payload.items).toMatchObject([
    { unitPrice: priceItems[0].unitPrice, widthCm: 200, note: '', status: 'received' },
  ]);
});

test('a new customer is created together with the order', async () => {
  const { server } = await renderNewOrder();

  await fillField(SEARCH_LABEL, '5320000009');
  await pressControl('New customer');
  await fillField('Name', ' Zeynep Demir ');
  await fillField('Address', 'Bağdat Cd. 5');
  await pressControl('Continue');
  await pressControl('Save order');

  const [customer, order] = server.mutations.map(({ payload }) => payload);
  expect(customer).toMatchObject({
    name: 'Zeynep Demir',
    phone: '+905320000009',
    addresses: [{ text: 'Bağdat Cd. 5' }],
  });
  expect(order).toMatchObject({ customerId: customer.id, addressId: customer.addresses[0].id });
});

test('a known number in the new customer form offers the existing customer', async () => {
  const { server } = await renderNewOrder();

  await pressControl('New customer');
  await fillField('Phone', '+90 532 000 00 01');
  await pressControl('Use this customer');
  await pressControl('Save order');

  expect(server.mutations).toMatchObject([{ type: 'order.create', payload: { customerId: CUSTOMER_ID } }]);
});

test.each([
  ['Choose a customer, or add a new one', {}],
  ['Add the address for the pickup', { ...forCustomer, customer: buildCustomer({ addresses: [] }) }],
])('saving is refused with "%s"', async (message, options) => {
  const { server } = await renderNewOrder(options);

  await pressControl('Save order');

  expect(screen.getAllByText(message)[0]).toBeOnTheScreen();
  expect(server.mutations).toEqual([]);
});

test('an address added in the form becomes the order’s address', async () => {
  const { server } = await renderNewOrder(forCustomer);

  await pressControl('Home');
  await pressControl('Add address');
  await fillField('Address', 'Sahil Yolu 2');
  await pressControl('Save address');
  await pressControl('Save order');

  expect(server.mutations[1].payload.addressId).toBe(server.mutations[0].payload.id);
});

test('one tap adds an item to be measured later', async () => {
  await renderNewOrder(forCustomer);

  await pressControl('Add Machine-made');

  expect(screen.getByText('Measure later · ₺50.00 / m²')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total so far ₺0.00')).toBeOnTheScreen();
});

test('the total follows the size', async () => {
  await renderNewOrder(forCustomer);

  await pressControl('Add Machine-made');
  await pressControl(/Measure later/);
  await fillField('Width', '200');
  await fillField('Length', '300');
  await pressControl('Save');

  expect(screen.getByLabelText('Total ₺300.00')).toBeOnTheScreen();
});

test('the total follows the piece count', async () => {
  await renderNewOrder({ params: { module: 'upholstery' } });

  await pressControl('Add Sofa');
  await pressControl(/1 piece/);
  await pressControl('Increase Pieces');
  await pressControl('Save');

  expect(screen.getByLabelText('Total ₺800.00')).toBeOnTheScreen();
});

test('an item that is not on the price list takes a name and a price', async () => {
  const { server } = await renderNewOrder(forCustomer);

  await pressControl('Add Other');
  await fillField('Item name', 'Curtain');
  await pressControl('Per piece', 'tab');
  await fillField('Unit price', '75');
  await pressControl('Add');
  await pressControl('Save order');

  expect(server.mutations[0].payload.items).toMatchObject([
    { kind: 'Curtain', priceItemId: null, unitPrice: '75.00', pieces: 1 },
  ]);
});

test('field staff add items from the price list only', async () => {
  await renderNewOrder({ role: 'field' });

  expect(await screen.findByRole('button', { name: 'Add Machine-made' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Other' })).toBeNull();
});

test('switching the module asks before it removes the items', async () => {
  await renderNewOrder(forCustomer);

  await pressControl('Add Machine-made');
  await pressControl('Upholstery', 'tab');
  await pressControl('Switch');

  expect(screen.queryByText(/Measure later/)).toBeNull();
});

describe('the draft', () => {
  async function startDraft() {
    const app = await renderNewOrder(forCustomer);
    await fillField('Order note', 'Ring twice');
    return app;
  }

  async function reopenForm(app) {
    screen.unmount();
    await renderScreen(NewOrderScreen, { ...forCustomer, app });
    return screen.findByLabelText('Order note');
  }

  test('survives the app being killed', async () => {
    const app = await startDraft();
    screen.unmount();

    await renderScreen(NewOrderScreen, { ...forCustomer, app: await app.restartApp() });

    expect(await screen.findByLabelText('Order note')).toHaveDisplayValue('Ring twice');
  });

  test('is not shown to another user', async () => {
    await startDraft();
    const otherUserApp = await startTestStore({
      setUpServer: (server) => (server.user = { ...server.user, id: 'e0000000-0000-4000-8000-000000000002' }),
    });

    expect(await reopenForm(otherUserApp)).toHaveDisplayValue('');
  });

  test('is emptied by "Start over"', async () => {
    await reopenForm(await startDraft());

    await pressControl('Start over');

    expect(screen.getByLabelText('Order note')).toHaveDisplayValue('');
  });

  test('is gone after saving', async () => {
    const app = await startDraft();

    await pressControl('Save order');

    expect(await reopenForm(app)).toHaveDisplayValue('');
  });

  test('is gone after the user has left and discarded it', async () => {
    const app = await startDraft();

    await pressControl('Back');
    await pressControl('Discard');

    expect(app.getCurrentRouteName()).toBe(PREVIOUS_ROUTE_NAME);
    expect(await reopenForm(app)).toHaveDisplayValue('');
  });
});
