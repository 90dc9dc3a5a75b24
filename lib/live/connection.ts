import type { Adapters, Unsubscribe } from '@/lib/adapters';
import { parseTopics, type Topic } from '@/lib/live/topics';
import type { ReadonlyStore } from '@/lib/store';

export const CONNECT_TIMEOUT_MS = 20_000;
/** The server sends a heartbeat every 30 seconds. */
export const HEARTBEAT_TIMEOUT_MS = 75_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

export interface LiveConnectionOptions extends Pick<Adapters, 'createWebSocket'> {
  apiUrl: string;
  isOnline: ReadonlyStore<boolean>;
  getAccessToken(): Promise<string>;
  /** The server confirmed a new subscription. Changes from before this moment were not reported. */
  onSubscribed(): void;
  onDisconnected(): void;
  onTopics(topics: Topic[]): void;
  /** The server refused the token, or the session ended. The connection keeps retrying. */
  onUnauthorised(): void;
}

/** Doubles with each failure up to a maximum; `jitter`, in [0, 1), adds up to as much again. */
export function getReconnectDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** (failureCount - 1), MAX_RECONNECT_DELAY_MS);
  return Math.round(delayMs * (1 + jitter));
}

/** Keeps one socket open while the device is online, until the returned function is called. */
export function openLiveConnection(options: LiveConnectionOptions): Unsubscribe {
  const url = `${options.apiUrl.replace(/^http/, 'ws')}/live`;
  let currentSocket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (!currentSocket) return;
    currentSocket.onopen = currentSocket.onmessage = currentSocket.onclose = null;
    currentSocket.close();
    currentSocket = null;
    options.onDisconnected();
  }

  function scheduleReconnect(): void {
    disconnect();
    failureCount += 1;
    setTimer(connect, getReconnectDelayMs(failureCount, Math.random()));
  }

  async function authenticate(socket: WebSocket): Promise<void> {
    try {
      const accessToken = await options.getAccessToken();
      if (socket === currentSocket) socket.send(JSON.stringify({ accessToken }));
    } catch {
      if (socket === currentSocket) scheduleReconnect();
    }
  }

  function connect(): void {
    const socket = options.createWebSocket(url);
    let isSubscribed = false;
    currentSocket = socket;
    setTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);

    socket.onopen = () => void authenticate(socket);
    socket.onmessage = ({ data }) => {
      const topics = parseTopics(data);
      if (!topics) return;
      failureCount = 0;
      setTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
      if (!isSubscribed) options.onSubscribed();
      isSubscribed = true;
      if (topics.length > 0) options.onTopics(topics);
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === SESSION_ENDED_CLOSE_CODE) options.onUnauthorised();
    };
  }

  function applyConnectivity(): void {
    disconnect();
    failureCount = 0;
    if (options.isOnline.getState()) connect();
  }

  const unsubscribe = options.isOnline.subscribe(applyConnectivity);
  applyConnectivity();
  return () => {
    unsubscribe();
    disconnect();
  };
}
