import { fetchCustomer } from '../../api/customers/customers.api';
import { fetchOrder, fetchOrderPage, type OrderPageQuery } from '../../api/orders/orders.api';
import {
  countOrders,
  getOrder,
  listCustomerOrders,
  listOrders,
  type OrderEntry,
  type OrderFilter,
} from '../../storage/orderQueries';
import { createEndpoint, createLocalQuery, localApi, remoteApi } from '../baseApi';
import { requireSession, type StoreServices } from '../services';
import type { AppThunk } from '../storeTypes';

export const { useListOrdersQuery, useCountOrdersQuery, useGetOrderQuery, useListCustomerOrdersQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      listOrders: build.query(createLocalQuery(listOrders)),
      countOrders: build.query(createLocalQuery(countOrders)),
      getOrder: build.query(createLocalQuery(getOrder)),
      listCustomerOrders: build.query(createLocalQuery(listCustomerOrders)),
    }),
  });

/** Bypasses the query cache, for an action that cannot wait for the rendered list. */
export function readOrders(filter: OrderFilter): AppThunk<Promise<OrderEntry[]>> {
  return (_dispatch, _getState, services) =>
    requireSession(services).database.read((connection) => listOrders(connection, filter));
}

async function downloadOrderPage(
  services: StoreServices,
  query: OrderPageQuery,
): Promise<{ nextCursor: string | null }> {
  const session = requireSession(services);
  const { items, customers, nextCursor } = await fetchOrderPage(session.httpClient, query);
  await session.storeRecords({ orders: items, customers });
  return { nextCursor };
}

async function downloadOrder(services: StoreServices, orderId: string): Promise<void> {
  const session = requireSession(services);
  const order = await fetchOrder(session.httpClient, orderId);
  const customer = await fetchCustomer(session.httpClient, order.customerId);
  await session.storeRecords({ orders: [order], customers: [customer] });
}

/** These bring orders from outside the working set into SQLite, where the local queries then find them. */
export const { useDownloadOrderPageQuery, useDownloadOrderQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    downloadOrderPage: build.query(createEndpoint(downloadOrderPage)),
    downloadOrder: build.query(createEndpoint(downloadOrder)),
  }),
});
