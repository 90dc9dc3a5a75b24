/** The main screens of other banks, with the largest amount that an amount field accepts. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getPythonPath } from '@/dev/scripts/project';

import { signInToBackOffice } from '../support/backOffice';
import { COVERING_SUPERVISOR, openFromMenu } from '../support/cash';
import type { DevServer } from '../support/DevServer';
import { test } from '../support/fixtures';
import { continueToNextStep, fillFields, submitForm } from '../support/forms';
import { ADMINISTRATOR } from '../support/logins';
import {
  chooseCustomer,
  confirmPayment,
  enterAmount,
  IDLE_AGENT,
  listTodayTransactions,
  PAYER_NAME,
} from '../support/payments';
import { captureScreen } from '../support/screenshots';

const LIMIT_MINOR = 99_999_999_999_999;
const BACK_OFFICE_VIEWPORTS = [
  { width: 768, height: 1024 },
  { width: 1440, height: 900 },
];

const BANKS = [
  {
    name: 'pale-0-decimals',
    columns:
      "primary_color = '#FFF6B3', logo_png = NULL, logo_hash = NULL, currency = 'UGX', minor_units = 0",
    largestAmount: '99999999999999',
  },
  { name: '3-decimals', columns: "currency = 'KWD', minor_units = 3", largestAmount: '99999999999.999' },
];

/** Writes to the database, because the back office refuses to change the currency of a seeded bank. */
function updateBank({ dataDirectory }: DevServer, columns: string): void {
  execFileSync(getPythonPath(), [
    '-c',
    'import sqlite3, sys; sqlite3.connect(sys.argv[1]).executescript(sys.argv[2])',
    path.join(dataDirectory, 'fieldteller.db'),
    `UPDATE bank SET ${columns}, transaction_limit_minor = ${LIMIT_MINOR},
      daily_collection_limit_minor = ${LIMIT_MINOR}`,
  ]);
}

for (const { name, columns, largestAmount } of BANKS) {
  test.describe(name, () => {
    test.beforeEach(({ server }) => updateBank(server, columns));

    test('collection and cash', async ({ page, device, server, signInToApi }) => {
      await device.launchApp();
      await expect(device.getText('Riverstone Bank')).toBeVisible();
      await captureScreen(page, `bank-${name}-sign-in`);

      await device.signIn(IDLE_AGENT);
      await device.getButton(/^Collect cash$/).click();
      await chooseCustomer(device, PAYER_NAME);
      await enterAmount(device, largestAmount);
      await captureScreen(page, `bank-${name}-amount`);
      await device.getButton('Continue').click();
      await captureScreen(page, `bank-${name}-confirm`);
      await confirmPayment(device);
      await device.enterPin(IDLE_AGENT.pin!);
      await expect(device.getText(/^Cash collected$/)).toBeVisible();
      await captureScreen(page, `bank-${name}-receipt`);

      await device.getButton('Done').click();
      await expect(device.getText('100% of daily limit')).toBeVisible();
      await captureScreen(page, `bank-${name}-home`);
      await device
        .getButton(/^History$/)
        .first()
        .click();
      await expect(device.getText(/^Today$/)).toBeVisible();
      await captureScreen(page, `bank-${name}-history`);
      await device.getButton('Go back').click();
      await openFromMenu(device, 'Cash handover');
      await expect(device.getText('Waiting to be counted')).toBeVisible();
      await captureScreen(page, `bank-${name}-cash`);

      const [collection] = await listTodayTransactions(await signInToApi(IDLE_AGENT));
      await page.goto(`${server.url}/r/${collection!.receiptCode}`);
      await captureScreen(page, `bank-${name}-receipt-check`);

      await signInToBackOffice(page, server, ADMINISTRATOR);
      for (const viewport of BACK_OFFICE_VIEWPORTS) {
        await page.setViewportSize(viewport);
        await captureScreen(page, `bank-${name}-back-office-overview`);
      }
    });

    test('loan and approval', async ({ page, device, secondDevice }) => {
      await device.signIn(IDLE_AGENT);
      await device.getButton('Loan application').click();
      await device.getButton('Atieno Fabrics').click();
      await fillFields(device, { 'Monthly revenue': largestAmount, Purpose: 'A second workshop' });
      await continueToNextStep(device);
      await fillFields(device, { 'Loan amount': largestAmount, 'Term in months': '12' });
      await continueToNextStep(device);
      await device.getButton('From library').click();
      await continueToNextStep(device);
      await expect(device.getText('Total interest')).toBeVisible();
      await captureScreen(page, `bank-${name}-loan-review`);
      await submitForm(device);

      await secondDevice.signIn(COVERING_SUPERVISOR);
      await secondDevice.getButton(/^Approvals/).click();
      await secondDevice.page.getByRole('radio', { name: /^Loans/ }).click();
      await secondDevice.getButton(/^Atieno Fabrics.*999/).click();
      await expect(secondDevice.getButton('Repayment schedule')).toBeVisible();
      await captureScreen(secondDevice.page, `bank-${name}-approval`);
      await secondDevice.getButton('Repayment schedule').click();
      await captureScreen(secondDevice.page, `bank-${name}-schedule`);
    });
  });
}
