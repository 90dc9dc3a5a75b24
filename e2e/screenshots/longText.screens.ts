import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGENT, SUPERVISOR } from '../support/logins';
import { replaceInResponses } from '../support/responses';

const LONG_TEXTS = {
  [AGENT.name]: 'Maximilian Kipchumba Abdirahman-Mwakalinga Ochieng Odhiambo',
  [SUPERVISOR.name]: 'Anastasia Nyokabi Wambui Chepkemoi-Vandenberghe Akinyi Okoro',
  'Grace Wanjiru': 'Alexandria Wanjiru Nyambura Featherstonehaugh-Oyelaran Mwita',
  'Wanjiru Grocers': 'Wanjiru and Daughters Wholesale Grocers and General Supplies',
  'Market Street': 'Market Street and Central Railway Station Business District',
  'Stock for the new term': 'Stock for the new school term, a second freezer, and repairs to the roof',
};

test.beforeEach(({ page, server }) => replaceInResponses(page, `${server.url}/**`, LONG_TEXTS));
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('an agent’s screens with long text', async ({ device, captureScreen }) => {
  await device.signIn(AGENT);
  await device.getButton('Open menu').click();
  await captureScreen('menu-long');
  await device.getButton(/^Settings$/).click();
  await expect(device.getButton('Change PIN')).toBeVisible();
  await captureScreen('settings-long');

  await device.launchApp('/customers');
  await device.getField('Name, phone or ID number').fill('Wanjiru');
  await expect(device.getButton(/^Alexandria/)).toBeVisible();
  await captureScreen('customers-long');
  await device.getButton(/^Alexandria/).click();
  await expect(device.getText('Customer since')).toBeVisible();
  await captureScreen('customer-detail-long');

  await device.launchApp('/submissions');
  await expect(device.getButton(/^Wanjiru and.*Submitted/)).toBeVisible();
  await captureScreen('submissions-long');

  await device.launchApp('/loan-application');
  await device.getButton(/^Wanjiru and/).click();
  await captureScreen('loan-business-long');

  await device.launchApp('/cash/handovers');
  await device.getButton('Received').first().click();
  await expect(device.getButton('Share')).toBeVisible();
  await captureScreen('handover-receipt-long');
});

test('a supervisor’s screens with long text', async ({ page, device, captureScreen }) => {
  await device.signIn(SUPERVISOR);
  await expect(device.getText(/of daily limit/)).toBeVisible();
  await captureScreen('home-long');

  await device.getButton(/^Approvals/).click();
  await page.getByRole('radio', { name: /^Loans/ }).click();
  await device.getButton(/^Wanjiru and/).scrollIntoViewIfNeeded();
  await captureScreen('approvals-long');
  await device.getButton(/^Wanjiru and/).click();
  await expect(device.getButton('Repayment schedule')).toBeVisible();
  await captureScreen('approval-long');

  await device.launchApp('/history?scope=branch');
  await expect(device.getButton(/Lydia Chebet/)).toBeAttached();
  await captureScreen('history-long');
});
