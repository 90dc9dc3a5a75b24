import { acceptBatch, createOutcome } from '@/__tests__/support/defaultStubs';
import { createCollectionInput, createId, createProfile } from '@/__tests__/support/factories';
import {
  failWithNetworkError,
  type RecordedRequest,
  respondWith,
  respondWithError,
  respondWithHtml,
  type Stub,
} from '@/__tests__/support/httpStub';
import {
  advanceTime,
  listLocalTransactions,
  restartDevice,
  signIn,
  startDevice,
  type TestDevice,
} from '@/__tests__/support/testDevice';
import { getRetryDelayMs } from '@/lib/queue/retry';

const BATCH = 'POST /transactions/batch';
const HOUR_MS = 3_600_000;
const UNAVAILABLE = respondWithError(503, 'service_unavailable');

const getItems = ({ services }: TestDevice) => services.queue.contents.getState().items;
const listBatchSizes = ({ http }: TestDevice) => http.getRequests(BATCH).map(({ body }) => body.items.length);

async function queueOffline(itemCount = 1, batchStub: Stub = acceptBatch) {
  const device = await startDevice({ isOnline: false, stubs: { [BATCH]: batchStub } });
  for (let index = 0; index < itemCount; index += 1)
    await device.services.collections.submit(createCollectionInput());
  return device;
}

async function reconnect(device: TestDevice, durationMs = 0) {
  device.adapters.connectivity.setIsOnline(true);
  await advanceTime(durationMs);
}

describe('sending', () => {
  it('posts a queued item on reconnect', async () => {
    const device = await queueOffline();

    await reconnect(device);

    expect(listLocalTransactions(device.services)).toMatchObject([{ status: 'posted' }]);
  });

  it('does not restore a posted item after a restart', async () => {
    const device = await queueOffline();
    await reconnect(device);

    expect(getItems(await restartDevice(device))).toEqual([]);
  });

  it('sends at most 100 items in a batch', async () => {
    const device = await queueOffline(101);

    await reconnect(device);

    expect(listBatchSizes(device)).toEqual([100, 1]);
  });

  it('posts once, without a token, after the inactivity sign-out', async () => {
    const device = await queueOffline();
    await advanceTime(5 * 60_000);

    await reconnect(device);

    expect(device.http.getRequests(BATCH).map(({ headers }) => headers.authorization)).toEqual([undefined]);
    expect(getItems(device)).toEqual([]);
  });

  it('posts from the background task after a cold start', async () => {
    const firstLaunch = await queueOffline();
    firstLaunch.services.stop();
    await reconnect(firstLaunch);
    const device = await restartDevice(firstLaunch, HOUR_MS);

    await device.services.runBackgroundSync();

    expect(getItems(device)).toEqual([]);
  });

  it('sends an item once when the background task and the foreground sync together', async () => {
    const device = await queueOffline();
    device.adapters.connectivity.setIsOnline(true);

    await Promise.all([device.services.runBackgroundSync(), device.services.synchronise()]);

    expect(listBatchSizes(device)).toEqual([1]);
  });

  it('reports a failed background task while an item is still queued', async () => {
    const device = await queueOffline();

    await expect(device.services.runBackgroundSync()).rejects.toThrow('itemCount=1');
  });
});

describe('responses without the stored transaction', () => {
  const answerItems =
    (createResult: (request: RecordedRequest['body']) => object) =>
    ({ body }: RecordedRequest) => ({ items: body.items.map(createResult) });

  it.each<[string, Stub]>([
    ['a 503', UNAVAILABLE],
    ['a 401', respondWithError(401, 'session_ended')],
    ['a 408', respondWith(408)],
    ['a 429', respondWithError(429, 'rate_limited')],
    ['a network failure', failWithNetworkError],
    ['a captive portal’s 200', respondWithHtml(200)],
    ['a captive portal’s 403', respondWithHtml(403)],
    ['a captive portal’s 204', respondWith(204)],
    ['a captive portal’s JSON', { status: 'posted' }],
    ['an empty result list', { items: [] }],
    ['a bad signature', answerItems(({ id }) => ({ id, transaction: null, errorCode: 'invalid_signature' }))],
    ['an id conflict', answerItems(({ id }) => ({ id, transaction: null, errorCode: 'id_conflict' }))],
    [
      'another item’s transaction',
      answerItems((item) => ({ id: item.id, transaction: createOutcome(item, { id: createId() }) })),
    ],
  ])('keeps the item in storage after %s', async (_, stub) => {
    const device = await queueOffline(1, stub);

    await reconnect(device);

    expect(getItems(await restartDevice(device))).toMatchObject([{ attempts: 1 }]);
  });

  it('posts the other items when one fails its whole batch', async () => {
    const device = await queueOffline(5);
    const badId = getItems(device)[1].id;
    device.http.stub(BATCH, (request: RecordedRequest) =>
      JSON.stringify(request.body).includes(badId)
        ? respondWithError(422, 'invalid_request')
        : acceptBatch(request),
    );

    await reconnect(device);

    expect(getItems(device)).toMatchObject([{ id: badId, lastError: { errorCode: 'invalid_request' } }]);
  });
});

describe('retries', () => {
  it('doubles the delay, and adds up to as much again in jitter', () => {
    expect([getRetryDelayMs(1, 0), getRetryDelayMs(2, 0), getRetryDelayMs(2, 0.5)]).toEqual([
      2_000, 4_000, 6_000,
    ]);
  });

  it('stops after 10 attempts', async () => {
    const device = await queueOffline(1, UNAVAILABLE);

    await reconnect(device, 5 * HOUR_MS);

    expect(listBatchSizes(device)).toHaveLength(10);
  });

  it('retries the items of one batch together', async () => {
    const device = await queueOffline(20, UNAVAILABLE);

    await reconnect(device, 4_000);

    expect(listBatchSizes(device)).toEqual([20, 20]);
  });

  it('uses no attempts without a connection', async () => {
    const device = await queueOffline();

    await advanceTime(HOUR_MS);
    await device.services.synchronise();

    expect(getItems(device)).toMatchObject([{ attempts: 0 }]);
  });

  it('uses no attempt when the connection is lost during the request', async () => {
    const device = await queueOffline();
    device.http.stub(BATCH, () => device.adapters.connectivity.setIsOnline(false));

    await reconnect(device);

    expect(getItems(device)).toMatchObject([{ attempts: 0 }]);
  });

  describe('after ten 503 responses and a restart', () => {
    async function exhaustAttempts() {
      const firstLaunch = await queueOffline(1, UNAVAILABLE);
      await reconnect(firstLaunch, HOUR_MS);
      firstLaunch.http.stub(BATCH, acceptBatch);
      return restartDevice(firstLaunch);
    }

    it('still lists the item with its last error', async () => {
      const device = await exhaustAttempts();

      await device.services.synchronise();

      expect(getItems(device)).toMatchObject([{ attempts: 10, lastError: { status: 503 } }]);
    });

    it('posts the item on retryNow', async () => {
      const device = await exhaustAttempts();

      await device.services.queue.retryNow();

      expect(getItems(device)).toEqual([]);
    });

    it('posts the item when anyone signs in', async () => {
      const device = await exhaustAttempts();

      await signIn(device, createProfile({ id: createId() }));

      expect(getItems(device)).toEqual([]);
    });
  });
});

describe('another agent on the device', () => {
  it.each<[string, Stub]>([
    ['while it is queued', UNAVAILABLE],
    ['after it is posted', acceptBatch],
  ])('does not see the first agent’s item %s', async (_, stub) => {
    const device = await queueOffline(1, UNAVAILABLE);
    await device.services.session.signOut('manual');
    await reconnect(device);

    await signIn(device, createProfile({ id: createId() }), { [BATCH]: stub });

    expect(listLocalTransactions(device.services)).toEqual([]);
  });
});

describe('encryption', () => {
  async function loseKeys(device: TestDevice) {
    const { entries } = device.adapters.keychain;
    [...entries.keys()]
      .filter((key) => key.startsWith('encryption-key.'))
      .forEach((key) => entries.delete(key));
    return restartDevice(device);
  }

  it('stores no plaintext', async () => {
    const device = await queueOffline();

    const [, sealed] = device.adapters.storage.entries
      .get(`queue/items/${getItems(device)[0].id}`)!
      .split(':');

    expect(atob(sealed)).not.toContain('amountMinor');
  });

  it('keeps and reports the items of a lost key', async () => {
    const device = await loseKeys(await queueOffline(2));

    await reconnect(device);

    expect((await restartDevice(device)).services.queue.contents.getState()).toEqual({
      items: [],
      unreadableCount: 2,
    });
  });

  it('goes on collecting under a new key', async () => {
    const device = await loseKeys(await queueOffline());

    const { id } = await device.services.collections.submit(createCollectionInput());

    expect(getItems(await restartDevice(device))).toMatchObject([{ id }]);
  });

  it('posts the items once an unavailable keychain is back', async () => {
    const firstLaunch = await queueOffline();
    firstLaunch.adapters.keychain.isAvailable = false;
    const device = await restartDevice(firstLaunch);
    device.adapters.keychain.isAvailable = true;

    await reconnect(device);

    expect(listBatchSizes(device)).toEqual([1]);
  });

  it('reads the other items when one is corrupt', async () => {
    const device = await queueOffline(2);
    const [corruptItem, intactItem] = getItems(device);
    device.adapters.storage.entries.set(`queue/items/${corruptItem.id}`, 'corrupt');

    const { services } = await restartDevice(device);

    expect(services.queue.contents.getState()).toEqual({ items: [intactItem], unreadableCount: 1 });
  });
});
