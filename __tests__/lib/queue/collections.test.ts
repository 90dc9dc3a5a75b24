import { acceptCollection, createOutcome, createSessionGrant } from '@/__tests__/support/defaultStubs';
import { createCollectionInput, createProfile } from '@/__tests__/support/factories';
import {
  failWithNetworkError,
  neverRespond,
  type RecordedRequest,
  respondWithError,
} from '@/__tests__/support/httpStub';
import {
  advanceTime,
  listLocalTransactions,
  restartDevice,
  signIn,
  startDevice,
} from '@/__tests__/support/testDevice';

it('posts an online collection with one request', async () => {
  const { services, http } = await startDevice();

  const transaction = await services.collections.submit(createCollectionInput());
  await advanceTime();

  expect([transaction.status, http.requests.map(({ path }) => path)]).toEqual(['posted', ['/transactions']]);
});

it('returns a provisional collection offline without waiting', async () => {
  const { services } = await startDevice({ isOnline: false });

  await expect(services.collections.submit(createCollectionInput())).resolves.toMatchObject({
    status: 'pending_sync',
    amountMinor: 2_000,
  });
});

it('writes the item to storage before it sends the request', async () => {
  const { services, http, adapters } = await startDevice();
  const input = createCollectionInput();
  let storageKeys: string[] = [];
  http.stub('POST /transactions', (request: RecordedRequest) => {
    storageKeys = [...adapters.storage.entries.keys()];
    return acceptCollection(request);
  });

  await services.collections.submit(input);

  expect(storageKeys).toContain(`queue/items/${input.id}`);
});

it('performs the same storage operations with 500 items queued as with one', async () => {
  const { services, adapters } = await startDevice({ isOnline: false });
  const spies = (['getItem', 'setItem', 'getAllKeys'] as const).map((name) =>
    jest.spyOn(adapters.storage, name),
  );
  const countOperations = async () => {
    spies.forEach((spy) => spy.mockClear());
    await services.collections.submit(createCollectionInput());
    return spies.map((spy) => spy.mock.calls.length);
  };
  const expectedCounts = await countOperations();
  for (let index = 1; index < 500; index += 1) await countOperations();

  expect(await countOperations()).toEqual(expectedCounts);
});

describe('slow responses', () => {
  it('returns a provisional collection after 3 seconds', async () => {
    const { services } = await startDevice({ stubs: { 'POST /transactions': neverRespond } });
    const onResult = jest.fn();
    void services.collections.submit(createCollectionInput()).then(onResult);

    await advanceTime(3_000);

    expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ status: 'pending_sync' }));
  });

  it.each([
    ['never arrives', neverRespond],
    ['is dropped', failWithNetworkError],
  ])('resends the same signed collection when the response %s', async (_, stub) => {
    const { services, http } = await startDevice({ stubs: { 'POST /transactions': stub } });
    void services.collections.submit(createCollectionInput());

    await advanceTime(20_000);

    const [{ body: firstRequest }] = http.getRequests('POST /transactions');
    expect(http.getRequests('POST /transactions/batch')).toMatchObject([{ body: { items: [firstRequest] } }]);
    expect(listLocalTransactions(services)).toMatchObject([{ status: 'posted' }]);
  });
});

describe('repeated taps', () => {
  it('records one collection for three concurrent submissions', async () => {
    const { services, http } = await startDevice();
    const input = createCollectionInput();

    await Promise.all([1, 2, 3].map(() => services.collections.submit(input)));

    expect(http.getRequests('POST /transactions')).toHaveLength(1);
  });

  it.each([true, false])(
    'keeps the first amount when an id is reused, with isOnline=%s',
    async (isOnline) => {
      const { services } = await startDevice({ isOnline });
      const input = createCollectionInput();
      await services.collections.submit(input);

      await services.collections.submit({ ...input, amountMinor: 20_000 });

      expect(listLocalTransactions(services)).toMatchObject([{ amountMinor: 2_000 }]);
    },
  );
});

describe('refusals', () => {
  it('returns a collection that the server stored as failed, with its reason', async () => {
    const refuse = ({ body }: RecordedRequest) =>
      respondWithError(422, 'account_frozen', {
        transaction: createOutcome(body, { status: 'failed', failureReason: 'account_frozen' }),
      });
    const { services } = await startDevice({ stubs: { 'POST /transactions': refuse } });

    const transaction = await services.collections.submit(createCollectionInput());

    expect(transaction).toMatchObject({ status: 'failed', failureReason: 'account_frozen' });
    expect(services.queue.contents.getState().items).toEqual([]);
  });

  it('posts the collection in a batch when its request ends the session', async () => {
    const { services, http } = await startDevice({
      stubs: { 'POST /transactions': respondWithError(401, 'session_ended') },
    });
    const input = createCollectionInput();

    await services.collections.submit(input);
    await advanceTime();

    expect(http.getRequests('POST /transactions/batch')).toMatchObject([
      { body: { items: [{ id: input.id }] } },
    ]);
  });

  it('rejects and sends nothing when the disk is full', async () => {
    const { services, adapters, http } = await startDevice();
    adapters.storage.isFull = true;

    await expect(services.collections.submit(createCollectionInput())).rejects.toMatchObject({
      code: 'storageFailed',
    });

    expect(http.getRequests('POST /transactions')).toEqual([]);
  });

  it('rejects and sends nothing when the disk fills after the PIN check', async () => {
    const { services, adapters, http } = await startDevice();
    const { setItem } = adapters.storage;
    jest.spyOn(adapters.storage, 'setItem').mockImplementation((key, value) => {
      adapters.storage.isFull = key.startsWith('queue/');
      return setItem(key, value);
    });

    await expect(services.collections.submit(createCollectionInput())).rejects.toMatchObject({
      code: 'storageFailed',
    });

    expect([...http.requests, ...listLocalTransactions(services)]).toEqual([]);
  });

  it('rejects an amount that was parsed before the bank’s minorUnits loaded', async () => {
    const { services } = await startDevice({ stubs: { 'GET /branding': failWithNetworkError } });

    await expect(services.collections.submit(createCollectionInput())).rejects.toMatchObject({
      code: 'currencyUnknown',
    });
  });
});

it('dates a collection by the server’s clock when the phone says 1970, also after a restart', async () => {
  const firstLaunch = await startDevice();
  await firstLaunch.services.session.signOut('manual');
  jest.setSystemTime(0);
  await signIn(firstLaunch, firstLaunch.agent, {
    'POST /auth/verify': createSessionGrant(createProfile(), { serverTime: '2027-03-01T21:29:00Z' }),
  });
  firstLaunch.adapters.connectivity.setIsOnline(false);
  const { services } = await restartDevice(firstLaunch, 60_000);

  await expect(services.collections.submit(createCollectionInput())).resolves.toMatchObject({
    createdAt: '2027-03-01T21:30:00.000Z',
    businessDate: '2027-03-02',
  });
});
