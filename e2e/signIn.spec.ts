import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { AGENT, NEW_AGENT } from './support/logins';

test('acceptance check 1: the first sign-in and PIN setup lead to a branded Home with zero totals', async ({
  page,
  device,
  server,
}) => {
  const { bankName } = await (await page.request.get(`${server.url}/branding`)).json();

  await device.signIn(NEW_AGENT);
  await device.enterPin('482913');
  await expect(device.getText('Repeat your PIN')).toBeVisible();
  await device.enterPin('482913');

  await expect(page.getByRole('heading', { name: bankName })).toBeVisible();
  await expect(page.getByAltText(`${bankName} logo`)).not.toHaveJSProperty('naturalWidth', 0);
  await expect(device.getText(/^KES\s0\.00$/)).toBeVisible();
  await expect(device.getText('0 collections')).toBeVisible();
});

test('acceptance check 5: five minutes without activity on Home lead to Sign in', async ({
  page,
  device,
}) => {
  await page.clock.install();
  await device.signIn(AGENT);
  await expect(device.getText('Cash collected today')).toBeVisible();

  await page.clock.fastForward('05:00');

  await expect(device.getText('You were signed out after 5 minutes without activity.')).toBeVisible();
  await expect(device.getField('E-mail')).toHaveValue(AGENT.email);
  await expect(page.getByText('Cash collected today')).toHaveCount(0);
});

test('a touch on Home restarts the five minutes', async ({ page, device }) => {
  await page.clock.install();
  await device.signIn(AGENT);

  await page.clock.fastForward('04:00');
  await device.getText('Cash collected today').click();
  await page.clock.fastForward('04:00');
  await device.getButton('Open menu').click();

  await expect(device.getButton('Settings')).toBeVisible();
});
