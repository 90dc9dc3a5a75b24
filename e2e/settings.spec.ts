import { expect } from '@playwright/test';

import type { Device } from './support/Device';
import { test } from './support/fixtures';
import { AGENT } from './support/logins';

const NEW_PIN = '730194';

async function openSettings(device: Device) {
  await device.signIn(AGENT);
  await device.getButton('Open menu').click();
  await device.getButton('Settings').click();
}

test('a changed PIN replaces the old one', async ({ device, signInToApi }) => {
  await openSettings(device);
  await device.getButton('Change PIN').click();
  await device.enterPin(AGENT.pin!);
  await expect(device.getText('Choose a new PIN')).toBeVisible();
  await device.enterPin(NEW_PIN);
  await expect(device.getText('Repeat your PIN')).toBeVisible();
  await device.enterPin(NEW_PIN);
  await expect(device.getText('PIN changed')).toBeVisible();

  const api = await signInToApi(AGENT);
  expect((await api.send('POST', '/auth/pin/verify', { pin: AGENT.pin })).status).toBe(403);
  expect((await api.send('POST', '/auth/pin/verify', { pin: NEW_PIN })).status).toBe(200);
});

test('a changed password signs the agent in after sign-out', async ({ page, device }) => {
  const newPassword = crypto.randomUUID();
  await openSettings(device);
  await device.getButton('Change password').click();
  await device.getField('Current password').fill(AGENT.password);
  await device.getField(/^New password/).fill(newPassword);
  await device.getField('Repeat new password').fill(newPassword);
  await device.getButton('Save password').click();
  await device.getButton('Done').click();
  await device.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await device.signIn({ email: AGENT.email, password: newPassword });

  await expect(device.getText('Cash collected today')).toBeVisible();
});
