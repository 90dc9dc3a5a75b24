import { createAccount, createCustomer, createId, createTransaction } from '@/__tests__/support/factories';
import {
  failWithNetworkError,
  neverRespond,
  respondWith,
  respondWithError,
  respondWithHtml,
  type Stub,
} from '@/__tests__/support/httpStub';
import { advanceTime, restartDevice, startDevice } from '@/__tests__/support/testDevice';
import type { ApprovedTransfer } from '@/lib/transfers/transferService';

const TRANSFER: ApprovedTransfer = {
  id: createId(),
  pinProof: 'test-pin-proof',
  draft: {
    customer: createCustomer(),
    account: createAccount(),
    toAccount: '1000775530',
    holderName: 'Hassan Ali',
    amountMinor: 12_500,
    reference: '',
  },
};

async function sendTransfer(stub: Stub) {
  const { services } = await startDevice({ stubs: { 'POST /transactions': stub } });
  const { kind } = await services.transfers.send(TRANSFER);
  return { kind, services };
}

describe('transfers.send', () => {
  it.each<[string, Stub]>([
    ['a network failure', failWithNetworkError],
    ['a 503 response', respondWithError(503, 'service_unavailable')],
    ['a 429 response', respondWithError(429, 'rate_limited')],
    ['a captive portal’s 200 page', respondWithHtml(200)],
    ['a proxy’s 403 page', respondWithHtml(403)],
    ['JSON that is not the transfer', { ok: true }],
  ])('keeps the transfer unconfirmed after %s', async (_, stub) => {
    const { kind, services } = await sendTransfer(stub);

    expect(kind).toBe('unknown');
    expect(services.transfers.unconfirmed.getState()).toEqual(TRANSFER);
  });

  it.each<[string, Stub]>([
    ['posted', respondWith(201, createTransaction({ id: TRANSFER.id, type: 'transfer' }))],
    ['refused', respondWithError(422, 'insufficient_funds')],
  ])('clears a %s transfer', async (expectedKind, stub) => {
    const { kind, services } = await sendTransfer(stub);

    expect(kind).toBe(expectedKind);
    expect(services.transfers.unconfirmed.getState()).toBeNull();
  });

  it('restores a transfer that was in flight when the app stopped', async () => {
    const device = await startDevice({ stubs: { 'POST /transactions': neverRespond } });
    void device.services.transfers.send(TRANSFER);
    await advanceTime();

    const { services } = await restartDevice(device);

    expect(services.transfers.unconfirmed.getState()).toEqual(TRANSFER);
  });

  it('discards an unconfirmed transfer at sign-out', async () => {
    const { services } = await sendTransfer(failWithNetworkError);

    await services.session.signOut('manual');

    expect(services.transfers.unconfirmed.getState()).toBeNull();
  });
});
