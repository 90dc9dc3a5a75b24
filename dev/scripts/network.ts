import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds and releases `port`, and returns the bound number. Rejects with the socket's error. */
export async function probePort(port: number, host?: string): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort(0, LOOPBACK_HOST);
}

export async function isResponding(url: string): Promise<boolean> {
  try {
    const response = await fetch(url);
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}
