import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';
import fc from 'fast-check';

import { AppError } from '../../src/domain/errors';
import { sumMoney } from '../../src/domain/money';
import { applyMutation } from '../../src/domain/mutations/applyMutation';
import { buildMutation, buildOrder, buildPaymentMutation, buildUser } from '../support/records';
import { buildMoveMutation, buildNoteMutation, startTestSession } from '../support/testSession';

const OPTIONS = { seed: 3, numRuns: 60 };
const STAGES = ['pickup', 'washing', 'distribution', 'delivered'] as const;

const amounts = fc.integer({ min: 1, max: 20_000 }).map((kurus) => (kurus / 100).toFixed(2));
const sizes = fc.record({
  widthCm: fc.integer({ min: 10, max: 500 }),
  lengthCm: fc.integer({ min: 10, max: 500 }),
});

function buildOrderChange(type, order, fields) {
  return buildMutation({ type, payload: { id: randomUUID(), orderId: order.id, ...fields } });
}

/** Functions from an order to a mutation of it. */
const mutationBuilders = fc.oneof(
  amounts.map((amount) => (order) => buildPaymentMutation(order, amount)),
  amounts.map((amount) => (order) => buildOrderChange('discount.create', order, { amount })),
  fc.string().map((notes) => (order) => buildNoteMutation(order, notes)),
  fc.nat(2).map((index) => (order) => buildMoveMutation(order, STAGES[index], STAGES[index + 1])),
  sizes.map((size) => (order) => buildOrderChange('item.update', order, { id: order.items[0].id, ...size })),
  sizes.map(
    (size) => (order) =>
      buildOrderChange('item.create', order, { kind: 'Wool', pricing: 'perM2', unitPrice: '85.00', ...size }),
  ),
  fc.constant((order) => buildOrderChange('item.remove', order, { id: order.items[0].id })),
);

function applyMutations(order, mutations) {
  return mutations.reduce((record, mutation) => applyMutation(record, mutation, buildUser()), order);
}

const histories = fc.array(mutationBuilders, { maxLength: 12 }).map((builders) => {
  const order = buildOrder();
  return { order, mutations: builders.map((build) => build(order)) };
});

test('applying a mutation twice equals applying it once', () => {
  fc.assert(
    fc.property(histories, ({ order, mutations }) => {
      const duplicatedMutations = mutations.flatMap((mutation) => [mutation, mutation]);
      expect(applyMutations(order, duplicatedMutations)).toEqual(applyMutations(order, mutations));
    }),
    OPTIONS,
  );
});

test('applying mutations leaves the server copy unchanged', () => {
  fc.assert(
    fc.property(histories, ({ order, mutations }) => {
      const originalJson = JSON.stringify(order);
      applyMutations(order, mutations);
      expect(JSON.stringify(order)).toBe(originalJson);
    }),
    OPTIONS,
  );
});

test('a payment counts once on a server copy that already includes part of the queue', () => {
  fc.assert(
    fc.property(histories, fc.nat(12), ({ order, mutations }, appliedCount) => {
      const serverCopy = applyMutations(order, mutations.slice(0, appliedCount));
      const payments = mutations.filter(({ type }) => type === 'payment.create');
      expect(applyMutations(serverCopy, mutations).paid).toBe(
        sumMoney(payments.map(({ payload }) => payload.amount)),
      );
    }),
    OPTIONS,
  );
});

/** Syncs with a server that applies only `appliedCount` mutations, and may lose its response. */
const faults = fc.record({ appliedCount: fc.nat(3), isResponseLost: fc.boolean() });

test('whatever part of a batch is answered, each saved change is applied once and in order', async () => {
  const steps = fc.array(fc.tuple(mutationBuilders, fc.option(faults, { freq: 2 })), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(steps, async (history) => {
      const { session, server, order, syncChanges, getOrder, listStatuses } = await startTestSession();
      const savedMutations = [];
      let currentFault = null;
      server.on('POST /sync', ({ body }) => {
        const mutations = body.mutations.slice(0, currentFault ? currentFault.appliedCount + 1 : undefined);
        const results = mutations.map((mutation) => server.processMutation(mutation));
        if (currentFault?.isResponseLost) throw new AxiosError('Network Error', 'ERR_NETWORK');
        return { results };
      });

      for (const [build, fault] of history) {
        const mutation = build(order);
        await session.saveMutations([mutation]).then(
          () => savedMutations.push(mutation),
          (error) => expect(error).toBeInstanceOf(AppError),
        );
        currentFault = fault;
        if (fault) await syncChanges();
        const { stage, total, paid, notes } = applyMutations(order, savedMutations);
        expect(await getOrder(order)).toMatchObject({ stage, total, paid, notes });
      }
      currentFault = null;
      await syncChanges();

      expect(server.mutations).toEqual(savedMutations);
      expect(await listStatuses()).toEqual([]);
    }),
    OPTIONS,
  );
});
