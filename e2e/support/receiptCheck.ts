import { expect, type Locator, type Page } from '@playwright/test';

import type { Device } from './Device';
import { collectCash, IDLE_AGENT } from './payments';
import { decodeQrCode } from './qrCode';

/** Collects `amount` in airplane mode, and returns the address in the provisional receipt's QR code. */
export async function scanProvisionalReceipt(device: Device, amount: string): Promise<string> {
  await device.signInAndEnrol(IDLE_AGENT);
  await device.setAirplaneMode(true);
  await collectCash(device, IDLE_AGENT.pin!, amount);
  await expect(device.getText(/^Provisional/)).toBeVisible();
  await device.page.getByRole('img', { name: /QR code/ }).scrollIntoViewIfNeeded();

  const receiptUrl = decodeQrCode(await device.page.screenshot({ animations: 'disabled' }));
  if (!receiptUrl) throw new Error('the provisional receipt shows no readable QR code');
  return receiptUrl;
}

export function getOutcomeHeading(page: Page): Locator {
  return page.getByRole('heading', { level: 1 });
}

export async function submitReceipt(page: Page, receiptUrl: string): Promise<void> {
  await page.goto(receiptUrl);
  await expect(getOutcomeHeading(page)).toHaveText('Not yet received');
  await page.getByRole('button', { name: 'Send it to the bank' }).click();
  await expect(getOutcomeHeading(page)).toHaveText('Received');
}
