import { FakeWebSocket } from '@/dev/fakes/FakeWebSocket';
import {
  CONNECT_TIMEOUT_MS,
  getReconnectDelayMs,
  HEARTBEAT_TIMEOUT_MS,
  type LiveConnectionOptions,
  openLiveConnection,
} from '@/lib/live/connection';
import { createStore } from '@/lib/store';

const HEARTBEAT = '{"topics":[]}';

function openConnection(overrides: Partial<LiveConnectionOptions> = {}) {
  const sockets: FakeWebSocket[] = [];
  const isOnline = createStore(true);
  const listeners = {
    onSubscribed: jest.fn(),
    onDisconnected: jest.fn(),
    onTopics: jest.fn(),
    onUnauthorised: jest.fn(),
  };
  const close = openLiveConnection({
    apiUrl: 'https://api.bank.test',
    isOnline,
    getAccessToken: async () => 'access-token',
    createWebSocket: (url) => {
      sockets.push(new FakeWebSocket(url));
      return sockets.at(-1) as unknown as WebSocket;
    },
    ...listeners,
    ...overrides,
  });
  return { sockets, isOnline, close, getSocket: () => sockets.at(-1)!, ...listeners };
}

/** Closes the current socket, and returns how long the connection waits before it opens the next. */
function measureReconnectDelayMs({ getSocket }: ReturnType<typeof openConnection>): number {
  const closedAtMs = Date.now();
  getSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('sends the token in the first message, not in the URL', async () => {
  const { getSocket } = openConnection();

  getSocket().emitOpen();
  await jest.advanceTimersByTimeAsync(0);

  expect(getSocket()).toMatchObject({
    url: 'wss://api.bank.test/live',
    sentMessages: ['{"accessToken":"access-token"}'],
  });
});

it('reports the subscription once for each socket', () => {
  const connection = openConnection();
  connection.getSocket().emitMessage(HEARTBEAT);
  connection.getSocket().emitMessage(HEARTBEAT);

  measureReconnectDelayMs(connection);
  connection.getSocket().emitMessage(HEARTBEAT);

  expect(connection.onSubscribed).toHaveBeenCalledTimes(2);
});

it('reports known topics only', () => {
  const { getSocket, onTopics } = openConnection();

  getSocket().emitMessage('{"topics":["cash","added-later"]}');

  expect(onTopics.mock.calls).toEqual([[['cash']]]);
});

it.each(['<html>', 'null', '{"topics":"cash"}'])('ignores the malformed message %s', (message) => {
  const { getSocket, onSubscribed } = openConnection();

  getSocket().emitMessage(message);

  expect(onSubscribed).not.toHaveBeenCalled();
});

it('doubles the reconnect delay up to 30 seconds', () => {
  const connection = openConnection();

  const delaysMs = Array.from({ length: 7 }, () => measureReconnectDelayMs(connection));

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('adds jitter to the reconnect delay', () => {
  expect(getReconnectDelayMs(2, 0.5)).toBe(3_000);
});

it('resets the reconnect delay after a subscription', () => {
  const connection = openConnection();
  measureReconnectDelayMs(connection);

  connection.getSocket().emitMessage(HEARTBEAT);

  expect(measureReconnectDelayMs(connection)).toBe(1_000);
});

it('replaces a socket that never subscribes', () => {
  const { sockets } = openConnection();

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS + 1_000);

  expect(sockets).toHaveLength(2);
});

it('replaces a socket only after its heartbeats stop', () => {
  const { sockets, getSocket } = openConnection();
  getSocket().emitMessage(HEARTBEAT);
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  const socketCountBeforeTimeout = sockets.length;

  jest.advanceTimersByTime(1_001);

  expect([socketCountBeforeTimeout, sockets.length]).toEqual([1, 2]);
});

it('reconnects when the token cannot be refreshed', async () => {
  const { sockets, getSocket } = openConnection({
    getAccessToken: () => Promise.reject(new Error('timeout')),
  });

  getSocket().emitOpen();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(sockets).toHaveLength(2);
});

it('opens no socket while offline', () => {
  const { sockets, isOnline } = openConnection();

  isOnline.setState(false);
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});

it('reconnects without a delay when the device comes online', () => {
  const { sockets, isOnline } = openConnection();
  isOnline.setState(false);

  isOnline.setState(true);

  expect(sockets).toHaveLength(2);
});

it('leaves no timer after it is closed', () => {
  const { close } = openConnection();

  close();

  expect(jest.getTimerCount()).toBe(0);
});
