import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGENT } from '../support/logins';

test('unknown route', async ({ device, captureScreen }) => {
  await device.signIn(AGENT);
  await device.launchApp('/unknown');
  await expect(device.getText('We can’t find that screen')).toBeVisible();
  await captureScreen('not-found');
});

test('inactivity warning', async ({ page, device, captureScreen }) => {
  await page.clock.install();
  await device.signIn(AGENT);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.clock.fastForward('04:31');
  await expect(device.getText('Touch to stay signed in')).toBeVisible();
  await captureScreen('inactivity-warning');
});
