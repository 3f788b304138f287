import type { Mutation } from '../../domain/mutations/applyMutation';
import type { Schemas } from '../../domain/records';
import type { HttpClient } from '../httpClient';

export type ChangePage = Schemas['ChangePage'];
export type MutationResult = Schemas['MutationResult'];

export async function postMutations(
  httpClient: HttpClient,
  batch: { deviceId?: string; mutations: Mutation[] },
  getTime: () => Date,
): Promise<MutationResult[]> {
  const { results } = await httpClient.request<Schemas['SyncResponse']>({
    method: 'POST',
    url: '/sync',
    // The server measures the device's clock error from sentAt, so each attempt needs its own.
    buildJsonBody: () => ({ ...batch, sentAt: getTime().toISOString() }),
  });
  return results;
}

export function postUnsentPayments(
  httpClient: HttpClient,
  refreshToken: string,
  mutations: Mutation[],
): Promise<void> {
  return httpClient.request({
    method: 'POST',
    url: '/sync/unsent-payments',
    buildJsonBody: () => ({ refreshToken, mutations, sentAt: new Date().toISOString() }),
  });
}

export function fetchChanges(httpClient: HttpClient, cursor: string | null): Promise<ChangePage> {
  return httpClient.request({ url: '/sync/changes', params: { cursor } });
}

export function getLiveUpdatesUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}/sync/live`;
}
