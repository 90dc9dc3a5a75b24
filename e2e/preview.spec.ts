import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { AGENT } from './support/logins';

test.use({ viewport: { width: 1440, height: 900 }, permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page, device }) => {
  await device.launchApp();
  await page.frameLocator('iframe').getByRole('textbox', { name: 'E-mail' }).fill(AGENT.email);
  await page.frameLocator('iframe').getByRole('textbox', { name: 'Password' }).fill(AGENT.password);
});

test('signs in with the code copied from the inbox', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Sign in', exact: true }).click();

  await page.getByRole('button', { name: /^Copy code/ }).click();
  await app.getByRole('textbox', { name: '6-digit code' }).press('ControlOrMeta+V');

  await expect(app.getByText('Cash collected today')).toBeVisible();
});

test("applies the panel's airplane mode to the app", async ({ page }) => {
  const app = page.frameLocator('iframe');

  await page.getByRole('switch', { name: 'Airplane mode' }).check();
  await app.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(app.getByRole('alert').filter({ hasText: /connection/i })).toBeVisible();
});
