import { createCollectionInput, createProfile, TEST_PIN } from '@/__tests__/support/factories';
import { failWithNetworkError, neverRespond, respondWithError } from '@/__tests__/support/httpStub';
import {
  advanceTime,
  restartDevice,
  signIn,
  startDevice,
  type TestDevice,
} from '@/__tests__/support/testDevice';

const WRONG_PIN = '905172';

const enterWrongPin = ({ services }: TestDevice) =>
  services.pin.approveCollection(WRONG_PIN).catch((error) => error);
const listReportedCounts = ({ http }: TestDevice) =>
  http.getRequests('PUT /auth/pin/failures').map(({ body }) => body.failureCount);

async function enterWrongPins(device: TestDevice, attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterWrongPin(device);
  await advanceTime();
}

describe('failure count', () => {
  it('locks the agent after five wrong PINs offline, across a restart', async () => {
    const firstLaunch = await startDevice({ isOnline: false });
    await enterWrongPins(firstLaunch, 3);
    const device = await restartDevice(firstLaunch);

    await enterWrongPins(device, 2);

    expect(device.services.session.store.getState()).toMatchObject({
      status: 'signedOut',
      reason: 'pinLocked',
    });
  });

  it('records no collection for a wrong PIN', async () => {
    const { services, http } = await startDevice();

    await expect(
      services.collections.submit(createCollectionInput({ pin: WRONG_PIN })),
    ).rejects.toMatchObject({
      attemptsLeft: 4,
    });

    expect([...services.queue.contents.getState().items, ...http.getRequests('POST /transactions')]).toEqual(
      [],
    );
  });

  it('locks at launch when the app was killed during the fifth check', async () => {
    const device = await startDevice({ stubs: { 'POST /auth/pin/verify': neverRespond } });
    await enterWrongPins(device, 4);
    void device.services.pin.verifyOnline(WRONG_PIN);
    await advanceTime();

    const { services } = await restartDevice(device);

    expect(services.session.store.getState()).toMatchObject({ status: 'signedOut', reason: 'pinLocked' });
  });

  it('allows no sixth guess among concurrent attempts', async () => {
    const device = await startDevice({ isOnline: false });
    [1, 2, 3, 4, 5].forEach(() => enterWrongPin(device));

    await expect(device.services.pin.approveCollection(TEST_PIN)).rejects.toMatchObject({
      kind: 'signedOut',
    });
  });

  it('checks no PIN when the count cannot be written', async () => {
    const device = await startDevice();
    device.adapters.storage.isFull = true;

    expect(await enterWrongPin(device)).toMatchObject({ code: 'storageFailed' });
  });

  it('resets after a correct PIN', async () => {
    const device = await startDevice({ isOnline: false });
    await enterWrongPins(device, 4);
    await device.services.pin.approveCollection(TEST_PIN);

    expect(await enterWrongPin(device)).toMatchObject({ attemptsLeft: 4 });
  });

  it('resets after a full sign-in', async () => {
    const device = await startDevice();
    await enterWrongPins(device, 5);
    await signIn(device, device.agent);

    expect(await enterWrongPin(device)).toMatchObject({ attemptsLeft: 4 });
  });

  it('is shared by online and on-device checks', async () => {
    const device = await startDevice();
    await enterWrongPins(device, 2);
    await device.services.pin.verifyOnline(WRONG_PIN).catch(() => {});

    expect(await enterWrongPin(device)).toMatchObject({ attemptsLeft: 1 });
  });

  it('uses no attempt when an online check has no connection', async () => {
    const device = await startDevice({ isOnline: false });
    await expect(device.services.pin.verifyOnline(WRONG_PIN)).rejects.toMatchObject({ kind: 'offline' });

    expect(await enterWrongPin(await restartDevice(device))).toMatchObject({ attemptsLeft: 4 });
  });

  it('signs out when the server locks the account', async () => {
    const { services } = await startDevice({
      stubs: { 'POST /auth/pin/verify': respondWithError(403, 'pin_locked') },
    });

    await expect(services.pin.verifyOnline(WRONG_PIN)).rejects.toMatchObject({ attemptsLeft: 0 });

    expect(services.session.store.getState()).toMatchObject({ status: 'signedOut', reason: 'pinLocked' });
  });
});

describe('reporting', () => {
  it('reports the absolute count on reconnect', async () => {
    const device = await startDevice({ isOnline: false });
    await enterWrongPins(device, 3);

    device.adapters.connectivity.setIsOnline(true);
    await advanceTime();

    expect(listReportedCounts(device)).toEqual([3]);
  });

  it('reports the fifth failure, which locks the account', async () => {
    const device = await startDevice();

    await enterWrongPins(device, 5);

    expect(listReportedCounts(device).at(-1)).toBe(5);
  });

  it('reports 0 after a correct PIN that follows a failure', async () => {
    const device = await startDevice();
    await enterWrongPins(device, 1);

    await device.services.pin.approveCollection(TEST_PIN);
    await advanceTime();

    expect(listReportedCounts(device)).toEqual([1, 0]);
  });

  it('does not delay a correct PIN behind a pending report', async () => {
    const device = await startDevice({ stubs: { 'PUT /auth/pin/failures': neverRespond } });
    await enterWrongPins(device, 1);

    await expect(device.services.pin.approveCollection(TEST_PIN)).resolves.toHaveProperty('signingKey');
  });
});

describe('enrolment', () => {
  it('enrols the device at PIN setup', async () => {
    const { services, adapters } = await startDevice({
      agent: createProfile({ hasPin: false, pinVersion: 0 }),
    });
    await services.pin.setUp(TEST_PIN);
    adapters.connectivity.setIsOnline(false);

    await expect(services.pin.approveCollection(TEST_PIN)).resolves.toMatchObject({ pinVersion: 1 });
  });

  it('learns of a PIN whose setup response was lost', async () => {
    const { services } = await startDevice({
      agent: createProfile({ hasPin: false, pinVersion: 0 }),
      stubs: { 'POST /auth/pin': failWithNetworkError, 'GET /auth/me': createProfile() },
    });

    await services.pin.setUp(TEST_PIN).catch(() => advanceTime());

    expect(services.session.getActiveSession().agent.hasPin).toBe(true);
  });

  it('enrols with the first online collection', async () => {
    const { services } = await startDevice({ isEnrolled: false });

    await expect(services.collections.submit(createCollectionInput())).resolves.toMatchObject({
      status: 'posted',
    });
  });

  it('refuses an offline collection on a device that is not enrolled', async () => {
    const { services } = await startDevice({ isEnrolled: false, isOnline: false });

    await expect(services.collections.submit(createCollectionInput())).rejects.toMatchObject({
      code: 'notEnrolled',
    });
  });

  it('outlives sign-out', async () => {
    const device = await startDevice();
    await device.services.session.signOut('manual');
    await signIn(device, device.agent);
    device.adapters.connectivity.setIsOnline(false);

    await expect(device.services.pin.approveCollection(TEST_PIN)).resolves.toHaveProperty('signingKey');
  });

  it('stops accepting the old PIN after a change on another device', async () => {
    const device = await startDevice();
    await device.services.session.signOut('manual');
    await signIn(device, createProfile({ pinVersion: 2 }));
    device.adapters.connectivity.setIsOnline(false);

    await expect(device.services.pin.approveCollection(TEST_PIN)).rejects.toMatchObject({
      code: 'notEnrolled',
    });
  });

  it('accepts the new PIN offline after a change', async () => {
    const { services, adapters } = await startDevice();
    await services.pin.change({ currentPin: TEST_PIN, newPin: '730518' });
    adapters.connectivity.setIsOnline(false);

    await expect(services.pin.approveCollection('730518')).resolves.toMatchObject({ pinVersion: 2 });
  });
});
