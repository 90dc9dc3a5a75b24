import { expect } from '@playwright/test';

import { formatAccountNumber } from '@/lib/formatting';

import { ApiClient } from './support/ApiClient';
import { configureSerialSuite, test } from './support/fixtures';
import {
  continueToNextStep,
  fillAccountOpening,
  fillLoanApplication,
  fillMerchantOnboarding,
  submitForm,
  WALK_IN_BUSINESS,
  WALK_IN_NAME,
} from './support/forms';
import { findLogin } from './support/logins';
import { collectCash, findCustomer, IDLE_AGENT } from './support/payments';

const SENIOR_SUPERVISOR = findLogin(({ name }) => name === 'Samuel Njoroge');

// `device` is the agent's phone and `secondDevice` the supervisor's.
const suite = configureSerialSuite();

async function submitAndReturnHome(): Promise<void> {
  await submitForm(suite.device);
  await suite.device.getButton(/^Done$/).click();
}

async function approveSubmission(rowName: RegExp): Promise<void> {
  const supervisor = suite.secondDevice;
  await supervisor.launchApp('/approvals');
  await supervisor.getButton(rowName).click();
  await supervisor.getButton(/^Approve$/).click();
  await supervisor.enterPin(SENIOR_SUPERVISOR.pin!);
  await expect(supervisor.getText('Approved by you')).toBeVisible();
}

async function openOwnSubmission(rowName: RegExp): Promise<void> {
  await suite.device.launchApp('/submissions');
  await suite.device.getButton(rowName).click();
}

test.beforeAll(async () => {
  await suite.device.signIn(IDLE_AGENT);
  await suite.secondDevice.signIn(SENIOR_SUPERVISOR);
});

test('the agent registers a walk-in and submits the account opening', async () => {
  await fillAccountOpening(suite.device);

  await submitAndReturnHome();
});

test('the supervisor approves the account', async () => {
  await approveSubmission(new RegExp(`^${WALK_IN_NAME}`));
});

test('the agent reads the new account number', async () => {
  const { accounts } = await findCustomer(
    await ApiClient.signIn(suite.server, SENIOR_SUPERVISOR),
    WALK_IN_NAME,
  );

  await openOwnSubmission(new RegExp(`^${WALK_IN_NAME}, Approved`));

  await expect(suite.device.getText(formatAccountNumber(accounts[0]!.accountNumber))).toBeVisible();
});

test('the agent onboards the customer’s shop', async () => {
  await suite.device.launchApp();
  await fillMerchantOnboarding(suite.device, WALK_IN_NAME);
  await continueToNextStep(suite.device);

  await submitAndReturnHome();
});

test('the agent applies for a loan for the shop', async () => {
  await fillLoanApplication(suite.device, WALK_IN_BUSINESS);

  await submitAndReturnHome();
});

test('the supervisor approves the merchant', async () => {
  await approveSubmission(new RegExp(`^${WALK_IN_BUSINESS}, Submitted`));
});

test('the supervisor approves the loan', async () => {
  await approveSubmission(new RegExp(`^${WALK_IN_BUSINESS}, KES`));
});

test('the agent sees who approved the loan', async () => {
  await openOwnSubmission(new RegExp(`^${WALK_IN_BUSINESS}, KES\\s12,000.00, Approved`));

  await expect(suite.device.getText(`Approved by ${SENIOR_SUPERVISOR.name}`)).toBeVisible();
});

test('the agent takes the first collection', async () => {
  await suite.device.launchApp();

  await collectCash(suite.device, IDLE_AGENT.pin!, '500', WALK_IN_NAME);

  await expect(suite.device.getText(/^Posted$/)).toBeVisible();
});
