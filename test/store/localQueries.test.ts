import { localApi } from '../../src/store/baseApi';
import '../../src/store/orders/orderEndpoints';
import { saveMutations, waitForLocalQueries } from '../../src/store/sync/syncThunks';
import { buildOrder } from '../support/records';
import { startTestStore } from '../support/testStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

test('a subscribed query shows a saved change after waitForLocalQueries', async () => {
  const order = buildOrder();
  const { store } = await startTestStore({ records: { orders: [order] } });
  const { getOrder } = localApi.endpoints;
  await store.dispatch(getOrder.initiate(order.id));
  await store.dispatch(
    saveMutations([{ type: 'order.update', payload: { id: order.id, notes: 'Ring twice' } }]),
  );

  await store.dispatch(waitForLocalQueries());

  expect(getOrder.select(order.id)(store.getState()).data.order.notes).toBe('Ring twice');
});
