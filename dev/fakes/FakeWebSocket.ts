type SocketEventType = 'open' | 'message' | 'error' | 'close';
type SocketListener = (event: object) => void;

const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;
const NORMAL_CLOSURE = 1000;
const ABNORMAL_CLOSURE = 1006;

/** A socket that stays connecting until a test calls one of its `emit` methods. */
export class FakeWebSocket {
  readyState = CONNECTING;
  readonly sentMessages: string[] = [];
  onopen: SocketListener | null = null;
  onmessage: SocketListener | null = null;
  onerror: SocketListener | null = null;
  onclose: SocketListener | null = null;
  private listeners: { type: SocketEventType; listener: SocketListener }[] = [];

  constructor(readonly url: string) {}

  addEventListener(type: SocketEventType, listener: SocketListener): void {
    this.listeners.push({ type, listener });
  }

  removeEventListener(type: SocketEventType, listener: SocketListener): void {
    this.listeners = this.listeners.filter((entry) => entry.type !== type || entry.listener !== listener);
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = NORMAL_CLOSURE): void {
    void Promise.resolve().then(() => this.emitClose(code));
  }

  emitOpen(): void {
    this.readyState = OPEN;
    this.dispatchEvent('open');
  }

  emitMessage(data: string): void {
    this.dispatchEvent('message', { data });
  }

  emitClose(code = ABNORMAL_CLOSURE): void {
    if (this.readyState === CLOSED) return;
    this.readyState = CLOSED;
    if (code === ABNORMAL_CLOSURE) this.dispatchEvent('error');
    this.dispatchEvent('close', { code });
  }

  private dispatchEvent(type: SocketEventType, fields: object = {}): void {
    const event = { type, ...fields };
    this[`on${type}`]?.(event);
    this.listeners.filter((entry) => entry.type === type).forEach(({ listener }) => listener(event));
  }
}
