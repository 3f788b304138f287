import { act, fireEvent, screen } from '@testing-library/react-native';

import { SyncBanner } from '../../../src/containers/sync/SyncBanner';
import { captureMedia } from '../../../src/store/media/mediaThunks';
import { saveMutations, syncChanges } from '../../../src/store/sync/syncThunks';
import { FakeMediaDevice } from '../../support/media';
import { buildCustomer, buildOrder, buildPaymentMutation } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { buildMoveMutation, buildNoteMutation } from '../../support/testSession';

const order = buildOrder();

async function renderBanner(options = {}) {
  const onPress = jest.fn();
  const records = { customers: [buildCustomer()], orders: [order] };
  const app = await renderScreen(() => <SyncBanner onPress={onPress} />, { records, ...options });
  const save = (mutations) => act(() => app.store.dispatch(saveMutations(mutations)));
  const reconnect = () =>
    act(() => {
      app.device.setConnected(true);
      return app.store.dispatch(syncChanges());
    });
  return { ...app, onPress, save, reconnect };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['en', 0, 'Offline'],
  ['en', 1, 'Offline · 1 change waiting'],
  ['en', 2, 'Offline · 2 changes waiting'],
  ['tr', 2, 'Çevrimdışı · 2 değişiklik bekliyor'],
])('offline in %s with %i changes it reads "%s"', async (language, changeCount, text) => {
  const { save } = await renderBanner({ isOffline: true, language });

  await save(Array.from({ length: changeCount }, () => buildPaymentMutation(order, '10.00')));

  expect(screen.getByRole('button', { name: text })).toBeVisible();
});

test('a waiting photo counts as a change', async () => {
  const dependencies = { mediaDevice: new FakeMediaDevice() };
  const { store } = await renderBanner({ isOffline: true, dependencies });

  await act(() =>
    store.dispatch(captureMedia({ orderId: order.id, itemId: null, phase: 'before' }, 'photo')),
  );

  expect(screen.getByRole('button', { name: 'Offline · 1 change waiting' })).toBeVisible();
});

test('pressing it opens the waiting changes', async () => {
  const { onPress } = await renderBanner({ isOffline: true });

  fireEvent.press(screen.getByRole('button', { name: 'Offline' }));

  expect(onPress).toHaveBeenCalled();
});

test('it reads "Offline" when the device has a network and the server does not answer', async () => {
  const { store, server } = await renderBanner();
  server.isReachable = false;

  await act(() => store.dispatch(syncChanges()));

  expect(screen.getByRole('button', { name: 'Offline' })).toBeVisible();
});

test('it disappears once the changes are sent', async () => {
  const { save, reconnect } = await renderBanner({ isOffline: true });
  await save([buildPaymentMutation(order, '10.00')]);

  await reconnect();

  expect(screen.queryByRole('button')).toBeNull();
});

test('an online save shows it only after three seconds without an answer', async () => {
  const { server, save } = await renderBanner();
  server.delaySync();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await save([buildPaymentMutation(order, '10.00')]);

  await act(async () => jest.advanceTimersByTime(2_999));
  expect(screen.queryByRole('button')).toBeNull();

  await act(async () => jest.advanceTimersByTime(1));
  expect(screen.getByRole('button', { name: '1 change waiting' })).toBeVisible();
});

test('it shows the progress of a long queue', async () => {
  const { server, device, save } = await renderBanner({ isOffline: true });
  await save(Array.from({ length: 150 }, () => buildNoteMutation(order, 'Ring twice')));
  server.on('POST /sync', ({ body }) =>
    server.mutations.length > 0
      ? new Promise(() => undefined)
      : { results: body.mutations.map((mutation) => server.processMutation(mutation)) },
  );

  await act(async () => device.setConnected(true));

  expect(await screen.findByRole('button', { name: 'Sending changes · 100 of 150' })).toBeVisible();
});

test('a driver whose move met a cancellation is told', async () => {
  const { server, save, reconnect } = await renderBanner({ isOffline: true, role: 'field' });
  await save([buildMoveMutation(order, 'pickup', 'washing')]);
  server.refuseMutations('order.change_stage', 'order_cancelled');

  await reconnect();

  expect(await screen.findByText(/^A change was not accepted/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 change needs attention' })).toBeVisible();
});
