import { expect } from '@playwright/test';

import type { ApiClient } from './support/ApiClient';
import type { Device } from './support/Device';
import { test } from './support/fixtures';
import { AGENT, findLogin, SUPERVISOR } from './support/logins';

const SECOND_SUPERVISOR = findLogin(({ name }) => name === 'Samuel Njoroge');

async function openApprovals(device: Device): Promise<void> {
  await device.signIn(SUPERVISOR);
  await device.getButton(/^Approvals/).click();
  await expect(device.getButton(/^Winnie Akinyi/)).toBeVisible();
}

async function findSubmission(api: ApiClient, path: string, title: string) {
  const { items } = await api.get(path);
  const { id } = items.find((item: { title: string }) => item.title === title);
  return api.get(`/submissions/${id}`);
}

test('acceptance check 9: a loan above the limit disables Approve and gives the reason', async ({
  device,
}) => {
  await openApprovals(device);

  await device.getButton(/^Wanjiru Grocers, KES\s12,000\.00/).click();

  await expect(device.getText('This loan is above your approval limit of KES 10,000.00.')).toBeVisible();
  await expect(device.getButton(/^Approve$/)).toBeDisabled();
});

test('a new submission appears in an open list', async ({ device, signInToApi }) => {
  const api = await signInToApi(AGENT);
  const rejectedMerchant = await findSubmission(api, '/submissions', 'Otieno Phones');
  await openApprovals(device);

  await api.post('/merchants', {
    ...rejectedMerchant,
    id: crypto.randomUUID(),
    correctionOf: rejectedMerchant.id,
  });

  await expect(device.getButton(/^Otieno Phones/)).toBeVisible();
});

test('an item that another supervisor decides leaves an open list', async ({ device, signInToApi }) => {
  const api = await signInToApi(SECOND_SUPERVISOR);
  const { id } = await findSubmission(api, '/approvals', 'Winnie Akinyi');
  await openApprovals(device);

  await api.post(`/approvals/${id}/decision`, {
    decision: 'approve',
    pinProof: await api.createPinProof(SECOND_SUPERVISOR.pin!),
  });

  await expect(device.getButton(/^Winnie Akinyi/)).toBeHidden();
});

test('a double tap on the rejection’s Continue types no PIN digit', async ({ page, device }) => {
  await page.clock.install();
  await openApprovals(device);
  await device.getButton(/^Winnie Akinyi/).click();
  await device.getButton(/^Reject$/).click();
  await device.getField('Reason').fill('ID has expired.');
  const continueButton = device.getButton(/^Continue$/);
  await continueButton.click({ trial: true });

  await page.clock.pauseAt(Date.now() + 10_000);
  await continueButton.click({ clickCount: 2 });
  await page.clock.resume();

  await device.enterPin('1');
  await expect(page.getByLabel('1 of 6 digits entered')).toBeVisible();
});

test('an approval whose response is lost shows as approved and opens one account', async ({
  device,
  server,
  signInToApi,
}) => {
  await openApprovals(device);
  await device.getButton(/^Winnie Akinyi/).click();
  await device.getButton(/^Approve$/).click();
  await server.setFaults({ mode: 'drop_response', method: 'POST', pathPrefix: '/approvals' });

  await device.enterPin(SUPERVISOR.pin!);

  await expect(device.getText('Approved by you')).toBeVisible();
  const opening = await findSubmission(await signInToApi(AGENT), '/submissions', 'Winnie Akinyi');
  expect(opening.customer.accounts).toHaveLength(1);
});

test('the agent reads the reason of a rejection', async ({ device, secondDevice }) => {
  await secondDevice.signIn(AGENT);
  await secondDevice.launchApp('/submissions');
  await secondDevice.getButton(/^Winnie Akinyi/).click();
  await openApprovals(device);
  await device.getButton(/^Winnie Akinyi/).click();

  await device.getButton(/^Reject$/).click();
  await device.getField('Reason').fill('The ID has expired.');
  await device.getButton('Continue').click();
  await device.enterPin(SUPERVISOR.pin!);

  await expect(secondDevice.getText('The ID has expired.')).toBeVisible();
});

test('the viewer enlarges a photo on a double tap', async ({ page, device }) => {
  await openApprovals(device);
  await device.getButton(/^Winnie Akinyi/).click();
  await device.getButton('View ID front').click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'ID front' });

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(page.viewportSize()!.width * 2);
});
