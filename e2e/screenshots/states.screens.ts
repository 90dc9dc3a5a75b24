/** The loading, error, offline and empty states that the feature files do not reach. */
import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { HARBOUR_SUPERVISOR } from '../support/cash';
import { test } from '../support/fixtures';
import { AGENT, SUPERVISOR } from '../support/logins';
import { chooseCustomer, enterAmount, PAYER_NAME } from '../support/payments';

// No request in these states is answered, so the id needs no record.
const RECORD_ID = randomUUID();

const ROUTES_BY_FEATURE = {
  approvals: {
    approvals: '/approvals',
    approval: `/approvals/${RECORD_ID}`,
    submissions: '/submissions',
    submission: `/submissions/${RECORD_ID}`,
  },
  cash: {
    'branch-cash': '/branch-cash',
    'branch-cash-agent': `/branch-cash/${RECORD_ID}`,
    handovers: '/cash/handovers',
    'handover-receipt': `/cash/handovers/${RECORD_ID}`,
  },
  'cash requests': {
    handover: '/cash/declare',
    reversal: `/cash/reversal?transactionId=${RECORD_ID}`,
    'cash-return': `/cash/return?transactionId=${RECORD_ID}`,
    'history-detail': `/history/${RECORD_ID}`,
  },
  customers: {
    'customer-detail': `/customers/${RECORD_ID}`,
    collect: `/collect?customerId=${RECORD_ID}`,
    opening: `/open-account?customerId=${RECORD_ID}`,
    loan: '/loan-application',
  },
};

for (const [feature, routesByName] of Object.entries(ROUTES_BY_FEATURE)) {
  test(`${feature} before any data has loaded`, async ({ page, device, server, captureScreen }) => {
    await device.signIn(SUPERVISOR);

    for (const [name, route] of Object.entries(routesByName)) {
      await server.setFaults({ mode: 'delay', delayMs: 14_000, method: 'GET' });
      await device.launchApp(route);
      await expect(page.getByRole('progressbar').filter({ visible: true }).first()).toBeVisible();
      await captureScreen(`${name}-loading`);

      await server.setFaults({ mode: 'refuse', method: 'GET' });
      await device.launchApp(route);
      await expect(device.getButton(/^Retry$/)).toBeVisible();
      await captureScreen(`${name}-error`);

      await device.setAirplaneMode(true);
      await device.getButton(/^Retry$/).click();
      await expect(device.getText(/^Connection needed$/)).toBeVisible();
      await captureScreen(`${name}-unreachable`);
      await device.setAirplaneMode(false);
    }
  });
}

test('sign-in offline', async ({ page, device, captureScreen }) => {
  await device.launchApp();
  await expect(page.getByAltText(/logo$/)).toBeVisible();
  await device.setAirplaneMode(true);
  await device.getField('E-mail').fill(AGENT.email);
  await device.getField('Password').fill(AGENT.password);
  await device.getButton(/^Sign in$/).click();
  await expect(device.getText('Check your signal')).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('customers and settings offline', async ({ device, captureScreen }) => {
  await device.signInAndEnrol(AGENT);
  await device.launchApp('/customers');
  await expect(device.getText('Recent')).toBeVisible();
  await captureScreen('customers');
  await device.setAirplaneMode(true);
  await device.getField('Name, phone or ID number').fill('Xavier');
  await expect(device.getText('No match on this phone')).toBeVisible();
  await captureScreen('customers-offline');

  for (const [name, route] of Object.entries({
    'settings-password-offline': '/settings/change-password',
    'settings-pin-offline': '/settings/change-pin',
    'merchant-offline': '/onboard-merchant',
  })) {
    await device.launchApp(route);
    await expect(device.getText('Connection needed')).toBeVisible();
    await captureScreen(name);
  }
});

test('collection without location access, then offline on a new phone', async ({ device, captureScreen }) => {
  await device.signIn(AGENT);
  await device.setPermission('location', 'blocked');
  await device.getButton(/^Collect cash$/).click();
  await chooseCustomer(device, PAYER_NAME);
  await enterAmount(device, '150');
  await device.getButton('Continue').click();
  await captureScreen('collect-location-denied');

  await device.setAirplaneMode(true);
  await expect(device.getButton(/^Confirm$/)).toBeDisabled();
  await captureScreen('collect-offline-new-phone');
});

test('empty lists and a forbidden record', async ({ page, device, signInToApi, captureScreen }) => {
  const [otherBranchSubmission] = (await (await signInToApi(AGENT)).get('/submissions')).items;
  await device.signIn(HARBOUR_SUPERVISOR);
  await device.launchApp(`/approvals/${otherBranchSubmission.id}`);
  await expect(device.getText('could not be loaded')).toBeVisible();
  await captureScreen('approval-forbidden');

  await page.route('**/approvals/counts', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(/\d+/g, '0') });
  });
  await page.route(/\/(approvals|submissions|merchants)(\?|$)/, (route) =>
    route.request().resourceType() === 'document'
      ? route.continue()
      : route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  for (const [name, route] of Object.entries({
    'approvals-empty': '/approvals',
    'handovers-empty': '/cash/handovers',
    'loan-no-merchants': '/loan-application',
    'handover-no-cash': '/cash/declare',
  })) {
    await device.launchApp(route);
    await expect(device.getButton('Go back')).toBeVisible();
    await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
    await captureScreen(name);
  }
});

test('error boundary', async ({ page, device, server, captureScreen }) => {
  await device.signIn(AGENT);
  await page.route(`${server.url}/submissions*`, (route) =>
    route.fulfill({ json: { items: [{ id: RECORD_ID, kind: 'unknown' }], nextCursor: null } }),
  );
  await device.launchApp('/submissions');
  await expect(device.getText('Something went wrong')).toBeVisible();
  await captureScreen('error-boundary');
});
