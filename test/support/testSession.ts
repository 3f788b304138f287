import { randomUUID } from 'node:crypto';

import type { Mutation } from '../../src/domain/mutations/applyMutation';
import type { Order, OrderStage } from '../../src/domain/records';
import { listAllEntries } from '../../src/storage/mutationQueue';
import { getRecord } from '../../src/storage/recordQueries';
import { UserSession } from '../../src/sync/UserSession';
import { FakeServer } from './FakeServer';
import { createLocalDatabase } from './localDatabase';
import { ADDRESS_ID, buildCustomer, buildMutation, buildOrder, CUSTOMER_ID, TODAY } from './records';

const sessions: UserSession[] = [];

afterEach(() => Promise.all(sessions.splice(0).map((session) => session.stop())));

export function buildMoveMutation({ id }: Pick<Order, 'id'>, from: OrderStage, to: OrderStage): Mutation {
  return buildMutation({ type: 'order.change_stage', payload: { orderId: id, from, to } });
}

export function buildNoteMutation({ id }: Pick<Order, 'id'>, notes: string): Mutation {
  return buildMutation({ type: 'order.update', payload: { id, notes } });
}

export function buildCustomerCreation() {
  const addresses = [{ id: randomUUID(), label: 'Home', text: 'Lalezar Sk. 8' }];
  const payload = { id: randomUUID(), name: 'İsmail Kaya', phone: '+905320000002', addresses };
  return buildMutation({ type: 'customer.create', payload });
}

/** One wool carpet of 200 x 300 cm, which totals 300.00. */
export function buildOrderCreation(customerId = CUSTOMER_ID) {
  const size = { widthCm: 200, lengthCm: 300 };
  const payload = {
    id: randomUUID(),
    customerId,
    addressId: ADDRESS_ID,
    module: 'carpet',
    pickupDate: TODAY,
    trackingToken: 'A'.repeat(22),
    items: [{ id: randomUUID(), kind: 'Wool', pricing: 'perM2', unitPrice: '50.00', ...size }],
  };
  return buildMutation({ type: 'order.create', payload });
}

/** Answers POST /sync as the server does when a mutation that matches `isFailing` raises an unexpected error. */
export function failMutations(server: FakeServer, isFailing: (mutation: Mutation) => boolean) {
  server.on('POST /sync', ({ body: { mutations } }) => {
    const failingIndex = mutations.findIndex(isFailing);
    const answeredMutations = failingIndex < 0 ? mutations : mutations.slice(0, failingIndex);
    return { results: answeredMutations.map((mutation) => server.processMutation(mutation)) };
  });
}

/** A UserSession that has pulled two orders of 300.00. It syncs only during `syncChanges`. */
export async function startTestSession() {
  const [order, otherOrder] = [buildOrder(), buildOrder({ number: 1043 })];
  const server = new FakeServer({ records: { customers: [buildCustomer()], orders: [order, otherOrder] } });
  const listener = { onLocalChange: jest.fn(), onSyncStarted: jest.fn(), onSyncFinished: jest.fn() };
  const session = new UserSession({
    ...listener,
    server: { url: 'https://kirkit.test', adapter: server.adapter, retryDelayFactorMs: 0 },
    tokens: server.issueTokens(),
    database: await createLocalDatabase(),
    openSocket: server.openSocket,
    getTime: () => new Date(),
    createId: randomUUID,
    saveTokens: async () => undefined,
    onExpired: jest.fn(),
  });
  sessions.push(session);

  async function syncChanges(runCount = 1) {
    for (let index = 0; index < runCount; index++) {
      session.resume();
      const run = session.syncChanges();
      session.pause();
      await run;
    }
  }

  await syncChanges();
  return {
    ...listener,
    session,
    server,
    order,
    otherOrder,
    syncChanges,
    getOrder: ({ id }) => session.database.read((connection) => getRecord(connection, 'orders', id)),
    listStatuses: async () => (await session.database.read(listAllEntries)).map(({ status }) => status),
  };
}
