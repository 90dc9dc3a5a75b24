import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGENT, NEW_AGENT } from '../support/logins';

test('sign-in and PIN setup', async ({ page, device, server, captureScreen }) => {
  await device.launchApp();
  await expect(page.getByAltText(/logo$/)).toBeVisible();
  await captureScreen('sign-in');

  await device.getButton('Forgot password?').click();
  await captureScreen('sign-in-forgot-password');
  await device.getButton(/^OK$/).click();

  await device.getField('E-mail').fill(NEW_AGENT.email);
  await device.getField('Password').fill('not the password');
  await device.getButton(/^Sign in$/).click();
  await expect(device.getText('Wrong e-mail or password.')).toBeVisible();
  await captureScreen('sign-in-error');

  await device.getField('Password').fill(NEW_AGENT.password);
  const code = await server.receiveCode(NEW_AGENT.email, () => device.getButton(/^Sign in$/).click());
  await device.getField(/code/).fill(code.slice(0, 3));
  await captureScreen('sign-in-code');

  await device.getField(/code/).fill(code === '000000' ? '000001' : '000000');
  await expect(device.getText(/That code isn’t right/)).toBeVisible();
  await captureScreen('sign-in-code-error');

  await device.getField(/code/).fill(code);
  await device.enterPin('123456');
  await expect(device.getText(/simple sequence/)).toBeVisible();
  await captureScreen('pin-setup-error');

  await device.enterPin('482913');
  await expect(device.getText('Repeat your PIN')).toBeVisible();
  await device.enterPin('482');
  await captureScreen('pin-setup-repeat');

  await device.enterPin('913');
  await expect(device.getText('0 collections')).toBeVisible();
  await captureScreen('home-empty');
});

test('settings', async ({ page, device, captureScreen }) => {
  await page.clock.install();
  await device.signIn(AGENT);
  await device.launchApp('/settings');
  await expect(device.getButton('Change PIN')).toBeVisible();
  await captureScreen('settings');

  await device.getButton('Sign out').click();
  await captureScreen('settings-sign-out');
  await device.getButton('Stay signed in').click();

  await device.getButton('Privacy').click();
  await captureScreen('settings-privacy');
  await device.getButton('Go back').click();

  await device.getButton('Change password').click();
  await device.getField(/^New password/).fill('short');
  await device.getButton('Save password').click();
  await captureScreen('settings-password-errors');
  await device.getButton('Go back').click();
  await device.getButton('Discard').click();

  await device.getButton('Change PIN').click();
  await device.enterPin(AGENT.pin!);
  await expect(device.getText('Choose a new PIN')).toBeVisible();
  await captureScreen('settings-new-pin');
  await device.enterPin('730194');
  await expect(device.getText('Repeat your PIN')).toBeVisible();
  await device.enterPin('730194');
  await expect(device.getText('PIN changed')).toBeVisible();
  await captureScreen('settings-pin-changed');

  await page.clock.fastForward('05:00');
  await expect(device.getText(/without activity/)).toBeVisible();
  await captureScreen('sign-in-after-inactivity');
});
