import type { Business, Schemas } from '../../domain/records';
import type { HttpClient } from '../httpClient';

export type BusinessUpdate = Schemas['BusinessUpdate'];

export function fetchBusiness(httpClient: HttpClient): Promise<Business> {
  return httpClient.request({ url: '/business' });
}

export function patchBusiness(httpClient: HttpClient, data: BusinessUpdate): Promise<Business> {
  return httpClient.request({ method: 'PATCH', url: '/business', data });
}
