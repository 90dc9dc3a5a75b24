import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGENT } from '../support/logins';
import { confirmPayment, fillTransfer, findCustomer } from '../support/payments';

test('transfer steps', async ({ page, device, server, signInToApi, captureScreen }) => {
  const payee = await findCustomer(await signInToApi(AGENT), 'Hassan Ali');
  await device.signInAndEnrol(AGENT);
  await fillTransfer(device, payee.accounts[0]!.accountNumber, '500000');
  await device.getButton('Continue').click();
  await expect(device.getText('enough money')).toBeVisible();
  await captureScreen('transfer-details-error');

  await device.getField('Amount').fill('12500');
  await device.getField('Note').fill('Maize flour, 40 bags');
  await device.setAirplaneMode(true);
  await captureScreen('transfer-details-offline');

  await device.setAirplaneMode(false);
  await device.getButton('Continue').click();
  await expect(device.getText('Send to Hassan Ali')).toBeVisible();
  await captureScreen('transfer-confirm');

  await confirmPayment(device);
  await page.route(
    `${server.url}/transactions`,
    (route) => route.continue({ postData: { ...route.request().postDataJSON(), pinProof: 'expired' } }),
    { times: 1 },
  );
  await device.enterPin(AGENT.pin!);
  await expect(device.getText('Transfer not sent')).toBeVisible();
  await captureScreen('transfer-refused');

  await device.getButton('Enter PIN again').click();
  await server.setFaults({ mode: 'drop_response', method: 'POST', pathPrefix: '/transactions', count: 1 });
  await device.enterPin(AGENT.pin!);
  await expect(device.getText('Not confirmed yet')).toBeVisible();
  await captureScreen('transfer-unknown');

  await device.getButton('Check again').click();
  await expect(device.getText('Transfer sent')).toBeVisible();
  await captureScreen('transfer-receipt');
});
