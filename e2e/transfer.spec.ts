import { expect } from '@playwright/test';

import { formatReceiptNumber } from '@/lib/formatting';

import type { ApiClient } from './support/ApiClient';
import type { Device } from './support/Device';
import { test } from './support/fixtures';
import {
  confirmPayment,
  fillTransfer,
  findCustomer,
  IDLE_AGENT,
  listTodayTransactions,
  PAYER_NAME,
} from './support/payments';

const PAYEE_NAME = 'Hassan Ali';
const AMOUNT_MINOR = 125_050;

async function getBalance(api: ApiClient, fullName: string): Promise<number> {
  const { id, accounts } = await findCustomer(api, fullName);
  return (await api.get(`/customers/${id}`)).details.balancesMinor[accounts[0]!.id];
}

async function sendTransfer(device: Device, api: ApiClient): Promise<void> {
  const { accounts } = await findCustomer(api, PAYEE_NAME);
  await device.signIn(IDLE_AGENT);
  await fillTransfer(device, accounts[0]!.accountNumber, '1,250.50');
  await device.getButton('Continue').click();
  await expect(device.getText(`Send to ${PAYEE_NAME}`)).toBeVisible();
  await confirmPayment(device);
  await device.enterPin(IDLE_AGENT.pin!);
}

test('a transfer moves the amount between the two accounts', async ({ device, signInToApi }) => {
  const api = await signInToApi(IDLE_AGENT);
  const payerBalanceMinor = await getBalance(api, PAYER_NAME);
  const payeeBalanceMinor = await getBalance(api, PAYEE_NAME);

  await sendTransfer(device, api);

  await expect(device.getText('Transfer sent')).toBeVisible();
  expect(await getBalance(api, PAYER_NAME)).toBe(payerBalanceMinor - AMOUNT_MINOR);
  expect(await getBalance(api, PAYEE_NAME)).toBe(payeeBalanceMinor + AMOUNT_MINOR);
});

test('a transfer whose response is dropped after commit ends as one record and one receipt', async ({
  device,
  server,
  signInToApi,
}) => {
  const api = await signInToApi(IDLE_AGENT);
  await server.setFaults({ mode: 'drop_response', method: 'POST', pathPrefix: '/transactions', count: 1 });
  await sendTransfer(device, api);
  await expect(device.getText('Not confirmed yet')).toBeVisible();

  await device.launchApp();
  await device.getButton(/A transfer is not confirmed/).click();
  await device.getButton('Check again').click();

  await expect(device.getText('Transfer sent')).toBeVisible();
  const transactions = await listTodayTransactions(api);
  expect(transactions).toMatchObject([{ type: 'transfer', status: 'posted', amountMinor: AMOUNT_MINOR }]);
  await expect(device.getText(formatReceiptNumber(transactions[0]!.id))).toHaveCount(1);
});
