import { listAllEntries } from '../../src/storage/mutationQueue';
import { listPrintJobs, queuePrintJob } from '../../src/storage/printJobs';
import { listRecords } from '../../src/storage/recordQueries';
import { signIn, signOut } from '../../src/store/session/sessionThunks';
import { saveMutations, syncChanges } from '../../src/store/sync/syncThunks';
import { HttpError, type FakeServer } from '../support/FakeServer';
import { buildCustomer, buildOrder, buildPaymentMutation, buildUser, USER_ID } from '../support/records';
import { startTestStore, waitForState } from '../support/testStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const CREDENTIALS = { email: 'selin@example.com', password: 'correct horse' };
const DATABASE_NAME = `kirkit-${USER_ID}.db`;

function refuseToken() {
  throw new HttpError(401, 'not_authenticated');
}

function revokeTokens(server: FakeServer) {
  for (const route of ['POST /sync', 'GET /sync/changes', 'POST /auth/refresh'])
    server.on(route, refuseToken);
}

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

  const connection = await device.sqliteFiles.open(DATABASE_NAME);
  expect(await connection.getAllAsync('SELECT id FROM records', [])).toEqual([]);
});

test('signing out with nothing waiting deletes the database file', async () => {
  const { store, device } = await startTestStore();

  await store.dispatch(signOut());

  const connection = await device.sqliteFiles.open(DATABASE_NAME);
  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
});

test('a waiting change is sent after its user signs in again', async () => {
  const { store, device, server } = await startWithOfflinePayment();
  await store.dispatch(signOut());
  device.setConnected(true);

  await store.dispatch(signIn(CREDENTIALS));
  await store.dispatch(syncChanges());

  expect(server.mutations).toHaveLength(1);
});

test("another user does not send the first user's waiting change", async () => {
  const { store, device, server } = await startWithOfflinePayment();
  await store.dispatch(signOut());
  device.setConnected(true);
  server.user = buildUser({ id: 'other-user' });

  await store.dispatch(signIn(CREDENTIALS));
  await store.dispatch(syncChanges());

  expect(server.mutations).toEqual([]);
});

test('a refused refresh token ends the session', async () => {
  const { store, server } = await startTestStore();
  revokeTokens(server);

  await store.dispatch(syncChanges());
  await waitForState(store, ({ session }) => session.status === 'signedOut');

  expect(store.getState().session.hasExpired).toBe(true);
});

test('a role change on the server reaches the session', async () => {
  const { store, server } = await startTestStore();

  server.setRecords({ users: [buildUser({ role: 'field' })] });
  await waitForState(store, ({ sync }) => !sync.isSyncing);

  expect(store.getState().session.user.role).toBe('field');
});

test('signing out keeps a waiting print job', async () => {
  const { store, device } = await startTestStore();
  const connection = await device.sqliteFiles.open(DATABASE_NAME);
  await queuePrintJob(connection, { kind: 'testPage' });

  await store.dispatch(signOut());

  expect(await listPrintJobs(await device.sqliteFiles.open(DATABASE_NAME))).toHaveLength(1);
});

describe('after a deactivation', () => {
  async function reconnectDeactivated(handleUnsentPayments: () => unknown) {
    const app = await startWithOfflinePayment();
    revokeTokens(app.server);
    app.server.on('POST /sync/unsent-payments', handleUnsentPayments);
    app.device.setConnected(true);
    return app;
  }

  test('a waiting payment is forwarded before the session ends', async () => {
    const { store, server } = await reconnectDeactivated(() => null);

    await waitForState(store, ({ session }) => session.status === 'signedOut');

    expect(server.getRequests('POST /sync/unsent-payments')[0].body.mutations).toMatchObject([
      { payload: { amount: '100.00' } },
    ]);
    expect(store.getState().session.hasForwardedPayments).toBe(true);
  });

  test('the session outlasts a server outage, and the next sync forwards the payment', async () => {
    const attemptsPerRequest = 4;
    let attemptCount = 0;
    const { store } = await reconnectDeactivated(() => {
      if (++attemptCount <= attemptsPerRequest) throw new HttpError(503, 'service_unavailable');
    });

    await waitForState(store, ({ session }) => session.status === 'signedOut');

    expect(store.getState().session.hasForwardedPayments).toBe(true);
  });

  test('a refusal of the payments ends the session and keeps the queue', async () => {
    const { store, device } = await reconnectDeactivated(refuseToken);

    await waitForState(store, ({ session }) => session.status === 'signedOut');

    expect(store.getState().session).toMatchObject({ hasExpired: true, hasForwardedPayments: false });
    expect(await listAllEntries(await device.sqliteFiles.open(DATABASE_NAME))).toHaveLength(1);
  });
});

test('a start deletes a settled order that is older than 30 days', async () => {
  const longAgo = '2020-01-01T09:00:00Z';
  const order = buildOrder({ stage: 'delivered', items: [], createdAt: longAgo, updatedAt: longAgo });
  const app = await startTestStore({ records: { orders: [order] } });

  await app.restartApp();

  expect(await listRecords(await app.device.sqliteFiles.open(DATABASE_NAME), 'orders')).toEqual([]);
});
