import { expect } from '@playwright/test';

import type { SubmissionSummary } from '@/lib/api/submissions';

import type { ApiClient } from './support/ApiClient';
import { test } from './support/fixtures';
import {
  chooseOption,
  continueToNextStep,
  fillAccountOpening,
  fillFields,
  fillLoanApplication,
  fillMerchantOnboarding,
  fillPersonalDetails,
  submitForm,
  takePhoto,
  WALK_IN_NAME,
} from './support/forms';
import { AGENT } from './support/logins';
import { PAYER_NAME } from './support/payments';

async function listOpenings(api: ApiClient, customerName: string): Promise<SubmissionSummary[]> {
  const { items } = await api.get('/submissions', { kind: 'account_opening' });
  return items.filter(({ title }: SubmissionSummary) => title === customerName);
}

test.beforeEach(({ device }) => device.signIn(AGENT));

test('acceptance check 7: a known passport shows the existing customer', async ({ device, signInToApi }) => {
  await device.getButton('Open account').click();
  await fillPersonalDetails(device);
  await continueToNextStep(device);

  await chooseOption(device, 'Passport');
  await fillFields(device, { 'Passport number': 'P1234567' });

  await expect(device.getText('Hassan Ali')).toBeVisible();
  await expect(device.getButton('Continue with Hassan')).toBeVisible();
  await expect(device.getButton(/^Continue$/)).toBeHidden();
  const api = await signInToApi(AGENT);
  expect((await api.get('/customers', { q: WALK_IN_NAME })).items).toEqual([]);
});

test('acceptance check 8: 12,000.00 at 12% over 12 months shows 1,066.19 on Review', async ({ device }) => {
  await fillLoanApplication(device, 'Wanjiru Grocers');

  await expect(device.getText('Step 4 of 4 · Review')).toBeVisible();
  await expect(device.getText('12% a year')).toBeVisible();
  await expect(device.getText('1,066.19')).toBeVisible();
});

test('acceptance check 10: a denied location blocks onboarding and offers Settings', async ({ device }) => {
  await device.setPermission('location', 'blocked');
  await fillMerchantOnboarding(device, PAYER_NAME);

  await device.getButton('Open Settings').click();

  await expect(device.getButton(/^Continue$/)).toBeDisabled();
  expect((await device.getSystemCalls()).openSettingsCount).toBe(1);
});

test('a double tap on Continue stops at Review', async ({ page, device }) => {
  await page.clock.install();
  await fillAccountOpening(device);
  await device.getButton(/^Submit$/).click({ trial: true });
  await device.getButton('Edit photo and account').click();
  const reviewButton = device.getButton('Back to review');
  await reviewButton.click({ trial: true });

  await page.clock.pauseAt(Date.now() + 10_000);
  await reviewButton.click();
  await expect(device.getText('Step 4 of 4 · Review')).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();

  await device.getButton('Edit identity').click();
  await expect(device.getText('Step 2 of 4 · Identity')).toBeVisible();
});

test('a retry after a lost response makes one opening', async ({ device, server, signInToApi }) => {
  await fillAccountOpening(device);
  await server.setFaults({
    mode: 'drop_response',
    pathPrefix: '/account-openings',
    method: 'POST',
    count: 1,
  });
  await device.getButton(/^Submit$/).click();
  await expect(device.getText('No answer from the bank')).toBeVisible();

  await submitForm(device);

  expect(await listOpenings(await signInToApi(AGENT), WALK_IN_NAME)).toHaveLength(1);
});

test('a name edited between attempts corrects the one customer', async ({ device, server, signInToApi }) => {
  await fillAccountOpening(device);
  await server.setFaults({ mode: 'drop_request', pathPrefix: '/account-openings', method: 'POST', count: 1 });
  await device.getButton(/^Submit$/).click();
  await expect(device.getText('No answer from the bank')).toBeVisible();
  await device.getButton('Edit personal details').click();
  await fillFields(device, { 'Full name': 'Mercy Adhiambo Ouma' });
  await device.getButton('Back to review').click();

  await submitForm(device);

  const { items } = await (await signInToApi(AGENT)).get('/customers', { q: WALK_IN_NAME });
  expect(items).toMatchObject([{ fullName: 'Mercy Adhiambo Ouma' }]);
});

test('a rejected opening is resubmitted with one photo retaken', async ({ device, signInToApi }) => {
  const api = await signInToApi(AGENT);
  const [summary] = await listOpenings(api, 'Felix Kiptoo');
  const rejected = await api.get(`/submissions/${summary!.id}`);
  await device.launchApp(`/submissions/${rejected.id}`);
  await device.getButton('Correct and resubmit').click();
  await device.getButton('Edit identity').click();
  await takePhoto(device, 'Retake: Back of the ID');
  await device.getButton('Back to review').click();

  await submitForm(device);

  const { correctionId } = await api.get(`/submissions/${rejected.id}`);
  expect(await api.get(`/submissions/${correctionId}`)).toMatchObject({
    customerId: rejected.customerId,
    idFrontUrl: rejected.idFrontUrl,
    idBackUrl: expect.not.stringContaining(rejected.idBackUrl),
  });
});
