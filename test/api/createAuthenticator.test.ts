import { AxiosError } from 'axios';

import { createAuthenticator } from '../../src/api/auth/createAuthenticator';
import { createHttpClient } from '../../src/api/httpClient';
import { FakeServer, HttpError } from '../support/FakeServer';

function refuseToken(): never {
  throw new HttpError(401, 'not_authenticated');
}

/** The server accepts only the access token that its refresh issues. */
function createClientWithExpiredToken() {
  const server = new FakeServer();
  const options = { url: 'https://kirkit.test', adapter: server.adapter, retryDelayFactorMs: 0 };
  const newTokens = { accessToken: 'new', refreshToken: 'second', user: server.user };
  server.on('POST /auth/refresh', () => newTokens);
  server.on('GET /business', ({ headers }) =>
    headers.Authorization === 'Bearer new' ? 'accepted' : refuseToken(),
  );
  const callbacks = { saveTokens: jest.fn(async () => undefined), onExpired: jest.fn() };
  const authenticator = createAuthenticator({
    ...callbacks,
    httpClient: createHttpClient(options),
    tokens: { accessToken: 'old', refreshToken: 'first', user: server.user },
  });
  const client = createHttpClient(options, { authenticator });
  return { ...callbacks, server, newTokens, client, sendRequest: () => client.request({ url: '/business' }) };
}

afterEach(() => jest.restoreAllMocks());

test('five requests that get 401 at once share one refresh, and nobody is signed out', async () => {
  const { server, sendRequest, onExpired } = createClientWithExpiredToken();

  const bodies = await Promise.all(Array.from({ length: 5 }, sendRequest));

  expect(bodies).toEqual(Array(5).fill('accepted'));
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(onExpired).not.toHaveBeenCalled();
});

test('a 401 that arrives after the refresh starts no second one', async () => {
  const { server, client, sendRequest } = createClientWithExpiredToken();
  server.on('GET /slow', async ({ headers }) => {
    if (headers.Authorization === 'Bearer new') return 'accepted';
    await sendRequest();
    refuseToken();
  });

  await client.request({ url: '/slow' });

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('new tokens are not used unless they were saved', async () => {
  const { server, sendRequest, saveTokens } = createClientWithExpiredToken();
  saveTokens.mockRejectedValueOnce(new Error('the keychain is locked'));

  await sendRequest().catch(() => undefined);
  await sendRequest();

  const refreshTokens = server.getRequests('POST /auth/refresh').map(({ body }) => body.refreshToken);
  expect(refreshTokens).toEqual(['first', 'first']);
});

test('a refresh that gets no response signs nobody out, and is sent again with the next request', async () => {
  const { server, sendRequest, onExpired, newTokens } = createClientWithExpiredToken();
  server.on('POST /auth/refresh', () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK')));
  await expect(sendRequest()).rejects.toMatchObject({ code: 'network_unreachable' });

  server.on('POST /auth/refresh', () => newTokens);

  expect(await sendRequest()).toBe('accepted');
  expect(onExpired).not.toHaveBeenCalled();
});

test('a refused refresh ends the session', async () => {
  const { server, sendRequest, onExpired } = createClientWithExpiredToken();
  server.on('POST /auth/refresh', refuseToken);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(onExpired).toHaveBeenCalled();
});

test('a second 401 after the one refresh ends the session', async () => {
  const { server, sendRequest, onExpired } = createClientWithExpiredToken();
  server.on('GET /business', refuseToken);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(onExpired).toHaveBeenCalled();
});

test('a new token that expires while the app is suspended signs nobody out', async () => {
  const { server, sendRequest, onExpired } = createClientWithExpiredToken();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  server.on('GET /business', ({ headers }) => {
    if (headers.Authorization === 'Bearer new') clock.mockReturnValue(20 * 60_000);
    refuseToken();
  });

  await expect(sendRequest()).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(onExpired).not.toHaveBeenCalled();
});

test('a wrong password in a signed-in request neither refreshes nor ends the session', async () => {
  const { server, sendRequest, onExpired } = createClientWithExpiredToken();
  server.on('GET /business', () => Promise.reject(new HttpError(401, 'invalid_credentials')));

  await expect(sendRequest()).rejects.toMatchObject({ code: 'invalid_credentials' });

  expect(server.getRequests('POST /auth/refresh')).toEqual([]);
  expect(onExpired).not.toHaveBeenCalled();
});
