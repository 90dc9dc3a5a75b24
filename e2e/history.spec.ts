import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { AGENT, NEW_AGENT, SUPERVISOR } from './support/logins';
import { postCollection, postTransfer } from './support/transactions';

const NEW_PIN = '482913';

/** The app refetches once when it subscribes, which must not be mistaken for a live update. */
function waitForSubscription(page: Page): Promise<unknown> {
  return new Promise((resolve) => {
    page.on('websocket', (socket) => {
      if (socket.url().endsWith('/live')) socket.once('framereceived', resolve);
    });
  });
}

test('acceptance check 6: the type filter lists only the transfer', async ({ page, device, signInToApi }) => {
  const api = await signInToApi(NEW_AGENT);
  await api.post('/auth/pin', { pin: NEW_PIN });
  await postCollection(api, { pin: NEW_PIN, customerName: 'Joseph Mwangi', amountMinor: 150_00 });
  await postCollection(api, { pin: NEW_PIN, customerName: 'Hassan Ali', amountMinor: 20_00 });
  await postTransfer(api, {
    pin: NEW_PIN,
    fromName: 'Joseph Mwangi',
    toName: 'Hassan Ali',
    amountMinor: 75_00,
  });
  await device.signIn(NEW_AGENT);
  await device.getButton(/^History$/).click();
  const rows = page.getByTestId('history-list').getByRole('button');
  await expect(rows).toHaveCount(3);

  await page.getByRole('radio', { name: 'Transfers' }).click();

  await expect(rows).toHaveText([/Joseph Mwangi.*Transfer to.*75\.00.*Posted/]);
});

test('acceptance check 11: a new agent’s History is empty', async ({ page, device }) => {
  await device.signIn(NEW_AGENT);
  await device.enterPin(NEW_PIN);
  await expect(device.getText('Repeat your PIN')).toBeVisible();
  await device.enterPin(NEW_PIN);

  await device.getButton(/^History$/).click();

  await expect(page).toHaveURL(/\/history/);
  await expect(page.getByRole('heading', { name: 'No transactions yet' })).toBeVisible();
});

test('a supervisor’s open History shows another agent’s collection', async ({
  page,
  device,
  signInToApi,
}) => {
  const agentApi = await signInToApi(AGENT);
  const subscription = waitForSubscription(page);
  await device.signIn(SUPERVISOR);
  await subscription;
  await device.getButton(/^History$/).click();
  await page.getByRole('radio', { name: 'Branch' }).click();
  await expect(device.getButton(`By ${AGENT.name}`).first()).toBeVisible();

  await postCollection(agentApi, { pin: AGENT.pin!, customerName: 'Joseph Mwangi', amountMinor: 777_77 });

  await expect(device.getButton(new RegExp(`777\\.77, Posted.*By ${AGENT.name}`))).toBeInViewport();
});
