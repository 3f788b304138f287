import { signIn, signOut } from '../../src/store/session/sessionThunks';
import { saveMutations, synchronize } from '../../src/store/sync/syncThunks';
import { HttpError } from '../support/FakeServer';
import { buildCustomer, buildOrder, buildPaymentMutation, buildUser, USER_ID } from '../support/records';
import { startTestStore, waitForState } from '../support/testStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const CREDENTIALS = { email: 'selin@example.com', password: 'correct horse' };

async function startWithOfflinePayment() {
  const order = buildOrder();
  const app = await startTestStore({ records: { customers: [buildCustomer()], orders: [order] } });
  app.device.setConnected(false);
  await app.store.dispatch(saveMutations([buildPaymentMutation(order, '100.00')]));
  return app;
}

test('the app starts signed in without a network', async () => {
  const { store } = await (await startWithOfflinePayment()).restartApp();

  expect(store.getState().session).toMatchObject({
    status: 'signedIn',
    business: { name: 'Moda Halı Yıkama' },
  });
});

test('a waiting change survives a restart', async () => {
  const { store } = await (await startWithOfflinePayment()).restartApp();

  expect(store.getState().sync.waitingCount).toBe(1);
});

test('a waiting change is sent on reconnect', async () => {
  const { store, device, server } = await startWithOfflinePayment();

  device.setConnected(true);
  await waitForState(store, ({ sync }) => sync.waitingCount === 0);

  expect(server.mutations).toHaveLength(1);
});

test('a waiting change is sent on return to the foreground', async () => {
  const { store, device, server } = await startWithOfflinePayment();
  device.setConnected(true);
  server.isReachable = false;
  await waitForState(store, ({ sync }) => sync.lastError !== null);

  server.isReachable = true;
  device.returnToForeground();

  expect(store.getState().sync.isSyncing).toBe(true);
});

test('signing out removes the cached records', async () => {
  const { store, device } = await startWithOfflinePayment();

  await store.dispatch(signOut());

  const connection = await device.sqliteFiles.open(`kirkit-${USER_ID}.db`);
  expect(await connection.getAllAsync('SELECT id FROM records', [])).toEqual([]);
});

test('signing out with nothing waiting deletes the database file', async () => {
  const { store, device } = await startTestStore();

  await store.dispatch(signOut());

  const connection = await device.sqliteFiles.open(`kirkit-${USER_ID}.db`);
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
});

test('a waiting change is sent after its user signs in again', async () => {
  const { store, device, server } = await startWithOfflinePayment();
  await store.dispatch(signOut());
  device.setConnected(true);

  await store.dispatch(signIn(CREDENTIALS));
  await store.dispatch(synchronize());

  expect(server.mutations).toHaveLength(1);
});

test("another user does not send the first user's waiting change", async () => {
  const { store, device, server } = await startWithOfflinePayment();
  await store.dispatch(signOut());
  device.setConnected(true);
  server.user = buildUser({ id: 'other-user' });

  await store.dispatch(signIn(CREDENTIALS));
  await store.dispatch(synchronize());

  expect(server.mutations).toEqual([]);
});

test('a refused refresh token ends the session', async () => {
  const { store, server } = await startTestStore();
  for (const route of ['GET /sync/changes', 'POST /auth/refresh']) {
    server.on(route, () => Promise.reject(new HttpError(401, 'not_authenticated')));
  }

  await store.dispatch(synchronize());
  await waitForState(store, ({ session }) => session.status === 'signedOut');

  expect(store.getState().session.hasExpired).toBe(true);
});

test('a role change on the server reaches the session', async () => {
  const { store, server } = await startTestStore();

  server.setRecords({ users: [buildUser({ role: 'field' })] });
  await waitForState(store, ({ sync }) => !sync.isSyncing);

  expect(store.getState().session.user.role).toBe('field');
});
