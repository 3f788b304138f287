import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { convertHttpError } from './httpErrors';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 3;

export interface ServerOptions {
  url: string;
  /** The first retry waits about twice this long, and each later one twice as long again. */
  retryDelayFactorMs?: number;
  /** Replaces the network transport. */
  adapter?: AxiosAdapter;
}

export interface Authenticator {
  getAccessToken(): string;
  /** Calls `send` with the access token. After a refusal it refreshes the token and calls it again. */
  authenticate<Body>(send: (accessToken: string) => Promise<Body>): Promise<Body>;
}

export interface HttpRequest extends AxiosRequestConfig {
  /** Builds the JSON body again for each attempt, for a body that holds the time of sending. */
  buildJsonBody?: () => unknown;
}

/** Rejects with an AppError. Every request may be sent again, so each write must be idempotent. */
export interface HttpClient {
  request<Body>(request: HttpRequest): Promise<Body>;
}

interface HttpClientOptions {
  authenticator?: Authenticator;
  signal?: AbortSignal;
}

function createAxiosInstance(server: ServerOptions, signal?: AbortSignal): AxiosInstance {
  const instance = axios.create({
    baseURL: server.url,
    adapter: server.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  });
  instance.interceptors.request.use((config) => {
    const { buildJsonBody } = config as HttpRequest;
    if (!buildJsonBody) return config;
    config.headers.setContentType('application/json');
    return { ...config, data: JSON.stringify(buildJsonBody()) };
  });
  axiosRetry(instance, {
    retries: RETRY_COUNT,
    shouldResetTimeout: true,
    retryDelay: (retryCount, error) => exponentialDelay(retryCount, error, server.retryDelayFactorMs ?? 250),
    retryCondition: (error) =>
      error.code !== 'ERR_CANCELED' && (!error.response || error.response.status >= 500),
  });
  return instance;
}

export function createHttpClient(
  server: ServerOptions,
  { authenticator, signal }: HttpClientOptions = {},
): HttpClient {
  const instance = createAxiosInstance(server, signal);

  async function send<Body>(request: HttpRequest, accessToken?: string): Promise<Body> {
    const headers = { ...request.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    try {
      return (await instance.request<Body>({ ...request, headers } as AxiosRequestConfig)).data;
    } catch (error) {
      throw convertHttpError(error);
    }
  }

  return {
    request: (request) =>
      authenticator ? authenticator.authenticate((accessToken) => send(request, accessToken)) : send(request),
  };
}
