import { COLLECTIONS } from '../../src/domain/records';
import { HttpError } from '../support/FakeServer';
import { buildOrder, buildPaymentMutation } from '../support/records';
import { buildNoteMutation, failMutations, startTestSession } from '../support/testSession';

/** Answers each pull with the next page, and fails once they have run out. */
function servePages(server, pages) {
  const emptyPage = {
    ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, []])),
    business: server.business,
    removedOrderIds: [],
    removedCustomerIds: [],
    isReset: false,
    hasMore: false,
  };
  server.requests.length = 0;
  server.on('GET /sync/changes', () => {
    if (pages.length === 0) throw new HttpError(409, 'service_unavailable');
    return {
      ...emptyPage,
      cursor: `page-${server.getRequests('GET /sync/changes').length}`,
      ...pages.shift(),
    };
  });
}

test("a waiting change stays on top of another device's edit", async () => {
  const { session, server, order, syncChanges, getOrder } = await startTestSession();
  failMutations(server, () => true);
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);
  server.setRecords({ orders: [{ ...order, notes: 'Ring twice' }] });

  await syncChanges();

  expect(await getOrder(order)).toMatchObject({ notes: 'Ring twice', balance: '200.00' });
});

test('an acknowledged change stays visible until a pull completes', async () => {
  const { session, server, order, syncChanges, getOrder, listStatuses } = await startTestSession();
  servePages(server, [{ hasMore: true }]);
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);

  await syncChanges();

  expect(await listStatuses()).toEqual(['acknowledged']);
  expect(await getOrder(order)).toMatchObject({ balance: '200.00' });
});

test("an acknowledged edit gives way to the server's result", async () => {
  const { session, server, order, syncChanges, getOrder, listStatuses } = await startTestSession();
  servePages(server, [{ orders: [{ ...order, notes: 'edited at 10:05', version: 99 }] }]);
  await session.saveMutations([buildNoteMutation(order, 'edited at 10:00')]);

  await syncChanges();

  expect(await listStatuses()).toEqual([]);
  expect(await getOrder(order)).toMatchObject({ notes: 'edited at 10:05' });
});

test('an interrupted pull resumes after its last stored page', async () => {
  const { server, syncChanges } = await startTestSession();
  servePages(server, [{ hasMore: true }]);

  await syncChanges(2);

  expect(server.getRequests('GET /sync/changes').at(-1).params.cursor).toBe('page-1');
});

test('the first page of a full pull is readable before the last one', async () => {
  const { server, syncChanges, getOrder, onLocalChange } = await startTestSession();
  const newOrder = buildOrder({ number: 7 });
  servePages(server, [{ isReset: true, hasMore: true, orders: [newOrder] }]);

  await syncChanges();

  expect(await getOrder(newOrder)).toMatchObject({ number: 7 });
  expect(onLocalChange).toHaveBeenLastCalledWith(expect.objectContaining({ hasCaughtUp: false }));
});

test('a full pull drops the old records and keeps the queue', async () => {
  const { session, server, order, otherOrder, syncChanges, getOrder } = await startTestSession();
  failMutations(server, () => true);
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);
  servePages(server, [{ isReset: true, orders: [order] }]);

  await syncChanges();

  expect(await getOrder(otherOrder)).toBeNull();
  expect(await getOrder(order)).toMatchObject({ balance: '200.00', syncState: 'pending' });
});

test('an order that was reassigned is removed, and its waiting payment is kept', async () => {
  const { session, server, order, syncChanges, getOrder, listStatuses } = await startTestSession();
  failMutations(server, () => true);
  await session.saveMutations([buildPaymentMutation(order, '100.00')]);
  servePages(server, [{ removedOrderIds: [order.id] }]);

  await syncChanges();

  expect(await getOrder(order)).toBeNull();
  expect(await listStatuses()).toEqual(['queued']);
});

test('an older version never overwrites a newer one', async () => {
  const { session, order, getOrder } = await startTestSession();

  await session.storeRecords({ orders: [{ ...order, stage: 'washing', version: 20 }] });
  await session.storeRecords({ orders: [{ ...order, stage: 'pickup', version: 19 }] });

  expect(await getOrder(order)).toMatchObject({ stage: 'washing' });
});

test('a pull without changes refreshes no screen', async () => {
  const { syncChanges, onLocalChange } = await startTestSession();
  onLocalChange.mockClear();

  await syncChanges();

  expect(onLocalChange).not.toHaveBeenCalled();
});
