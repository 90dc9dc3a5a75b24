import { createFakeAdapters, type FakeAdapters } from '@/dev/fakes/createFakeAdapters';
import type { CustomerSummary, Profile, Transaction } from '@/lib/api/types';
import { mergeLocalTransactions } from '@/lib/queue/localTransactions';
import { createServices, type Services } from '@/lib/services';

import { createDefaultStubs } from './defaultStubs';
import { createProfile, TEST_PIN } from './factories';
import { HttpStub, type Stubs } from './httpStub';

export const TEST_API_URL = 'https://api.bank.test';

export interface TestDeviceOptions {
  /** Null leaves the device signed out. */
  agent?: Profile | null;
  isEnrolled?: boolean;
  isOnline?: boolean;
  /** The customer cache, all of it listed as recent. */
  customers?: CustomerSummary[];
  stubs?: Stubs;
}

export interface TestDevice {
  adapters: FakeAdapters;
  http: HttpStub;
  services: Services;
  /** On a signed-out device, the agent that the default stubs sign in. */
  agent: Profile;
}

/** Runs everything that is ready, and the timers that fall due within `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function signIn(
  { services, http }: TestDevice,
  agent: Profile,
  stubs: Stubs = {},
): Promise<void> {
  http.stubAll({ ...createDefaultStubs(agent), ...stubs });
  const challengeId = await services.session.requestCode({ email: agent.email, password: 'unchecked' });
  await services.signIn({ challengeId, code: '000000' });
  await advanceTime();
}

/** Starts the real services, without React, on fake adapters and stubbed HTTP. */
export async function startDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const { isEnrolled = true, isOnline = true, customers, stubs = {} } = options;
  const agent = options.agent ?? createProfile();

  const http = new HttpStub();
  const adapters = createFakeAdapters({ fetch: http.fetch });
  const services = createServices({ apiUrl: TEST_API_URL, adapters });
  const device = { adapters, http, services, agent };
  await services.start();

  // The other stubs apply after sign-in, so that sign-in neither fails on them nor consumes them.
  const signInKeys = ['GET /branding', 'GET /customers/cache', 'POST /auth/verify'];
  const signInStubs = {
    ...createDefaultStubs(agent, customers),
    ...Object.fromEntries(Object.entries(stubs).filter(([key]) => signInKeys.includes(key))),
  };
  http.stubAll(signInStubs);
  if (options.agent !== null) {
    await signIn(device, agent, signInStubs);
    if (isEnrolled && agent.hasPin) await services.pin.verifyOnline(TEST_PIN);
  }
  http.stubAll(stubs);

  if (!isOnline) {
    void Promise.allSettled([services.totals.refreshTotals()]);
    await advanceTime();
    adapters.connectivity.setIsOnline(false);
  }
  http.requests = [];
  return device;
}

/** Stops the app and launches it again, `downtimeMs` later, on the same storage and keychain. */
export async function restartDevice(device: TestDevice, downtimeMs = 0): Promise<TestDevice> {
  device.services.stop();
  jest.setSystemTime(Date.now() + downtimeMs);
  const { keychain, storage, connectivity } = device.adapters;
  const adapters = createFakeAdapters({ fetch: device.http.fetch, keychain, storage });
  adapters.connectivity.setIsOnline(connectivity.isOnline);
  const services = createServices({ apiUrl: TEST_API_URL, adapters });
  await services.start();
  return { ...device, adapters, services };
}

/** What the screens show the signed-in agent of the device's own collections. */
export function listLocalTransactions({ queue, collections, session }: Services): Transaction[] {
  const { items } = queue.contents.getState();
  return mergeLocalTransactions(items, collections.storedTransactions.getState(), session.getAgentId());
}
