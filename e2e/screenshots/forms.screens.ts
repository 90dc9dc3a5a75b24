import { expect } from '@playwright/test';

import { LOCATION_TIMEOUT_MS } from '@/lib/forms/shopLocation';

import { test } from '../support/fixtures';
import {
  chooseOption,
  continueToNextStep,
  fillBusinessDetails,
  fillFields,
  fillPersonalDetails,
  submitForm,
  takePhoto,
} from '../support/forms';
import { AGENT } from '../support/logins';
import { chooseCustomer } from '../support/payments';

test.beforeEach(({ device }) => device.signIn(AGENT));

test('account opening', async ({ device, server, captureScreen }) => {
  await device.getButton('Open account').click();
  await captureScreen('opening-personal');
  await continueToNextStep(device);
  await captureScreen('opening-personal-errors');
  await fillPersonalDetails(device);
  await continueToNextStep(device);

  await chooseOption(device, 'Passport');
  await fillFields(device, { 'Passport number': 'P1234567' });
  await expect(device.getText('Hassan Ali')).toBeVisible();
  await captureScreen('opening-duplicate');
  await fillFields(device, { 'Passport number': 'P7654321' });
  await device.setPermission('camera', 'denied');
  await expect(device.getText('Allow the camera to continue')).toBeVisible();
  await captureScreen('opening-camera-denied');
  await device.setPermission('camera', 'granted');

  await device.getButton('Take a photo: Front of the ID').click();
  await captureScreen('camera-id');
  await device.getButton(/^Take photo$/).click();
  await captureScreen('camera-preview');
  await device.getButton('Use photo').click();
  await expect(device.getText(/^Sent$/)).toBeVisible();
  await captureScreen('opening-identity');
  await server.setFaults({ mode: 'refuse', pathPrefix: '/uploads', method: 'POST', count: 1 });
  await takePhoto(device, 'Take a photo: Back of the ID');
  await device.getButton(/^Retry$/).scrollIntoViewIfNeeded();
  await captureScreen('opening-upload-failed');
  await device.getButton(/^Retry$/).click();
  await continueToNextStep(device);

  await device.getButton('Take a photo: Customer photo').click();
  await captureScreen('camera-customer');
  await device.getButton(/^Take photo$/).click();
  await device.getButton('Use photo').click();
  await chooseOption(device, 'Business');
  await captureScreen('opening-product');
  await continueToNextStep(device);
  await captureScreen('opening-review');
  await server.setFaults({ mode: 'drop_request', pathPrefix: '/customers', method: 'POST', count: 1 });
  await device.getButton(/^Submit$/).click();
  await expect(device.getText('No answer from the bank')).toBeVisible();
  await captureScreen('opening-no-answer');
  await submitForm(device);
  await captureScreen('opening-submitted');
});

test('account opening from a record', async ({ device, signInToApi, captureScreen }) => {
  const api = await signInToApi(AGENT);
  const [customer] = (await api.get('/customers', { q: 'Grace Wanjiru' })).items;
  await device.launchApp(`/open-account?customerId=${customer.id}`);
  await expect(device.getText('Date of birth')).toBeVisible();
  await captureScreen('opening-existing-customer');

  const [rejected] = (await api.get('/submissions', { kind: 'account_opening', status: 'rejected' })).items;
  await device.launchApp(`/open-account?correctionOf=${rejected.id}`);
  await expect(device.getText('Rejected because')).toBeVisible();
  await captureScreen('opening-correction');
  await device.setAirplaneMode(true);
  await captureScreen('opening-offline');
});

test('merchant onboarding', async ({ device, captureScreen }) => {
  await device.getButton('Onboard merchant').click();
  await fillFields(device, { 'Business name': 'Grace’s Corner Shop', 'Registration number': 'BN2041877' });
  await expect(device.getText('Already a merchant')).toBeVisible();
  await captureScreen('merchant-duplicate');
  await fillBusinessDetails(device);
  await continueToNextStep(device);

  await captureScreen('merchant-owner-search');
  await chooseCustomer(device, 'Lydia Chebet');
  await captureScreen('merchant-owner-no-account');
  await device.getButton('Change customer').click();
  await chooseCustomer(device, 'Grace Wanjiru');
  await chooseOption(device, 'Business');
  await captureScreen('merchant-owner');

  await device.setPermission('location', 'blocked');
  await continueToNextStep(device);
  await expect(device.getText('Location access is off')).toBeVisible();
  await captureScreen('merchant-location-denied');
  await device.setLocationSignal('off');
  await expect(device.getText('Location is switched off')).toBeVisible();
  await captureScreen('merchant-location-off');
  await device.setPermission('location', 'granted');
  await device.page.clock.install();
  await device.setLocationSignal('noFix');
  await expect(device.getText('Finding the location')).toBeVisible();
  await captureScreen('merchant-locating');
  await device.page.clock.fastForward(LOCATION_TIMEOUT_MS);
  await expect(device.getText('No GPS signal')).toBeVisible();
  await captureScreen('merchant-location-no-fix');
  await device.setLocationSignal('fix');
  await device.getButton('Try again').click();
  await takePhoto(device, 'Take a photo: Shop photo');
  await captureScreen('merchant-shop');

  await continueToNextStep(device);
  await captureScreen('merchant-review');
  await submitForm(device);
  await captureScreen('merchant-submitted');
});

test('loan application', async ({ device, captureScreen }) => {
  await device.getButton('Loan application').click();
  await expect(device.getButton('Wanjiru Grocers')).toBeVisible();
  await captureScreen('loan-merchants');
  await device.getButton('Atieno Fabrics').click();
  await fillFields(device, { 'Monthly revenue': '9,500', Purpose: 'Stock for the new term' });
  await captureScreen('loan-business');
  await continueToNextStep(device);

  await fillFields(device, { 'Loan amount': '200,000' });
  await captureScreen('loan-above-limit');
  await fillFields(device, { 'Loan amount': '12,000' });
  await expect(device.getText('1,066.19')).toBeVisible();
  await captureScreen('loan-terms');
  await continueToNextStep(device);

  await device.setPermission('photoLibrary', 'blocked');
  await captureScreen('loan-library-denied');
  await device.setPermission('photoLibrary', 'granted');
  await takePhoto(device, 'Take a photo');
  for (const documentCount of [2, 3, 4]) {
    await device.getButton('From library').click();
    await expect(device.getText(`${documentCount} of 10`)).toBeVisible();
  }
  await captureScreen('loan-documents');
  await continueToNextStep(device);
  await captureScreen('loan-review');
  await submitForm(device);
  await captureScreen('loan-submitted');
});
