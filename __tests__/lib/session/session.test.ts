import {
  createCollectionInput,
  createCustomer,
  createId,
  createProfile,
} from '@/__tests__/support/factories';
import {
  advanceTime,
  restartDevice,
  signIn,
  startDevice,
  type TestDevice,
} from '@/__tests__/support/testDevice';

const MINUTE_MS = 60_000;
const UUID = /[0-9a-f-]{36}/;

const getState = ({ services }: TestDevice) => services.session.store.getState();
const listKeys = (entries: { keys(): Iterable<string> }) =>
  [...entries.keys()].map((key) => key.replace(UUID, '<id>')).sort();

describe('launch', () => {
  it('restores the session offline', async () => {
    const device = await restartDevice(await startDevice({ isOnline: false }), 4 * MINUTE_MS);

    expect(getState(device)).toMatchObject({ status: 'signedIn', agent: device.agent });
  });

  it.each([
    ['5 idle minutes', 5 * MINUTE_MS],
    ['the clock moves back by over a minute', -MINUTE_MS - 1],
  ])('signs out after %s', async (_, downtimeMs) => {
    const device = await restartDevice(await startDevice(), downtimeMs);

    expect(getState(device)).toEqual({
      status: 'signedOut',
      reason: 'inactivity',
      lastEmail: device.agent.email,
    });
  });

  it('signs out when the activity timestamp is missing', async () => {
    const device = await startDevice();
    device.adapters.storage.entries.delete(`session/${device.services.session.getSessionId()}/last-activity`);

    expect(getState(await restartDevice(device)).status).toBe('signedOut');
  });

  it('signs out when the keychain is unavailable', async () => {
    const device = await startDevice();
    device.adapters.keychain.isAvailable = false;

    expect(getState(await restartDevice(device)).status).toBe('signedOut');
  });

  it('does not restore an earlier agent’s session that the keychain failed to delete', async () => {
    const device = await startDevice();
    device.adapters.keychain.isAvailable = false;
    await device.services.session.signOut('manual');
    await signIn(device, createProfile({ id: createId() }));
    device.adapters.keychain.isAvailable = true;

    expect(getState(await restartDevice(device)).status).toBe('signedOut');
  });

  it('counts the idle time from the last activity before the restart', async () => {
    const device = await startDevice();
    await advanceTime(4 * MINUTE_MS);
    device.services.session.inactivity.recordActivity();
    await advanceTime();

    expect(getState(await restartDevice(device, 4 * MINUTE_MS)).status).toBe('signedIn');
  });
});

describe('inactivity', () => {
  it('signs out after 5 minutes', async () => {
    const device = await startDevice();

    await advanceTime(5 * MINUTE_MS);

    expect(getState(device)).toMatchObject({ status: 'signedOut', reason: 'inactivity' });
  });

  it('vibrates once at 4:30', async () => {
    const device = await startDevice();

    await advanceTime(4.9 * MINUTE_MS);

    expect(device.adapters.haptics.playedKinds).toEqual(['warning']);
  });

  it('does not count a request as activity', async () => {
    const device = await startDevice();
    await advanceTime(4 * MINUTE_MS);
    await device.services.synchronise();

    await advanceTime(MINUTE_MS);

    expect(getState(device).status).toBe('signedOut');
  });

  it.each([
    ['a touch', ({ services }: TestDevice) => services.session.inactivity.recordActivity()],
    ['the return to the foreground', ({ services }: TestDevice) => services.synchronise()],
    ['the background task', ({ services }: TestDevice) => services.runBackgroundSync()],
  ])('signs out on %s after 6 minutes with timers suspended', async (_, resume) => {
    const device = await startDevice();
    jest.setSystemTime(Date.now() + 6 * MINUTE_MS);

    await resume(device);

    expect(getState(device).status).toBe('signedOut');
  });
});

describe('sign-out', () => {
  it('leaves only the queue, keys, PIN state, branding and the last e-mail', async () => {
    const { services, adapters } = await startDevice({ customers: [createCustomer()] });
    await services.collections.submit(createCollectionInput());
    await services.totals.refreshTotals();
    adapters.connectivity.setIsOnline(false);
    await services.collections.submit(createCollectionInput());

    await services.session.signOut('manual');

    expect([listKeys(adapters.storage.entries), listKeys(adapters.keychain.entries)]).toEqual([
      ['branding', 'keys/current', 'last-email', 'pin/failures', 'queue/items/<id>'],
      ['encryption-key.<id>', 'enrolment.<id>'],
    ]);
  });

  it('leaves no customer rows when it interrupts the cache write', async () => {
    const customers = Array.from({ length: 600 }, () => createCustomer());
    const { services, adapters } = await startDevice({ customers });
    const unsubscribe = services.customerCache.store.subscribe(() => {
      unsubscribe();
      void Promise.resolve().then(() => services.session.signOut('manual'));
    });

    await services.customerCache.refresh();
    await advanceTime();

    expect(listKeys(adapters.storage.entries).filter((key) => key.startsWith('session/'))).toEqual([]);
  });

  it('deletes temporary files', async () => {
    const { services, adapters } = await startDevice({ isOnline: false });
    adapters.files.clearCount = 0;

    await services.session.signOut('manual');

    expect(adapters.files.clearCount).toBe(1);
  });

  it('ends the session on the server', async () => {
    const { services, http } = await startDevice();

    await services.session.signOut('manual');
    await advanceTime();

    expect(http.getRequests('POST /auth/logout')).toMatchObject([
      { headers: { authorization: 'Bearer test-access-token' } },
    ]);
  });
});
