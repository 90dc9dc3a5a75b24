import { expect } from '@playwright/test';

import { COVERING_SUPERVISOR, getCashTotal, openApproval, openFromMenu, submitPin } from '../support/cash';
import { test } from '../support/fixtures';
import { AGENT, NEW_AGENT } from '../support/logins';
import { enterAmount } from '../support/payments';

const LONG_NAME = 'Wolfeschlegelsteinhausen Nyokabi Abdirahman-Mwakalinga Ochola';

test('Cash handover', async ({ device, secondDevice, captureScreen }) => {
  await device.signIn(AGENT);
  await openFromMenu(device, 'Cash handover');
  await expect(device.getButton('See all handovers')).toBeAttached();
  await captureScreen('cash');

  await device.setAirplaneMode(true);
  await captureScreen('cash-offline');
  await device.setAirplaneMode(false);

  await device.getButton('Hand over cash').click();
  await enterAmount(device, '999999');
  await captureScreen('handover-above-cash-on-hand');
  await device.getButton(/^All on hand/).click();
  await captureScreen('handover-amount');
  await device.getButton('Continue').click();
  await captureScreen('handover-confirm');
  await device.getButton(/^Confirm$/).click();
  await captureScreen('handover-pin');
  await submitPin(device, AGENT.pin!);
  await expect(device.getText('Handover declared')).toBeVisible();
  await captureScreen('handover-declared');
  await device.getButton('Done').click();
  await expect(device.getText('Waiting to be counted')).toBeVisible();
  await captureScreen('cash-open-handover');

  await secondDevice.signIn(COVERING_SUPERVISOR);
  await openApproval(secondDevice, /^David Kim.*Handover/);
  await secondDevice.getButton('Reject').click();
  await secondDevice.getField('Amount counted').fill('5000');
  await secondDevice.getButton('The count doesn’t match').click();
  await secondDevice.getButton('Continue').click();
  await submitPin(secondDevice, COVERING_SUPERVISOR.pin!);
  await expect(device.getButton('Declare again')).toBeVisible();
  await captureScreen('cash-rejected-handover');

  await device.getButton('See all handovers').click();
  await captureScreen('handovers');
  await device
    .getButton(/Received/)
    .first()
    .click();
  await expect(device.getButton('Share')).toBeVisible();
  await captureScreen('handover-receipt');
  await device.getButton('Go back').click();
  await device
    .getButton(/Rejected/)
    .first()
    .click();
  await expect(device.getText('Amount counted')).toBeVisible();
  await captureScreen('handover-receipt-rejected');
});

test('Reversal and cash return', async ({ page, device, captureScreen }) => {
  await device.signIn(AGENT);
  await device.launchApp('/history');
  const postedCollections = device.getButton(/Posted, Collection/);
  await postedCollections.nth(1).click();
  await expect(device.getButton(/Reversal requested/)).toBeVisible();
  await captureScreen('history-detail-reversal-requested');
  await device.getButton('Go back').click();

  await postedCollections.first().click();
  await device.getButton('Request reversal').click();
  await device.getButton('Wrong amount').click();
  await captureScreen('reversal-reason');
  await device.setAirplaneMode(true);
  await captureScreen('reversal-offline');
  await device.setAirplaneMode(false);

  await device.launchApp('/cash');
  await device.getButton(/^Lydia Chebet/).click();
  await expect(device.getText(/is owed to Lydia Chebet/)).toBeVisible();
  await captureScreen('history-detail-owed');
  await device.getButton('Cash returned or never taken').click();
  await page.getByRole('radio', { name: /^Returned/ }).click();
  await captureScreen('cash-return');
});

test('Branch cash and its approvals', async ({ device, captureScreen }) => {
  await device.signIn(COVERING_SUPERVISOR);
  await device.launchApp('/branch-cash');
  await expect(getCashTotal(device)).toBeVisible();
  await captureScreen('branch-cash');
  await device.getButton(/^Esther Achieng/).click();
  await expect(device.getText('Waiting to be counted')).toBeVisible();
  await captureScreen('branch-cash-agent');

  await device.getButton('Review the handover').click();
  await expect(device.getButton(/^Approve$/)).toBeVisible();
  await captureScreen('approval-handover');
  await device.getButton('Reject').click();
  await device.getField('Amount counted').fill('5000');
  await captureScreen('approval-handover-reject');

  await device.launchApp('/approvals');
  await device.page.getByRole('radio', { name: /^Reversals/ }).click();
  await device.getButton(/Reversal · David Kim/).click();
  await expect(device.getButton(/^Approve$/)).toBeVisible();
  await captureScreen('approval-reversal');
});

test('Cash with long names and large amounts', async ({ page, device, captureScreen }) => {
  const extremes = { agentName: LONG_NAME, isActive: false, owedToCustomersMinor: 200_000_000 };
  await page.route(/\/cash\/agents$/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.items[0], extremes, {
      cashOnHandMinor: 2_800_000_000,
      heldSince: '2026-01-05T08:00:00Z',
    });
    await route.fulfill({ response, json });
  });
  await page.route(/\/cash\?agentId/, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), ...extremes, cashOnHandMinor: -50_000_000, heldSince: null };
    await route.fulfill({ response, json });
  });
  await device.signIn(COVERING_SUPERVISOR);
  await openFromMenu(device, 'Branch cash');
  await expect(getCashTotal(device)).toBeVisible();
  await device.getButton(LONG_NAME).scrollIntoViewIfNeeded();
  await captureScreen('branch-cash-extremes');
  await device.getButton(LONG_NAME).click();
  await expect(device.getText('Owed by the branch')).toBeVisible();
  await captureScreen('branch-cash-agent-extremes');
});

test('Cash without figures', async ({ device, server, signInToApi, captureScreen }) => {
  await (await signInToApi(NEW_AGENT)).post('/auth/pin', { pin: '482913' });
  await device.signIn(NEW_AGENT);
  await device.launchApp('/cash');
  await expect(device.getText('No handovers yet')).toBeVisible();
  await captureScreen('cash-empty');

  await server.setFaults({ mode: 'refuse', pathPrefix: '/cash' });
  await device.launchApp('/cash');
  await expect(device.getButton('Retry')).toBeVisible();
  await captureScreen('cash-error');

  await server.setFaults({ mode: 'delay', delayMs: 10_000, pathPrefix: '/cash' });
  await device.getButton('Retry').click();
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await captureScreen('cash-loading');
});
