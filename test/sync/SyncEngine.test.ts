import { AxiosError } from 'axios';

import { buildPaymentMutation } from '../support/records';
import { startTestSession } from '../support/testSession';

afterEach(() => jest.useRealTimers());

test('requests that arrive during a run share one further run', async () => {
  const { session, server, order } = await startTestSession();
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);
  const releaseSync = server.delaySync();
  session.resume();
  await new Promise(setImmediate);
  server.requests.length = 0;

  const runs = Array.from({ length: 10 }, () => session.syncChanges());
  releaseSync();
  await Promise.all(runs);

  expect(server.getRequests('GET /sync/changes')).toHaveLength(2);
});

test('an unreachable server is reported even while another run waits', async () => {
  const { session, server, onSyncFinished } = await startTestSession();
  onSyncFinished.mockClear();
  server.on('GET /sync/changes', () => {
    void session.syncChanges();
    throw new AxiosError('Network Error', 'ERR_NETWORK');
  });

  session.resume();
  await session.syncChanges();
  session.pause();

  expect(onSyncFinished).toHaveBeenCalledWith(expect.objectContaining({ code: 'network_unreachable' }));
});

test('a failed sync is repeated by itself', async () => {
  const { session, server, order } = await startTestSession();
  jest.useFakeTimers();
  server.isReachable = false;
  session.resume();
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);
  await jest.advanceTimersByTimeAsync(10_000);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(server.mutations).toHaveLength(1);
});

test('a stopped session sends nothing more', async () => {
  const { session, server, order } = await startTestSession();
  jest.useFakeTimers();
  server.isReachable = false;
  session.resume();
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);
  await jest.advanceTimersByTimeAsync(1_000);

  await session.stop();
  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(120_000);

  expect(server.mutations).toEqual([]);
});
