import type { OrderModule, OrderStage, Schemas } from '../../domain/records';
import type { HttpClient } from '../httpClient';

export interface OrderPageQuery {
  query?: string;
  customerId?: string;
  module?: OrderModule;
  stage?: OrderStage;
  cursor?: string | null;
  limit?: number;
}

export function fetchOrderPage(
  httpClient: HttpClient,
  params: OrderPageQuery,
): Promise<Schemas['OrderPage']> {
  return httpClient.request({ url: '/orders', params });
}

export function fetchOrder(httpClient: HttpClient, orderId: string): Promise<Schemas['Order']> {
  return httpClient.request({ url: `/orders/${encodeURIComponent(orderId)}` });
}
