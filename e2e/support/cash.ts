import { expect, type Locator } from '@playwright/test';

import type { Device } from './Device';
import { findLogin } from './logins';

export const HARBOUR_AGENT = findLogin(({ name }) => name === 'Omar Said');
export const HARBOUR_SUPERVISOR = findLogin(({ name }) => name === 'Faith Kamau');
export const COVERING_SUPERVISOR = findLogin(({ name }) => name === 'Samuel Njoroge');

/** The black banner of Cash handover or Branch cash. */
export function getCashTotal({ page }: Device): Locator {
  return page.getByTestId('cash-total').filter({ visible: true });
}

export function getSummaryCard({ page }: Device, name: string): Locator {
  return page.getByRole('group', { name, exact: true }).filter({ visible: true });
}

/** Leads from Home to a destination of the menu, without restarting the app. */
export async function openFromMenu(device: Device, label: string): Promise<void> {
  await device.getButton('Open menu').click();
  await device
    .getButton(new RegExp(`^${label}$`))
    .last()
    .click();
}

export async function submitPin(device: Device, pin: string): Promise<void> {
  await expect(device.getText('Enter your PIN')).toBeVisible();
  await device.enterPin(pin);
}

/** Leads from the filled amount step back to the cash screen. */
export async function confirmHandover(device: Device, pin: string): Promise<void> {
  await device.getButton('Continue').click();
  await device.getButton(/^Confirm$/).click();
  await submitPin(device, pin);
  await device.getButton('Done').click();
}

export async function openApproval(device: Device, rowName: RegExp): Promise<void> {
  await device.launchApp('/approvals');
  await device.getButton(rowName).click();
}

export async function approveRequest(device: Device, pin: string, rowName: RegExp): Promise<void> {
  await openApproval(device, rowName);
  await device.getButton(/^Approve$/).click();
  await submitPin(device, pin);
  await expect(device.getText('Approved by you')).toBeVisible();
}
