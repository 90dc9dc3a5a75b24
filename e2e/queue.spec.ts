import { expect } from '@playwright/test';

import type { Device } from './support/Device';
import { test } from './support/fixtures';
import { findLogin } from './support/logins';
import { collectCash, IDLE_AGENT, listTodayTransactions, PAYER_NAME } from './support/payments';

const NEXT_AGENT = findLogin(({ name }) => name === 'Omar Said');
const INACTIVITY_TIMEOUT_MS = 5 * 60_000;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** Ends on Home, in airplane mode. */
async function queueCollection(device: Device, amount: string): Promise<void> {
  await device.signInAndEnrol(IDLE_AGENT);
  await device.setAirplaneMode(true);
  await collectCash(device, IDLE_AGENT.pin!, amount);
  await device.getButton('Done').click();
  await expect(device.getText('1 collection waiting to sync')).toBeVisible();
}

async function signOut(device: Device): Promise<void> {
  await device.getButton('Open menu').click();
  await device.getButton('Sign out').click();
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(device.getButton(/^Sign in$/)).toBeVisible();
}

async function listStoredKeys(device: Device, store: 'storage' | 'keychain'): Promise<string[]> {
  const keys = Object.keys(await device.getStoredEntries(store));
  return keys.map((key) => key.replace(UUID_PATTERN, '<id>')).sort();
}

test('a queued collection posts with nobody signed in after the idle sign-out', async ({
  page,
  device,
  signInToApi,
}) => {
  await page.clock.install();
  await queueCollection(device, '20');
  await page.clock.fastForward(INACTIVITY_TIMEOUT_MS);
  await expect(device.getButton(/^Sign in$/)).toBeVisible();
  await expect(device.getText('1 collection waiting to sync')).toBeVisible();

  await device.setAirplaneMode(false);

  await expect(device.getText('waiting to sync')).toBeHidden();
  await expect(device.getButton(/^Sign in$/)).toBeVisible();
  expect(await listTodayTransactions(await signInToApi(IDLE_AGENT))).toMatchObject([
    { status: 'posted', amountMinor: 2_000 },
  ]);
});

test('one agent’s queued collection is neither shown nor credited to the next', async ({
  device,
  server,
  signInToApi,
}) => {
  await queueCollection(device, '40');
  await signOut(device);
  await server.setFaults({ mode: 'refuse', pathPrefix: '/transactions/batch' });
  await device.setAirplaneMode(false);

  await device.signIn(NEXT_AGENT);
  await expect(device.getText(/^0 collections$/)).toBeVisible();
  await expect(device.getText('waiting to sync')).toBeHidden();
  await expect(device.getText(PAYER_NAME)).toBeHidden();
  await server.setFaults({ mode: 'none' });
  await device.launchApp();

  const firstAgentApi = await signInToApi(IDLE_AGENT);
  await expect
    .poll(() => listTodayTransactions(firstAgentApi))
    .toMatchObject([{ status: 'posted', amountMinor: 4_000 }]);
  await expect(device.getText(/^0 collections$/)).toBeVisible();
  await expect(device.getText(PAYER_NAME)).toBeHidden();
});

test('after sign-out the device holds only the encrypted queue, keys, PIN state, branding and last e-mail', async ({
  device,
}) => {
  await queueCollection(device, '20');

  await signOut(device);

  await expect
    .poll(() => listStoredKeys(device, 'storage'))
    .toEqual(['branding', 'keys/current', 'last-email', 'pin/failures', 'queue/items/<id>']);
  expect(await listStoredKeys(device, 'keychain')).toEqual(['encryption-key.<id>', 'enrolment.<id>']);
  expect(JSON.stringify(await device.getStoredEntries('storage'))).not.toMatch(/Mwangi|amountMinor/);
});
