import type { Schemas } from '../../domain/records';
import type { HttpClient } from '../httpClient';

const OPTIMISE_TIMEOUT_MS = 12_000;

export function postOptimiseRequest(
  httpClient: HttpClient,
  data: Schemas['OptimiseRequest'],
): Promise<Schemas['OptimiseResponse']> {
  // Not retried: the stops have an order already, and a retry would add load to a slow optimiser.
  return httpClient.request({
    method: 'POST',
    url: '/routes/optimise',
    data,
    timeout: OPTIMISE_TIMEOUT_MS,
    'axios-retry': { retries: 0 },
  });
}
