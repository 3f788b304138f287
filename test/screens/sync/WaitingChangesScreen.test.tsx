import { act, fireEvent, screen } from '@testing-library/react-native';

import { WaitingChangesScreen } from '../../../src/screens/sync/WaitingChangesScreen';
import { captureMedia } from '../../../src/store/media/mediaThunks';
import { saveMutations, syncChanges } from '../../../src/store/sync/syncThunks';
import { pressControl } from '../../support/interactions';
import { FakeMediaDevice } from '../../support/media';
import { buildCustomer, buildOrder, buildPaymentMutation } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { buildMoveMutation, buildNoteMutation, buildOrderCreation } from '../../support/testSession';
import { startTestStore } from '../../support/testStore';

const order = buildOrder();
const records = { customers: [buildCustomer()], orders: [order] };

async function renderWaiting(mutations, language = 'en') {
  const app = await startTestStore({ records });
  app.device.setConnected(false);
  await app.store.dispatch(saveMutations(mutations));
  return renderScreen(WaitingChangesScreen, { app, language });
}

async function renderRejected(mutation, code) {
  const app = await startTestStore({ records });
  app.server.refuseMutations(mutation.type, code);
  await app.store.dispatch(saveMutations([mutation]));
  await app.store.dispatch(syncChanges());
  app.server.refuseMutations(mutation.type, undefined);
  return renderScreen(WaitingChangesScreen, { app });
}

test('with an empty queue it says that everything is sent', async () => {
  await renderScreen(WaitingChangesScreen);

  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test.each([
  ['en', buildPaymentMutation(order, '100.00'), ['Payment of ₺100.00', 'Order #1042 · Ayşe Yılmaz', 'Cash']],
  ['tr', buildPaymentMutation(order, '100.00'), ['₺100,00 ödeme', 'Sipariş #1042 · Ayşe Yılmaz', 'Nakit']],
  ['en', buildMoveMutation(order, 'pickup', 'washing'), ['Moved to In washing']],
  ['en', buildNoteMutation(order, 'Ring twice'), ['Order details changed', 'Ring twice']],
  ['en', buildOrderCreation(), ['New order', 'Order, number pending · Ayşe Yılmaz', 'Wool 200 × 300 cm']],
])('a waiting change is described in plain words (%s, case %#)', async (language, mutation, lines) => {
  await renderWaiting([mutation], language);

  for (const line of lines) expect(screen.getByText(line)).toBeVisible();
});

test('a waiting change opens its order', async () => {
  const { navigations } = await renderWaiting([buildPaymentMutation(order, '100.00')]);

  fireEvent.press(screen.getByText('Payment of ₺100.00'));

  expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: order.id } }]);
});

test('a rejection shows its cause', async () => {
  await renderRejected(buildNoteMutation(order, 'Ring twice'), 'not_allowed');

  expect(screen.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  expect(screen.getByText('Not allowed')).toBeVisible();
});

test('Retry sends a rejected order again', async () => {
  const { server } = await renderRejected(buildOrderCreation(), 'read_only');

  await pressControl('Retry');

  expect(await screen.findByText('Everything is sent')).toBeVisible();
  expect(server.mutations).toMatchObject([{ type: 'order.create' }]);
});

test('discarding an order warns that it is the only copy, and Cancel keeps it', async () => {
  const { store } = await renderRejected(buildOrderCreation(), 'read_only');

  await pressControl('Discard');
  expect(screen.getByText(/^This device holds the only copy/)).toBeVisible();
  await pressControl('Cancel');

  expect(store.getState().sync.attentionCount).toBe(1);
});

test('a confirmed discard removes the change', async () => {
  await renderRejected(buildNoteMutation(order, 'Ring twice'), 'not_allowed');

  await pressControl('Discard');
  await pressControl('Yes, discard');

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});

test('a stage conflict asks the user to tell the office, and is dismissed with one press', async () => {
  await renderRejected(buildMoveMutation(order, 'pickup', 'washing'), 'stage_conflict');

  expect(screen.getByText(/tell the office/)).toBeVisible();
  await pressControl('Understood');

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});

test("a waiting photo is listed, and opens its order's gallery", async () => {
  const app = await startTestStore({ records, dependencies: { mediaDevice: new FakeMediaDevice() } });
  app.device.setConnected(false);
  await app.store.dispatch(captureMedia({ orderId: order.id, itemId: null, phase: 'before' }, 'photo'));
  const { navigations } = await renderScreen(WaitingChangesScreen, { app });

  fireEvent.press(screen.getByText('Photo added'));

  expect(navigations).toMatchObject([{ name: 'MediaGallery', params: { orderId: order.id } }]);
});

test('a rejected payment still names an order that was assigned to someone else', async () => {
  const { server, store } = await renderRejected(
    buildPaymentMutation(order, '100.00'),
    'amount_exceeds_balance',
  );

  await act(() => {
    server.removeOrder(order.id);
    return store.dispatch(syncChanges());
  });

  expect(await screen.findByText('Order #1042')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('a rejected payment can only be acknowledged as passed to accounting', async () => {
  await renderRejected(buildPaymentMutation(order, '100.00'), 'amount_exceeds_balance');

  expect(screen.getByText(/has been passed to accounting/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Discard|Retry/ })).toBeNull();
  await pressControl('Understood');

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});
