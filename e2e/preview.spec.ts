import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { AGENT } from './support/logins';

test.use({ viewport: { width: 1440, height: 900 }, permissions: ['clipboard-read', 'clipboard-write'] });

const getApp = (page) => page.frameLocator('iframe');

async function submitCredentials(page) {
  await getApp(page).getByRole('textbox', { name: 'E-mail' }).fill(AGENT.email);
  await getApp(page).getByRole('textbox', { name: 'Password' }).fill(AGENT.password);
  await getApp(page).getByRole('button', { name: 'Sign in', exact: true }).click();
}

async function pasteCodeFromInbox(page) {
  await page.getByRole('button', { name: /^Copy code/ }).click();
  await getApp(page).getByRole('textbox', { name: '6-digit code' }).press('ControlOrMeta+V');
}

test.beforeEach(({ device }) => device.launchApp());

test('shows the app at the width of a phone', async ({ page }) => {
  await expect(page.locator('iframe')).toHaveCSS('width', '390px');
});

test('signs in with the code copied from the inbox', async ({ page }) => {
  await submitCredentials(page);

  await pasteCodeFromInbox(page);

  await expect(getApp(page).getByText('Cash collected today')).toBeVisible();
});

test("applies the panel's airplane mode to the app", async ({ page }) => {
  await page.getByRole('switch', { name: 'Airplane mode' }).check();

  await submitCredentials(page);

  await expect(
    getApp(page)
      .getByRole('alert')
      .filter({ hasText: /connection/i }),
  ).toBeVisible();
});

test('shows a shared receipt in the panel', async ({ page }) => {
  await submitCredentials(page);
  await pasteCodeFromInbox(page);
  await getApp(page).getByRole('button', { name: 'History' }).first().click();
  await getApp(page)
    .getByRole('button', { name: /Posted/ })
    .first()
    .click();

  await getApp(page).getByRole('button', { name: 'Share' }).click();

  await expect(page.getByRole('region', { name: 'Share sheet' }).getByRole('img')).toBeVisible();
});
