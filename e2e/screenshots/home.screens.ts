import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGENT, SUPERVISOR } from '../support/logins';
import { collectCash } from '../support/payments';

test("a supervisor's Home and menu", async ({ device, captureScreen }) => {
  await device.signInAndEnrol(SUPERVISOR);
  await captureScreen('home-supervisor');

  await device.getButton('Open menu').click();
  await captureScreen('menu');
});

test("an agent's Home on a new phone, then offline", async ({ device, captureScreen }) => {
  await device.signIn(AGENT);
  await expect(device.getText(/of daily limit/)).toBeVisible();
  await captureScreen('home-new-phone');

  await device.getButton(/Confirm your PIN/).click();
  await captureScreen('confirm-pin');

  await device.enterPin(AGENT.pin!);
  await expect(device.getText('Works without a connection')).toBeVisible();
  await captureScreen('home');

  await device.setAirplaneMode(true);
  await expect(device.getText(/You are offline/)).toBeVisible();
  await captureScreen('home-offline');
});

test('a waiting collection on Home and through sign-out', async ({ page, device, captureScreen }) => {
  await device.signInAndEnrol(SUPERVISOR);
  await device.setAirplaneMode(true);
  await collectCash(device, SUPERVISOR.pin!, '2400');
  await device.getButton('Done').click();
  await expect(device.getButton('1 collection waiting to sync')).toBeVisible();
  await captureScreen('home-waiting');

  await device.getButton('Open menu').click();
  await device.getButton('Sign out').click();
  await captureScreen('sign-out-waiting');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(device.getButton('Retry now')).toBeVisible();
  await captureScreen('sign-in-waiting');
});

test('Home while loading and after a failed load', async ({ device, server, captureScreen }) => {
  await server.setFaults({ mode: 'delay', delayMs: 14_000, pathPrefix: '/transactions' });
  await device.signIn(AGENT);
  await expect(device.getText('Cash collected today')).toBeVisible();
  await captureScreen('home-loading');

  await server.setFaults({ mode: 'refuse', pathPrefix: '/transactions' });
  await device.launchApp();
  await expect(device.getButton('Retry today’s total')).toBeVisible({ timeout: 15_000 });
  await captureScreen('home-error');
});

test('Home with long names, the largest total and a light brand colour', async ({
  page,
  device,
  captureScreen,
}) => {
  await page.route('**/branding', async (route) => {
    const response = await route.fetch();
    const branding = await response.json();
    const bankName = 'The Co-operative Savings and Credit Bank of the Rift Valley';
    await route.fulfill({
      response,
      json: { ...branding, bankName, primaryColor: '#FFC933', logoUrl: null },
    });
  });
  await page.route('**/transactions/totals', async (route) => {
    const response = await route.fetch();
    const totals = await response.json();
    await route.fulfill({
      response,
      json: { ...totals, collectionAmountMinor: 200_000_000, collectionCount: 148 },
    });
  });
  await device.signInAndEnrol(AGENT);
  await expect(device.getText('100% of daily limit')).toBeVisible();
  await captureScreen('home-extremes');
});
