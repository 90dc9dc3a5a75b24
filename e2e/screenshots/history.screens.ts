import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGENT, NEW_AGENT, SUPERVISOR } from '../support/logins';

test('History and transaction detail', async ({ page, device, captureScreen }) => {
  await device.signIn(AGENT);
  await device.launchApp('/history');
  await expect(device.getButton(/Lydia Chebet/)).toBeVisible();
  await captureScreen('history');

  await device
    .getButton(/Posted, Collection/)
    .first()
    .click();
  await expect(device.getButton('Share')).toBeVisible();
  await captureScreen('history-detail');
  await device.getButton('View customer').scrollIntoViewIfNeeded();
  await captureScreen('history-detail-end');
  await device.getButton('Go back').click();

  await device.getButton(/Lydia Chebet/).click();
  await expect(device.getButton('Share')).toBeVisible();
  await captureScreen('history-detail-failed');
  await device.getButton('Go back').click();

  await device.setAirplaneMode(true);
  await page.getByRole('radio', { name: 'Collections' }).click();
  await expect(device.getText('Showing what is on this phone.')).toBeVisible();
  await captureScreen('history-offline');
});

test('History filters', async ({ page, device, captureScreen }) => {
  const chooseOption = (name: string) => page.getByRole('radio', { name }).last().click();
  await device.signIn(SUPERVISOR);
  await device.launchApp('/history?scope=branch');
  await expect(device.getButton(/Lydia Chebet/)).toBeAttached();
  await captureScreen('history-branch');

  await device.getButton(/^Filters$/).click();
  await chooseOption('This month');
  await captureScreen('history-filters');
  await device.getButton(/^Agent, Any agent/).click();
  await captureScreen('history-filters-agent');
  await chooseOption(AGENT.name);
  await device.getField('Lowest amount').fill('1000');
  await device.getButton('Show results').click();
  await expect(device.getText(/^\d+ transactions$/)).toBeVisible();
  await captureScreen('history-filtered');

  await device.getButton(/^Filters$/).click();
  await chooseOption('Choose dates');
  await device.getField('First date, day').fill('31');
  await device.getButton('Show results').click();
  await captureScreen('history-filters-invalid');

  await chooseOption('Any date');
  await chooseOption('Pending sync');
  await device.getButton('Show results').click();
  await expect(device.getButton('Clear filters')).toBeVisible();
  await captureScreen('history-no-matches');
});

test('History without rows', async ({ device, server, signInToApi, captureScreen }) => {
  await (await signInToApi(NEW_AGENT)).post('/auth/pin', { pin: '482913' });
  await device.signIn(NEW_AGENT);
  await device.launchApp('/history');
  await expect(device.getText('No transactions yet')).toBeVisible();
  await captureScreen('history-empty');

  await server.setFaults({ mode: 'refuse', pathPrefix: '/transactions' });
  await device.launchApp('/history');
  await expect(device.getText('History could not be loaded')).toBeVisible();
  await captureScreen('history-error');

  await server.setFaults({ mode: 'delay', delayMs: 10_000, pathPrefix: '/transactions' });
  await device.launchApp('/history');
  await expect(device.page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen('history-loading');
});
