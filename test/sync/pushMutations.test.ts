import { AxiosError } from 'axios';

import { HttpError } from '../support/FakeServer';
import { buildPaymentMutation } from '../support/records';
import {
  buildCustomerCreation,
  buildMoveMutation,
  buildNoteMutation,
  buildOrderCreation,
  failMutations,
  startTestSession,
} from '../support/testSession';

test('a saved change is visible and pending before it is sent', async () => {
  const { session, order, getOrder } = await startTestSession();

  await session.saveMutations([buildPaymentMutation(order, '100.00')]);

  expect(await getOrder(order)).toMatchObject({ balance: '200.00', syncState: 'pending' });
});

test('a compound action with an invalid part stores nothing', async () => {
  const { session, order, listStatuses } = await startTestSession();
  const mutations = [buildPaymentMutation(order, '200.00'), buildPaymentMutation(order, '200.00')];

  await expect(session.saveMutations(mutations)).rejects.toMatchObject({ code: 'amount_exceeds_balance' });

  expect(await listStatuses()).toEqual([]);
});

test('saving does not wait for a delayed server', async () => {
  const { session, server, order, listStatuses } = await startTestSession();
  const releaseSync = server.delaySync();
  session.resume();

  await session.saveMutations([buildPaymentMutation(order, '100.00')]);

  expect(await listStatuses()).toEqual(['queued']);
  releaseSync();
});

test('a payment whose responses are lost is sent with one ID, and counted once', async () => {
  const { session, server, order, syncChanges, getOrder } = await startTestSession();
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);
  server.on('POST /sync', ({ body }) => {
    const results = body.mutations.map((mutation) => server.processMutation(mutation));
    if (server.getRequests('POST /sync').length < 3) throw new AxiosError('Network Error', 'ERR_NETWORK');
    return { results };
  });

  await syncChanges(3);

  expect(server.mutations).toHaveLength(1);
  expect(await getOrder(order)).toMatchObject({ paid: '100.00', balance: '200.00', syncState: 'synced' });
});

test('a change stays queued while the server answers 503, however often', async () => {
  const { session, server, order, syncChanges, listStatuses } = await startTestSession();
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);
  server.on('POST /sync', () => Promise.reject(new HttpError(503, 'service_unavailable')));

  await syncChanges(6);

  expect(await listStatuses()).toEqual(['queued']);
});

test('a rejected stage move does not hold up a payment on another order', async () => {
  const { session, server, order, otherOrder, syncChanges, getOrder, listStatuses } =
    await startTestSession();
  server.refuseMutations('order.change_stage', 'stage_conflict');
  await session.saveMutations([buildMoveMutation(order, 'pickup', 'washing')]);
  await session.saveMutations([buildPaymentMutation(otherOrder, '100.00')]);

  await syncChanges();

  expect(await listStatuses()).toEqual(['rejected']);
  expect(await getOrder(order)).toMatchObject({ stage: 'pickup', syncState: 'failed' });
  expect(await getOrder(otherOrder)).toMatchObject({ balance: '200.00', syncState: 'synced' });
});

test('a long queue is sent in order, in batches of 100, with progress', async () => {
  const { session, server, order, syncChanges, onLocalChange } = await startTestSession();
  const mutations = Array.from({ length: 250 }, (_, index) => buildNoteMutation(order, `note ${index}`));
  await session.saveMutations(mutations);
  onLocalChange.mockClear();

  await syncChanges();

  expect(server.mutations).toEqual(mutations);
  expect(onLocalChange.mock.calls.map(([{ waitingCount }]) => waitingCount)).toEqual([150, 50, 0, 0]);
});

test('a batch of large changes stays under the limit of 1 MB', async () => {
  const { session, server, syncChanges } = await startTestSession();
  const creations = Array.from({ length: 4 }, () => buildOrderCreation());
  for (const { payload } of creations) {
    payload.items = Array.from({ length: 70 }, () => ({ ...payload.items[0], note: '₺'.repeat(2000) }));
  }
  await session.saveMutations(creations);

  await syncChanges();

  const byteCounts = server
    .getRequests('POST /sync')
    .map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect(server.mutations).toHaveLength(4);
});

describe('a change that makes the server fail', () => {
  async function startWithFailingNote() {
    const app = await startTestSession();
    failMutations(app.server, ({ type }) => type === 'order.update');
    await app.session.saveMutations([
      buildNoteMutation(app.order, 'Ring twice'),
      buildPaymentMutation(app.order, '100.00'),
      buildPaymentMutation(app.otherOrder, '50.00'),
    ]);
    return app;
  }

  test('keeps the rest queued for four attempts', async () => {
    const { syncChanges, listStatuses } = await startWithFailingNote();

    await syncChanges(4);

    expect(await listStatuses()).toEqual(['queued', 'queued', 'queued']);
  });

  test("is set aside on the fifth, with its order's later changes", async () => {
    const { syncChanges, listStatuses } = await startWithFailingNote();

    await syncChanges(5);

    expect(await listStatuses()).toEqual(['failed', 'failed', 'queued']);
  });

  test("holds back its order's new changes too", async () => {
    const { session, order, syncChanges, listStatuses } = await startWithFailingNote();
    await syncChanges(6);

    await session.saveMutations([buildMoveMutation(order, 'pickup', 'washing')]);

    expect(await listStatuses()).toEqual(['failed', 'failed', 'failed']);
  });

  test("does not stop other devices' changes from arriving", async () => {
    const { server, otherOrder, syncChanges, getOrder } = await startWithFailingNote();
    server.setRecords({ orders: [{ ...otherOrder, stage: 'washing' }] });

    await syncChanges();

    expect(await getOrder(otherOrder)).toMatchObject({ stage: 'washing' });
  });

  test('holds back the orders of a new customer', async () => {
    const { session, server, syncChanges, listStatuses } = await startTestSession();
    const customerCreation = buildCustomerCreation();
    failMutations(server, ({ type }) => type === 'customer.create');
    await session.saveMutations([customerCreation, buildOrderCreation(customerCreation.payload.id)]);

    await syncChanges(5);

    expect(await listStatuses()).toEqual(['failed', 'failed']);
  });
});
