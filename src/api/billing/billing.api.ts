import type { Schemas } from '../../domain/records';
import type { HttpClient } from '../httpClient';

export type Billing = Schemas['Billing'];
export type BankAccount = Schemas['BankAccount'];
export type Package = Schemas['Package'];
export type Purchase = Schemas['Purchase'];

export function fetchBilling(httpClient: HttpClient): Promise<Billing> {
  return httpClient.request({ method: 'GET', url: '/billing' });
}

export function postPurchase(httpClient: HttpClient, data: Schemas['PurchaseCreate']): Promise<Purchase> {
  return httpClient.request({ method: 'POST', url: '/purchases', data });
}

export function postPurchaseCancellation(httpClient: HttpClient, purchaseId: string): Promise<Purchase> {
  return httpClient.request({ method: 'POST', url: `/purchases/${purchaseId}/cancel` });
}
