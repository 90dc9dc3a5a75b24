import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGENT, findLogin } from '../support/logins';
import {
  chooseCustomer,
  collectCash,
  confirmPayment,
  enterAmount,
  findCustomer,
  PAYER_NAME,
} from '../support/payments';
import { replaceInResponses } from '../support/responses';

const PIN = AGENT.pin!;
const OTHER_BRANCH_AGENT = findLogin(({ name }) => name === 'Omar Said');
const LONG_NAME = 'Alexandria Wanjiru Nyambura Featherstonehaugh-Oyelaran Mwita';

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('collection steps', async ({ device, captureScreen }) => {
  await device.signInAndEnrol(AGENT);
  await device.getButton('Collect cash').click();
  await expect(device.getText('Recent')).toBeVisible();
  await captureScreen('collect-customer');
  await device.getButton(/^Show \d+ more$/).scrollIntoViewIfNeeded();
  await captureScreen('collect-customer-more');

  await device.getButton('New customer').click();
  await captureScreen('collect-new-customer');
  await device.getButton('Cancel').click();

  await chooseCustomer(device, 'Lydia Chebet');
  await captureScreen('collect-account-frozen');
  await device.getButton('Change customer').click();
  await chooseCustomer(device, 'Grace Wanjiru');
  await captureScreen('collect-account');

  await device.getButton(/^Business/).click();
  await enterAmount(device, '2400');
  await captureScreen('collect-amount');

  await device.setAirplaneMode(true);
  await device.getButton('Continue').click();
  await captureScreen('collect-confirm-offline');

  await confirmPayment(device);
  await device.enterPin('135790');
  await expect(device.getText('Wrong PIN')).toBeVisible();
  await captureScreen('collect-pin-wrong');

  await device.enterPin(PIN);
  await expect(device.getText('Provisional')).toBeVisible();
  await captureScreen('receipt-provisional');

  await device.setAirplaneMode(false);
  await expect(device.getText(/^Cash collected$/)).toBeVisible();
  await captureScreen('receipt-posted');
});

test('collection with a long name and the largest amount', async ({
  page,
  device,
  server,
  captureScreen,
}) => {
  await replaceInResponses(page, `${server.url}/{customers,transactions}{*,/*}`, { [PAYER_NAME]: LONG_NAME });
  await device.signInAndEnrol(AGENT);
  await device.getButton('Collect cash').click();
  await chooseCustomer(device, LONG_NAME);
  await enterAmount(device, '5000000');
  await captureScreen('collect-amount-above-limit');

  await device.getButton('Delete').click();
  await device.getButton('Continue').click();
  await captureScreen('collect-confirm-long');

  await confirmPayment(device);
  await captureScreen('collect-pin-long');
  await device.enterPin(PIN);
  await expect(device.getText('Receipt no.')).toBeVisible();
  await captureScreen('receipt-long');
});

test('refused collection', async ({ page, device, server, signInToApi, captureScreen }) => {
  await replaceInResponses(page, `${server.url}/customers{*,/*}`, { '"frozen"': '"active"' });
  await device.signIn(AGENT);
  await collectCash(device, PIN, '900', 'Lydia Chebet');
  await expect(device.getText('The bank refused this')).toBeVisible();
  await captureScreen('receipt-failed');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.evaluate(() =>
    window.previewDevice!.fakes.storage.setItem('queue/items/lost', 'missing-key:AAAA'),
  );
  await device.launchApp('/sync');
  await expect(device.getText('can’t be read')).toBeVisible();
  await captureScreen('sync-unreadable');

  const { items } = await (await signInToApi(AGENT)).get('/transactions', { status: 'failed' });
  await device.launchApp(`/collect?originalTransactionId=${items[0].id}`);
  await expect(device.getText('Collecting again')).toBeVisible();
  await captureScreen('collect-again');
});

test('sync screen and repeat warning', async ({ device, server, captureScreen }) => {
  await device.signInAndEnrol(AGENT);
  await device.setAirplaneMode(true);
  await collectCash(device, PIN, '35');
  await device.getButton('Done').click();
  await device.getButton('Collect cash').click();
  await chooseCustomer(device, PAYER_NAME);
  await enterAmount(device, '35');
  await device.getButton('Continue').click();
  await captureScreen('collect-confirm-repeat');

  await device.launchApp('/sync');
  await expect(device.getText('Waiting for a connection')).toBeVisible();
  await captureScreen('sync-offline');

  await server.setFaults({ mode: 'refuse', pathPrefix: '/transactions/batch' });
  await device.setAirplaneMode(false);
  await expect(device.getText('Last error')).toBeVisible();
  await captureScreen('sync-error');

  await server.setFaults({ mode: 'none' });
  await device.runBackgroundTask();
  await expect(device.getText('Everything is synced')).toBeVisible();
  await captureScreen('sync-empty');
});

test('customer screens', async ({ device, server, signInToApi, captureScreen }) => {
  const api = await signInToApi(AGENT);
  const otherBranchCustomer = await findCustomer(await signInToApi(OTHER_BRANCH_AGENT), 'Juma Salim');
  await device.signInAndEnrol(AGENT);
  await device.launchApp('/customers');
  await device.getField('Name, phone or ID number').fill('Xavier');
  await expect(device.getText('No customer found')).toBeVisible();
  await captureScreen('customers-empty');

  await server.setFaults({ mode: 'refuse', pathPrefix: '/customers' });
  await device.getField('Name, phone or ID number').fill('Quentin');
  await expect(device.getButton('Retry')).toBeVisible();
  await captureScreen('customers-error');

  await server.setFaults({ mode: 'delay', delayMs: 10_000, pathPrefix: '/customers' });
  await device.getField('Name, phone or ID number').fill('Ulrich');
  await captureScreen('customers-loading');

  await server.setFaults({ mode: 'none' });
  await chooseCustomer(device, 'Grace Wanjiru');
  await expect(device.getText('Customer since')).toBeVisible();
  await captureScreen('customer-detail');

  await device.launchApp(`/customers/${otherBranchCustomer.id}`);
  await expect(device.getText('Another branch’s customer')).toBeVisible();
  await captureScreen('customer-detail-other-branch');

  await device.setAirplaneMode(true);
  await device.launchApp(`/customers/${(await findCustomer(api, 'Lydia Chebet')).id}`);
  await expect(device.getText('You are offline')).toBeVisible();
  await captureScreen('customer-detail-offline');
});
