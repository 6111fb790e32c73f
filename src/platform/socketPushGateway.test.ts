import { emitAppState } from '@dev/testing/appState';

import { createSocketPushGateway } from './socketPushGateway';

const CREDENTIALS = '{"installId":"install","token":"token"}';

let sockets;
let gateway;

class FakeSocket {
  static OPEN = 1;
  readyState = 1;
  sentMessages = [];
  createdAtMs = Date.now();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(message) {
    this.sentMessages.push(message);
  }

  close() {
    this.readyState = 3;
    this.onclose?.();
  }
}

/** Closes the current socket and returns the time until the gateway opens the next. */
function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  sockets.at(-1).close();
  jest.advanceTimersToNextTimer();
  return sockets.at(-1).createdAtMs - closedAtMs;
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeSocket;
  gateway = createSocketPushGateway('https://api.test/');
  gateway.register('token', 'install');
});

test('authenticates on a secure socket to the API', () => {
  sockets[0].onopen();

  expect(sockets).toMatchObject([
    { url: 'wss://api.test/alerts/stream', sentMessages: [CREDENTIALS] },
  ]);
});

test('registering again keeps the socket', () => {
  gateway.register('token', 'install');

  expect(sockets).toHaveLength(1);
});

test('passes an alert to its handler', async () => {
  const handleAlert = jest.fn();
  gateway.onMessage(handleAlert);

  await sockets[0].onmessage({ data: '{"key":"goal-1"}' });

  expect(handleAlert).toHaveBeenCalledWith({ key: 'goal-1' });
});

test('acknowledges an alert that its handler has processed', async () => {
  gateway.onMessage(jest.fn());

  await sockets[0].onmessage({ data: '{"key":"goal-1"}' });

  expect(sockets[0].sentMessages).toEqual(['{"acknowledgedKey":"goal-1"}']);
});

test('does not acknowledge an alert whose handler fails', async () => {
  gateway.onMessage(() => Promise.reject(new Error('Display failed')));

  await expect(sockets[0].onmessage({ data: '{"key":"goal-1"}' })).rejects.toThrow(
    'Display failed',
  );

  expect(sockets[0].sentMessages).toEqual([]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('reconnects with backoff at a jitter of %d', (jitter, expectedDelays) => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(jitter);

  const delays = expectedDelays.map(measureReconnectDelayMs);

  random.mockRestore();
  expect(delays).toEqual(expectedDelays);
});

test('a stable connection resets the backoff', () => {
  [1, 2, 3].forEach(measureReconnectDelayMs);

  jest.advanceTimersByTime(30_000);

  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1000);
});

test('replaces the socket on foreground', () => {
  emitAppState('active');

  expect(sockets.map(socket => socket.readyState)).toEqual([3, 1]);
});

test('stays closed after unregistering', () => {
  gateway.unregister();

  emitAppState('active');
  jest.advanceTimersByTime(60_000);

  expect(sockets.map(socket => socket.readyState)).toEqual([3]);
});
