import type { FakeConnectivity } from './FakeConnectivity';
import { FakeWebSocket } from './FakeWebSocket';

export interface NetworkOptions {
  /** Handles requests while the device is online. Defaults to the global `fetch`. */
  fetch?: typeof fetch;
  /** Opens sockets while the device is online. Defaults to a `FakeWebSocket`. */
  createWebSocket?: (url: string) => WebSocket;
}

/** Passes requests and sockets through while `connectivity` is online, and fails them otherwise. */
export class FakeNetwork {
  /** Every `FakeWebSocket` that the app has opened, oldest first. */
  readonly fakeSockets: FakeWebSocket[] = [];

  constructor(
    private readonly connectivity: FakeConnectivity,
    private readonly options: NetworkOptions,
  ) {}

  fetch: typeof fetch = async (...parameters) => {
    const sendRequest = this.options.fetch ?? fetch;
    this.assertOnline();
    const response = await sendRequest(...parameters);
    this.assertOnline();
    return response;
  };

  createWebSocket = (url: string): WebSocket => {
    const { isOnline } = this.connectivity;
    const openSocket = (isOnline && this.options.createWebSocket) || this.createFakeSocket;
    const socket = openSocket(url);
    const unsubscribe = this.connectivity.subscribe(() => socket.close());
    socket.addEventListener('close', unsubscribe);
    if (!isOnline) socket.close();
    return socket;
  };

  private createFakeSocket = (url: string): WebSocket => {
    const socket = new FakeWebSocket(url);
    this.fakeSockets.push(socket);
    return socket as unknown as WebSocket;
  };

  private assertOnline(): void {
    if (!this.connectivity.isOnline) throw new TypeError('Network request failed: the device is offline');
  }
}
