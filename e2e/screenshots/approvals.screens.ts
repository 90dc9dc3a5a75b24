import { expect } from '@playwright/test';

import { COVERING_SUPERVISOR } from '../support/cash';
import { test } from '../support/fixtures';
import { AGENT, NEW_AGENT, SUPERVISOR } from '../support/logins';

test('Approvals that are blocked', async ({ page, device, captureScreen }) => {
  await device.signIn(SUPERVISOR);
  await device.getButton(/^Approvals/).click();
  await expect(device.getButton(/^Wanjiru Grocers/)).toBeAttached();
  await captureScreen('approvals');

  await device.getButton(/^Wanjiru Grocers/).click();
  await expect(page.getByRole('img', { name: 'Document 3' })).toBeAttached();
  await captureScreen('approval-above-limit');
  await device.getButton('Repayment schedule').click();
  await captureScreen('approval-schedule');
  await device.getButton('Close').click();
  await device.getButton('Go back').click();

  await device.getButton(/^Atieno Fabrics, KES/).click();
  await expect(device.getButton(/merchant isn’t approved/)).toBeVisible();
  await captureScreen('approval-two-blockers');
  await device.getButton(/merchant isn’t approved/).click();
  await expect(page.getByRole('img', { name: 'Shop photo' })).toBeAttached();
  await captureScreen('approval-merchant');
  await device.setAirplaneMode(true);
  await expect(device.getText('Reconnect to decide.')).toBeVisible();
  await captureScreen('approval-offline');
});

test('Deciding a submission', async ({ page, device, captureScreen }) => {
  await device.signIn(COVERING_SUPERVISOR);
  await device.launchApp('/approvals');
  await expect(device.getButton(/^Salim Fish Grill/)).toBeVisible();
  await captureScreen('approvals-covering');

  await device.getButton(/^Winnie Akinyi/).click();
  await expect(page.getByRole('img', { name: 'Customer' })).toBeAttached();
  await captureScreen('approval-account-opening');
  await device.getButton('View ID front').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'ID front' })).toBeVisible();
  await captureScreen('photo-viewer');
  await device.getButton('Zoom in').click();
  await captureScreen('photo-viewer-zoomed');
  await device.getButton('Close').click();

  await device.getButton('Reject').click();
  await device.getButton('Continue').click();
  await captureScreen('approval-reject');
  await device.getField('Reason').fill('The ID photo is blurred');
  await device.getButton('Close').click();
  await device.getButton('Go back').click();
  await expect(device.getText('Discard this rejection?')).toBeVisible();
  await captureScreen('approval-discard');
  await device.getButton('Keep editing').click();
  await device.getButton('Approve').click();
  await captureScreen('approval-pin');
  await device.enterPin(COVERING_SUPERVISOR.pin!);
  await expect(device.getText('Approved by you')).toBeVisible();
  await captureScreen('approval-approved');

  await device.getButton('Done').click();
  await page.getByRole('radio', { name: 'Decided' }).click();
  await expect(device.getButton(/^Felix Kiptoo/)).toBeVisible();
  await captureScreen('approvals-decided');
});

test('My submissions', async ({ page, device, captureScreen }) => {
  await device.signIn(AGENT);
  await device.launchApp('/submissions');
  await expect(device.getButton(/^Felix Kiptoo/)).toBeVisible();
  await captureScreen('submissions');

  await device.getButton(/^Felix Kiptoo/).click();
  await expect(page.getByRole('img', { name: 'Customer' })).toBeAttached();
  await captureScreen('submission-rejected');
  await device.getButton('Go back').click();
  await device.getButton(/^Wanjiru Grocers.*Submitted/).click();
  await expect(page.getByRole('img', { name: 'Document 3' })).toBeAttached();
  await captureScreen('submission-waiting');

  await device.launchApp('/customers');
  await device.getButton(/Grace Wanjiru/).click();
  await device
    .getButton(/^Wanjiru Grocers/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('customer-merchants-and-loans');
});

test('My submissions, empty', async ({ device, captureScreen, signInToApi }) => {
  await (await signInToApi(NEW_AGENT)).post('/auth/pin', { pin: AGENT.pin });
  await device.signIn(NEW_AGENT);
  await device.launchApp('/submissions');
  await expect(device.getText('No submissions yet')).toBeVisible();
  await captureScreen('submissions-empty');
});
