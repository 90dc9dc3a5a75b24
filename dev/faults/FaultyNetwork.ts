import { setTimeout } from 'node:timers/promises';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/transport';
import { PROVISIONAL_RECEIPT_DELAY_MS } from '@/lib/queue/collectionService';

import type { FaultInjector } from './FaultInjector';
import type { Random } from './Random';

const MAX_SHORT_DELAY_MS = 300;
const MAX_LATE_DELIVERY_MS = 4_000;

const NETWORK_FAULTS = {
  requestDropped: 0.03,
  requestDelayed: 0.05,
  requestDuplicated: 0.04,
  requestDeliveredLate: 0.02,
  requestAnsweredByPortal: 0.02,
  responseDropped: 0.04,
  responseDelayed: 0.05,
  responseAfterProvisionalReceipt: 0.005,
  responseAfterTimeout: 0.002,
  responseReplacedByPortal: 0.02,
};

/** Sits between one device and the server's socket. */
export class FaultyNetwork {
  private readonly extraDeliveries: Promise<unknown>[] = [];

  constructor(
    private readonly injector: FaultInjector,
    private readonly random: Random,
  ) {}

  fetch: typeof fetch = async (input, init) => {
    const request = input as Request;
    const body = (await request.text()) || undefined;
    const deliverRequest = async (): Promise<Response> => {
      const response = await fetch(request.url, { method: request.method, headers: request.headers, body });
      return new Response((await response.text()) || null, { status: response.status });
    };
    const waitFor = (delayMs: number) =>
      setTimeout(delayMs, undefined, { signal: init?.signal ?? undefined });
    const delayResponse = async (delayMs: number): Promise<Response> => {
      const response = await deliverRequest();
      await waitFor(delayMs);
      return response;
    };

    // A repeated login sends a second code, and the simulated agent cannot tell which one to enter.
    const isLogin = request.url.endsWith('/auth/login');
    switch (isLogin ? null : this.injector.drawFault(this.random, NETWORK_FAULTS)) {
      case 'requestDropped':
        throw new TypeError('The request was dropped');
      case 'requestDelayed':
        await waitFor(this.random.getInteger(1, MAX_SHORT_DELAY_MS));
        return deliverRequest();
      case 'requestDuplicated':
        this.deliverInBackground(deliverRequest, 0);
        return deliverRequest();
      case 'requestDeliveredLate':
        this.deliverInBackground(deliverRequest, this.random.getInteger(1, MAX_LATE_DELIVERY_MS));
        throw new TypeError('The connection was reset');
      case 'requestAnsweredByPortal':
        return this.createPortalResponse();
      case 'responseDropped':
        await deliverRequest();
        throw new TypeError('The response was dropped');
      case 'responseDelayed':
        return delayResponse(this.random.getInteger(1, MAX_SHORT_DELAY_MS));
      case 'responseAfterProvisionalReceipt':
        return delayResponse(PROVISIONAL_RECEIPT_DELAY_MS + MAX_SHORT_DELAY_MS);
      case 'responseAfterTimeout':
        return delayResponse(REQUEST_TIMEOUT_MS + MAX_SHORT_DELAY_MS);
      case 'responseReplacedByPortal':
        await deliverRequest();
        return this.createPortalResponse();
      case null:
        return deliverRequest();
    }
  };

  async waitForExtraDeliveries(): Promise<void> {
    await Promise.all(this.extraDeliveries);
  }

  private deliverInBackground(deliverRequest: () => Promise<Response>, delayMs: number): void {
    this.extraDeliveries.push(Promise.allSettled([setTimeout(delayMs).then(deliverRequest)]));
  }

  private createPortalResponse(): Response {
    return new Response('<!doctype html><title>Wi-Fi sign-in</title>', {
      status: this.random.pickItem([200, 401, 403, 511]),
    });
  }
}
