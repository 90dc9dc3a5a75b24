import { expect } from '@playwright/test';

import type { CustomerSummary, StoredTransaction } from '@/lib/api/types';

import type { ApiClient } from './ApiClient';
import type { Device } from './Device';
import { findLogin } from './logins';

/** Has a PIN, and no transaction on today's business date. */
export const IDLE_AGENT = findLogin(({ name }) => name === 'Esther Achieng');

/** A seeded Market Street customer with one active account. */
export const PAYER_NAME = 'Joseph Mwangi';

export async function findCustomer(api: ApiClient, fullName: string): Promise<CustomerSummary> {
  const { items } = await api.get('/customers', { q: fullName });
  return items[0];
}

export async function chooseCustomer(device: Device, fullName: string): Promise<void> {
  await device.getField('Name, phone or ID number').fill(fullName);
  await device.getButton(new RegExp(`^${fullName}`)).click();
}

/** Presses the keypad's keys for `amount`, such as `150.00`. */
export async function enterAmount(device: Device, amount: string): Promise<void> {
  for (const key of amount) {
    await device.getButton(key === '.' ? 'Decimal separator' : new RegExp(`^${key}$`)).click();
  }
}

/** Leads from the confirm step to the PIN step. */
export async function confirmPayment(device: Device): Promise<void> {
  await device.getButton(/^Confirm( anyway)?$/).click();
  await expect(device.getText('Enter your PIN')).toBeVisible();
}

/** Leads from Home to the PIN step, for a customer with one active account. */
export async function prepareCollection(
  device: Device,
  amount: string,
  fullName = PAYER_NAME,
): Promise<void> {
  await device.getButton(/^Collect cash$/).click();
  await chooseCustomer(device, fullName);
  await enterAmount(device, amount);
  await device.getButton('Continue').click();
  await confirmPayment(device);
}

/** Leads from Home to the receipt. */
export async function collectCash(
  device: Device,
  pin: string,
  amount: string,
  fullName = PAYER_NAME,
): Promise<void> {
  await prepareCollection(device, amount, fullName);
  await device.enterPin(pin);
  await expect(device.getText('Receipt no.')).toBeVisible();
}

/** Leads from Home to the filled transfer form. */
export async function fillTransfer(device: Device, toAccount: string, amount: string): Promise<void> {
  await device.getButton(/^Transfer$/).click();
  await chooseCustomer(device, PAYER_NAME);
  await device.getField('To account number').fill(toAccount);
  await device.getField('Amount').fill(amount);
}

/** Lists the signed-in agent's stored transactions of today's business date, newest first. */
export async function listTodayTransactions(api: ApiClient): Promise<StoredTransaction[]> {
  const { businessDate } = await api.get('/transactions/totals');
  return (await api.get('/transactions', { dateFrom: businessDate })).items;
}
