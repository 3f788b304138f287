import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { LiveSocket } from '../../src/sync/LiveConnection';
import type { History } from './History';
import type { Random } from './Random';

const FAULT_PROBABILITY = 0.06;
const sendOverHttp = axios.getAdapter('http');

export interface NetworkState {
  isConnected: boolean;
  hasFaults: boolean;
}

/** A connection that has died without notice, so that the device works on stale records. */
export function buildSilentSocket(): LiveSocket {
  return { onopen: null, onmessage: null, onclose: null, send() {}, close() {} };
}

/** Real HTTP that loses requests, loses responses and delivers requests twice. */
export function createFaultyAdapter(state: NetworkState, random: Random, history: History): AxiosAdapter {
  const { counts } = history;

  async function deliverRequest(config: InternalAxiosRequestConfig) {
    const startMs = Date.now();
    counts.requests++;
    if (config.url === '/auth/refresh') counts.tokenRefreshes++;
    try {
      // A request that has left the device reaches the server even if the app is killed.
      const response = await sendOverHttp({ ...config, signal: undefined });
      if (config.url === '/sync') history.recordResults(JSON.parse(response.data).results);
      return response;
    } catch (error) {
      if (config.url === '/auth/refresh' && error.response?.status === 401) counts.refusedRefreshes++;
      throw error;
    } finally {
      history.maxRequestDurationMs = Math.max(history.maxRequestDurationMs, Date.now() - startMs);
    }
  }

  function injectFault(name: 'lostRequests' | 'lostResponses' | 'duplicates'): boolean {
    const isFaulty = state.hasFaults && random.nextBoolean(FAULT_PROBABILITY);
    if (isFaulty) counts[name]++;
    return isFaulty;
  }

  return async (config) => {
    const networkError = new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (!state.isConnected || injectFault('lostRequests')) throw networkError;
    const deliveries = [deliverRequest(config)];
    if (injectFault('duplicates')) deliveries.push(deliverRequest(config));
    await Promise.allSettled(deliveries);
    if (!state.isConnected || injectFault('lostResponses')) throw networkError;
    return deliveries[0];
  };
}
