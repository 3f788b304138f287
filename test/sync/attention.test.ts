import { randomUUID } from 'node:crypto';

import { getAttentionActions, listAttentionItems } from '../../src/sync/attention';
import { buildMutation, buildPaymentMutation } from '../support/records';
import {
  buildCustomerCreation,
  buildMoveMutation,
  buildNoteMutation,
  buildOrderCreation,
  failMutations,
  startTestSession,
} from '../support/testSession';

/** Sends the mutations once to a server that rejects all of them with `code`, and accepts them afterwards. */
async function startWithRejections(code: string, buildMutations) {
  const app = await startTestSession();
  const mutations = buildMutations(app.order);
  app.server.on('POST /sync', ({ body }) => ({
    results: body.mutations.map((mutation) =>
      mutations.some(({ id }) => id === mutation.id)
        ? { id: mutation.id, status: 'rejected', error: { code, message: code } }
        : app.server.processMutation(mutation),
    ),
  }));
  await app.session.saveMutations(mutations);
  await app.syncChanges();
  return { ...app, mutations };
}

async function startWithFailures(buildMutations) {
  const app = await startTestSession();
  const mutations = buildMutations(app.order);
  failMutations(app.server, () => true);
  await app.session.saveMutations(mutations);
  await app.syncChanges(5);
  failMutations(app.server, () => false);
  return { ...app, mutations };
}

async function listActions(session) {
  return (await session.database.read(listAttentionItems)).map(getAttentionActions);
}

function buildWorkedOrder() {
  const creation = buildOrderCreation();
  const orderId = creation.payload.id;
  const item = {
    id: randomUUID(),
    orderId,
    kind: 'Quilt',
    pricing: 'perPiece',
    unitPrice: '80.00',
    pieces: 1,
  };
  return [
    creation,
    buildMutation({ type: 'item.create', payload: item }),
    buildPaymentMutation(creation.payload, '100.00'),
    buildMoveMutation(creation.payload, 'pickup', 'washing'),
  ];
}

function buildCustomerWithOrder() {
  const creation = buildCustomerCreation();
  return [creation, buildOrderCreation(creation.payload.id)];
}

test.each([
  ['an edit', 'read_only', (order) => [buildNoteMutation(order, 'Ring twice')], [['retry', 'discard']]],
  [
    'a stage conflict',
    'stage_conflict',
    (order) => [buildMoveMutation(order, 'pickup', 'washing')],
    [['acknowledge']],
  ],
  [
    'a payment',
    'amount_exceeds_balance',
    (order) => [buildPaymentMutation(order, '1.00')],
    [['acknowledge']],
  ],
  ['an order and its payment', 'read_only', buildWorkedOrder, [['retry', 'discard'], []]],
  ['a customer with an order', 'invalid_data', buildCustomerWithOrder, [['retry']]],
])('the actions for the rejection of %s', async (_name, code, buildMutations, expectedActions) => {
  const { session } = await startWithRejections(code, buildMutations);

  expect(await listActions(session)).toEqual(expectedActions);
});

test.each(['retry', 'discard'])("an order's %s lets its rejected payment be acknowledged", async (action) => {
  const { session, mutations, syncChanges } = await startWithRejections('read_only', buildWorkedOrder);

  await session.resolveAttentionItem(mutations[0].id, action);
  await syncChanges();

  expect(await listActions(session)).toEqual([['acknowledge']]);
});

test('a retried rejection is applied, under a new ID', async () => {
  const { session, order, mutations, syncChanges, getOrder } = await startWithRejections(
    'read_only',
    (target) => [buildNoteMutation(target, 'Ring twice')],
  );

  await session.resolveAttentionItem(mutations[0].id, 'retry');
  await syncChanges();

  expect(await getOrder(order)).toMatchObject({ notes: 'Ring twice', syncState: 'synced' });
});

test.each(['retry', 'discard'])('a rejected payment ignores %s', async (action) => {
  const { session, mutations, listStatuses } = await startWithRejections('order_cancelled', (order) => [
    buildPaymentMutation(order, '100.00'),
  ]);

  await session.resolveAttentionItem(mutations[0].id, action);

  expect(await listStatuses()).toEqual(['rejected']);
});

describe('an order whose creation was rejected', () => {
  test('stays visible with its later changes', async () => {
    const { mutations, getOrder } = await startWithRejections('read_only', buildWorkedOrder);

    expect(await getOrder(mutations[0].payload)).toMatchObject({
      stage: 'washing',
      total: '380.00',
      syncState: 'failed',
    });
  });

  test('is retried with its items and stage, but not with the payment that accounting has', async () => {
    const { session, mutations, syncChanges, getOrder } = await startWithRejections(
      'read_only',
      buildWorkedOrder,
    );

    await session.resolveAttentionItem(mutations[0].id, 'retry');
    await syncChanges();

    expect(await getOrder(mutations[0].payload)).toMatchObject({
      number: 1101,
      stage: 'washing',
      total: '380.00',
      paid: '0.00',
    });
  });

  test('is discarded with its later changes, but not with its payment', async () => {
    const { session, mutations, getOrder } = await startWithRejections('read_only', buildWorkedOrder);

    await session.resolveAttentionItem(mutations[0].id, 'discard');

    expect(await getOrder(mutations[0].payload)).toBeNull();
    expect(await listActions(session)).toEqual([['acknowledge']]);
  });
});

test('editing a rejected customer sends the corrected creation, and then its order', async () => {
  const { session, server, mutations, syncChanges } = await startWithRejections(
    'invalid_data',
    buildCustomerWithOrder,
  );
  const payload = { id: mutations[0].payload.id, phone: '+905320000003' };

  await session.saveMutations([buildMutation({ type: 'customer.update', payload })]);
  await syncChanges();

  expect(server.mutations).toMatchObject([
    { type: 'customer.create', payload: { name: 'İsmail Kaya', phone: '+905320000003' } },
    { type: 'order.create', payload: { items: [{ kind: 'Wool', widthCm: 200 }] } },
  ]);
});

describe('a change that the server could not process', () => {
  test('is retried under its own ID, with the changes behind it', async () => {
    const { session, server, mutations, syncChanges } = await startWithFailures(buildWorkedOrder);

    await session.resolveAttentionItem(mutations[0].id, 'retry');
    await syncChanges();

    expect(server.mutations).toEqual(mutations);
  });

  test('cannot be discarded when it is a payment', async () => {
    const { session } = await startWithFailures((order) => [buildPaymentMutation(order, '100.00')]);

    expect(await listActions(session)).toEqual([['retry']]);
  });

  test('releases the payment behind it when it is discarded', async () => {
    const { session, server, mutations, syncChanges } = await startWithFailures(buildWorkedOrder);

    await session.resolveAttentionItem(mutations[0].id, 'discard');
    await syncChanges();

    expect(server.mutations).toEqual([mutations[2]]);
  });
});
