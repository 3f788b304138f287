import { LiveConnection } from '../../src/sync/LiveConnection';

function connect() {
  const sockets = [];
  const syncChanges = jest.fn(async () => undefined);
  const connection = new LiveConnection({
    syncChanges,
    getAccessToken: () => `token-${sockets.length}`,
    openSocket: () => {
      sockets.push({ send: jest.fn(), close: jest.fn(), openedAtMs: Date.now() });
      return sockets.at(-1);
    },
  });
  connection.connect();
  return { connection, sockets, syncChanges };
}

function closeAndWaitForReconnection(sockets): number {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.runOnlyPendingTimers();
  return sockets.at(-1).openedAtMs - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.useRealTimers());

test('each connection sends the current access token first', () => {
  const { sockets } = connect();
  closeAndWaitForReconnection(sockets);

  sockets[1].onopen();

  expect(sockets[1].send.mock.calls).toEqual([['{"accessToken":"token-2"}']]);
});

test.each([
  ['changed', 1],
  ['ping', 0],
])('a "%s" message starts %i syncs', (type, syncCount) => {
  const { sockets, syncChanges } = connect();

  sockets[0].onmessage({ data: JSON.stringify({ type }) });

  expect(syncChanges).toHaveBeenCalledTimes(syncCount);
});

test('a closed socket starts a sync, which refreshes the token or finds the server unreachable', () => {
  const { sockets, syncChanges } = connect();

  sockets[0].onclose({ code: 4401 });

  expect(syncChanges).toHaveBeenCalledTimes(1);
});

test('the reconnection delay doubles up to 15 seconds', () => {
  const { sockets } = connect();

  const delaysMs = Array.from({ length: 7 }, () => closeAndWaitForReconnection(sockets));

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('a message resets the reconnection delay', () => {
  const { sockets } = connect();
  closeAndWaitForReconnection(sockets);

  sockets[1].onmessage({ data: '{"type":"ping"}' });

  expect(closeAndWaitForReconnection(sockets)).toBe(500);
});

test('a socket that is silent for a minute is replaced', () => {
  const { sockets } = connect();

  jest.advanceTimersByTime(60_500);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('disconnecting cancels the reconnection', () => {
  const { connection, sockets } = connect();
  sockets[0].onclose({ code: 1006 });

  connection.disconnect();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
