import type { Customer } from '../../domain/records';
import type { HttpClient } from '../httpClient';

export function fetchCustomer(httpClient: HttpClient, customerId: string): Promise<Customer> {
  return httpClient.request({ url: `/customers/${encodeURIComponent(customerId)}` });
}
