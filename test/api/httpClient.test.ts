import { AxiosError } from 'axios';

import { createHttpClient } from '../../src/api/httpClient';
import { postMutations } from '../../src/api/sync/sync.api';

const ERROR_BODY = { code: 'internal_error', message: 'failed' };

/** Gives each attempt the next outcome, and every later attempt the last one. */
function createClient(outcomes: ({ status: number; data?: unknown } | string)[], signal?: AbortSignal) {
  const attempts = [];
  const adapter = async (config) => {
    const outcome = outcomes[attempts.length] ?? outcomes.at(-1);
    attempts.push({ ...config, startedAtMs: Date.now() });
    if (typeof outcome === 'string') throw new AxiosError(outcome, outcome, config);
    const response = { config, headers: {}, statusText: '', data: '', ...outcome };
    if (outcome.status === 200) return response;
    throw new AxiosError('failed', 'ERR_BAD_RESPONSE', config, null, response);
  };
  const client = createHttpClient({ url: 'https://kirkit.test', adapter }, { signal });
  return { client, attempts };
}

async function settleRequest(request: Promise<unknown>) {
  const outcome = request.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['an unreachable server', 'ERR_NETWORK', 'network_unreachable'],
  ['a timeout', 'ETIMEDOUT', 'timeout'],
  ['a 500', { status: 500, data: ERROR_BODY }, 'internal_error'],
  ["a proxy's 502 page", { status: 502, data: '<html>' }, 'network_unreachable'],
])('a POST that meets %s is retried three times', async (_name, outcome, code) => {
  const { client, attempts } = createClient([outcome]);

  const error = await settleRequest(client.request({ method: 'POST', url: '/sync' }));

  expect([attempts.length, error.code]).toEqual([4, code]);
});

test.each([
  [403, { code: 'not_allowed', message: 'Not allowed' }, 'not_allowed'],
  [403, '<html>', 'not_allowed'],
  [413, '<html>', 'request_too_large'],
  [418, '<html>', 'unexpected_error'],
])('status %i with body %j is not retried and becomes %s', async (status, data, code) => {
  const { client, attempts } = createClient([{ status, data }]);

  const error = await settleRequest(client.request({ url: '/orders' }));

  expect([attempts.length, error.code]).toEqual([1, code]);
});

test('a retry that succeeds returns its body', async () => {
  const { client } = createClient(['ERR_NETWORK', { status: 200, data: { name: 'Moda' } }]);

  expect(await settleRequest(client.request({ url: '/business' }))).toEqual({ name: 'Moda' });
});

test('the delay doubles with each retry', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { client, attempts } = createClient(['ERR_NETWORK']);

  await settleRequest(client.request({ url: '/business' }));

  expect(attempts.map(({ startedAtMs }) => startedAtMs - attempts[0].startedAtMs)).toEqual([
    0, 500, 1500, 3500,
  ]);
});

test('every attempt has 15 seconds', async () => {
  const { client, attempts } = createClient(['ETIMEDOUT']);

  await settleRequest(client.request({ url: '/business' }));

  expect(attempts.map(({ timeout }) => timeout)).toEqual([15_000, 15_000, 15_000, 15_000]);
});

test('an aborted client sends no retry', async () => {
  const abortController = new AbortController();
  const { client, attempts } = createClient(['ERR_NETWORK'], abortController.signal);
  const request = client.request({ url: '/business' });
  await jest.advanceTimersByTimeAsync(1);

  abortController.abort();
  await settleRequest(request);

  expect(attempts).toHaveLength(1);
});

test('each attempt of POST /sync carries its own sentAt', async () => {
  const { client, attempts } = createClient(['ERR_NETWORK', { status: 200, data: { results: [] } }]);
  const times = [new Date('2027-01-10T10:00:00Z'), new Date('2027-01-10T10:00:16Z')];

  await settleRequest(postMutations(client, { mutations: [] }, () => times.shift()));

  expect(attempts.map(({ data }) => JSON.parse(data).sentAt)).toEqual([
    '2027-01-10T10:00:00.000Z',
    '2027-01-10T10:00:16.000Z',
  ]);
});
