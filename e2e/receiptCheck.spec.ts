import { expect, type Page } from '@playwright/test';

import { test as baseTest } from './support/fixtures';
import { IDLE_AGENT, listTodayTransactions } from './support/payments';
import { scanProvisionalReceipt, submitReceipt } from './support/receiptCheck';

const test = baseTest.extend<{ customerPage: Page }>({
  /** The customer's own browser, which runs no script. */
  customerPage: async ({ browser }, use) => {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await use(await context.newPage());
    await context.close();
  },
});

test('a provisional receipt posts the collection after the device is erased', async ({
  device,
  customerPage,
  signInToApi,
}) => {
  const api = await signInToApi(IDLE_AGENT);
  const receiptUrl = await scanProvisionalReceipt(device, '20');
  await device.page.evaluate(() => localStorage.clear());
  await device.launchApp();
  await expect(device.getButton(/^Sign in$/)).toBeVisible();
  expect(await listTodayTransactions(api)).toEqual([]);

  await submitReceipt(customerPage, receiptUrl);

  expect(await listTodayTransactions(api)).toMatchObject([{ status: 'posted', amountMinor: 2_000 }]);
});

test('a collection that the customer and the device both send is one record', async ({
  device,
  customerPage,
  signInToApi,
}) => {
  await submitReceipt(customerPage, await scanProvisionalReceipt(device, '20'));

  await device.setAirplaneMode(false);

  await expect(device.getText(/^Posted$/)).toBeVisible();
  expect(await listTodayTransactions(await signInToApi(IDLE_AGENT))).toMatchObject([
    { status: 'posted', amountMinor: 2_000 },
  ]);
});
