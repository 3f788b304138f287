import type { PriceItem, Schemas } from '../../domain/records';
import type { HttpClient } from '../httpClient';

export type PriceItemCreate = Schemas['PriceItemCreate'];
export type PriceItemUpdate = Schemas['PriceItemUpdate'] & { id: string };

export function postPriceItem(httpClient: HttpClient, data: PriceItemCreate): Promise<PriceItem> {
  return httpClient.request({ method: 'POST', url: '/price-items', data });
}

export function patchPriceItem(httpClient: HttpClient, { id, ...data }: PriceItemUpdate): Promise<PriceItem> {
  return httpClient.request({ method: 'PATCH', url: `/price-items/${id}`, data });
}
