import assert from 'node:assert/strict';

import type { HttpClient } from '../../src/api/httpClient';
import { sumMoney } from '../../src/domain/money';
import type { MutationType } from '../../src/domain/mutations/applyMutation';
import { hasPermission } from '../../src/domain/permissions';
import type { Customer, Order } from '../../src/domain/records';
import { listAllEntries } from '../../src/storage/mutationQueue';
import { listRecords } from '../../src/storage/recordQueries';
import type { History } from './History';
import type { SimulatedDevice } from './SimulatedDevice';

export interface ServerState {
  orders: Order[];
  customers: Customer[];
}

async function fetchAllPages<Item>(httpClient: HttpClient, url: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page = await httpClient.request<{ items: Item[]; nextCursor: string | null }>({
      url,
      params: { cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Reads the list endpoints, which share no cursor with the pull. */
export async function fetchServerState(httpClient: HttpClient): Promise<ServerState> {
  return {
    orders: await fetchAllPages(httpClient, '/orders'),
    customers: await fetchAllPages(httpClient, '/customers'),
  };
}

function getSortedIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id).sort();
}

function listAppliedPayloadIds(history: History, type: MutationType, getEntities = (payload) => [payload]) {
  const actions = history.actions.filter(
    (action) => action.mutation.type === type && history.isApplied(action),
  );
  return getSortedIds(actions.flatMap(({ mutation }) => getEntities(mutation.payload)));
}

export function checkEveryActionIsAppliedOrShownRejected(history: History): void {
  for (const { mutation } of history.actions) {
    const expectedStatus = history.shownRejectionIds.has(mutation.id) ? 'rejected' : 'applied';
    const statuses = [...(history.serverStatuses.get(mutation.id) ?? [])];
    assert.deepEqual(statuses, [expectedStatus], `${JSON.stringify(mutation)} has statuses=[${statuses}]`);
  }
  assert.equal(history.serverStatuses.size, history.actions.length, 'the server got an unsaved mutation');
}

export function checkEveryEntityExistsOnce(history: History, { orders, customers }: ServerState): void {
  const removedItemIds = new Set(listAppliedPayloadIds(history, 'item.remove'));
  const itemIds = [
    ...listAppliedPayloadIds(history, 'order.create', (payload) => payload.items),
    ...listAppliedPayloadIds(history, 'item.create'),
  ];
  const addressIds = [
    ...listAppliedPayloadIds(history, 'customer.create', (payload) => payload.addresses),
    ...listAppliedPayloadIds(history, 'address.create'),
  ];
  // The server adds an item that is not on the price list to an empty order that is cancelled after its pickup.
  const listedItems = orders.flatMap(({ items }) => items).filter(({ priceItemId }) => priceItemId);
  const comparisons = [
    [customers, listAppliedPayloadIds(history, 'customer.create')],
    [customers.flatMap(({ addresses }) => addresses), addressIds.sort()],
    [orders, listAppliedPayloadIds(history, 'order.create')],
    [listedItems, itemIds.filter((id) => !removedItemIds.has(id)).sort()],
    [orders.flatMap(({ payments }) => payments), listAppliedPayloadIds(history, 'payment.create')],
    [orders.flatMap(({ discounts }) => discounts), listAppliedPayloadIds(history, 'discount.create')],
  ] as const;
  for (const [entities, expectedIds] of comparisons) assert.deepEqual(getSortedIds(entities), expectedIds);
}

export function checkOrdersAreConsistent({ orders, customers }: ServerState): void {
  assert.deepEqual(
    orders.map(({ number }) => number).sort((left, right) => left - right),
    orders.map((_order, index) => index + 1),
  );
  for (const { id, stage, stageEvents, payments, paid } of orders) {
    const departedStages = [...stageEvents.map(({ from }) => from), stage];
    assert.deepEqual(
      departedStages,
      ['pickup', ...stageEvents.map(({ to }) => to)],
      `stages of order id=${id}`,
    );
    assert.equal(paid, sumMoney(payments.map(({ amount }) => amount)), `paid of order id=${id}`);
  }
  for (const { id, balance } of customers) {
    const billedOrders = orders.filter((order) => order.customerId === id && order.stage !== 'cancelled');
    assert.equal(
      balance,
      sumMoney(billedOrders.map((order) => order.balance)),
      `balance of customer id=${id}`,
    );
  }
}

/** The note that stays is the last one by true time, to within the duration of a request. */
export function checkLastNoteWins(history: History, { orders, customers }: ServerState): void {
  const noteEdits = history.actions
    .filter((action) => action.mutation.type.endsWith('.update') && history.isApplied(action))
    .map(({ mutation, savedAtMs }) => ({
      ...(mutation.payload as { id: string; notes?: string }),
      savedAtMs,
    }))
    .filter(({ notes }) => notes);
  for (const { id, notes } of [...orders, ...customers]) {
    const edits = noteEdits.filter((edit) => edit.id === id);
    if (edits.length === 0) continue;
    const lastEditMs = Math.max(...edits.map(({ savedAtMs }) => savedAtMs));
    const lagMs = lastEditMs - edits.find((edit) => edit.notes === notes)?.savedAtMs;
    assert.ok(lagMs <= history.maxRequestDurationMs, `record id=${id} kept a note with lagMs=${lagMs}`);
  }
}

export async function checkDeviceEqualsServer(device: SimulatedDevice, server: ServerState): Promise<void> {
  const { user } = device.session;
  const seesEverything = hasPermission(user.role, 'seeAllOrders');
  const orders = await listRecords(device.file, 'orders');
  const customers = await listRecords(device.file, 'customers');
  const expectedOrders = server.orders.filter(({ driverId }) => seesEverything || driverId === user.id);
  const requiredCustomerIds = new Set([
    ...getSortedIds(customers),
    ...orders.map((order) => order.customerId),
  ]);
  const expectedCustomers = server.customers.filter(
    ({ id }) => seesEverything || requiredCustomerIds.has(id),
  );

  assert.deepEqual(await listAllEntries(device.file), []);
  assert.deepEqual(getSortedIds(orders), getSortedIds(expectedOrders));
  assert.deepEqual(getSortedIds(customers), getSortedIds(expectedCustomers));
  const serverRecords = new Map(
    [...expectedOrders, ...expectedCustomers].map((record) => [record.id, record]),
  );
  for (const record of [...orders, ...customers]) {
    assert.deepEqual(record, { ...serverRecords.get(record.id), syncState: 'synced' });
  }
}
