import { expect } from '@playwright/test';

import type { Device } from './support/Device';
import { test } from './support/fixtures';
import {
  chooseCustomer,
  collectCash,
  enterAmount,
  IDLE_AGENT,
  listTodayTransactions,
  PAYER_NAME,
  prepareCollection,
} from './support/payments';
import { decodeQrCode } from './support/qrCode';

const PIN = IDLE_AGENT.pin!;
const WRONG_PIN = '135790';
const COLLECTION_POST = { method: 'POST', pathPrefix: '/transactions', count: 1 };

async function enterWrongPins(device: Device, expectedMessages: string[]): Promise<void> {
  for (const message of expectedMessages) {
    await device.enterPin(WRONG_PIN);
    await expect(device.getText(message)).toBeVisible();
  }
}

async function expectHomeTotal(device: Device, money: string): Promise<void> {
  await expect(device.getText(new RegExp(`^${money.replace(' ', '\\s')}$`))).toBeVisible();
  await expect(device.getText(/^1 collection$/)).toBeVisible();
}

test('acceptance check 2: a collection of 150.00 is posted, counted and first in History', async ({
  device,
}) => {
  await device.signIn(IDLE_AGENT);

  await collectCash(device, PIN, '150.00');
  await device.getButton('Done').click();

  await expectHomeTotal(device, 'KES 150.00');
  await device.getButton(/^History$/).click();
  await expect(device.page).toHaveURL(/\/history/);
  await expect(device.getButton(/, KES\s/).first()).toHaveAccessibleName(
    /^Joseph Mwangi, KES\s150\.00, Posted/,
  );
});

test('acceptance check 3: five wrong PINs sign the agent out and create no transaction', async ({
  device,
  signInToApi,
}) => {
  await device.signInAndEnrol(IDLE_AGENT);
  await prepareCollection(device, '150');

  await enterWrongPins(device, [
    '4 attempts left',
    '3 attempts left',
    '2 attempts left',
    '1 attempt left',
    'locked after 5 wrong PINs',
  ]);

  await expect(device.getButton(/^Sign in$/)).toBeVisible();
  await expect(device.getText('waiting to sync')).toBeHidden();
  expect(await listTodayTransactions(await signInToApi(IDLE_AGENT))).toEqual([]);
});

test('acceptance check 4: an offline collection is provisional, then posted once', async ({
  device,
  signInToApi,
}) => {
  await device.signInAndEnrol(IDLE_AGENT);
  await device.setAirplaneMode(true);

  await collectCash(device, PIN, '20.00');
  await expect(device.getText('Provisional')).toBeVisible();
  await device.getButton('Done').click();
  await expect(device.getButton(/KES\s20\.00, Pending sync/)).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(device.getButton(/KES\s20\.00, Posted/)).toBeVisible();
  expect(await listTodayTransactions(await signInToApi(IDLE_AGENT))).toMatchObject([
    { status: 'posted', amountMinor: 2_000, customerName: PAYER_NAME },
  ]);
});

test('three fast taps on Confirm type no PIN digit', async ({ page, device }) => {
  await page.clock.install();
  await device.signIn(IDLE_AGENT);
  await device.getButton(/^Collect cash$/).click();
  await chooseCustomer(device, PAYER_NAME);
  await enterAmount(device, '20');
  await device.getButton('Continue').click();
  const confirmButton = device.getButton(/^Confirm$/);
  await confirmButton.click({ trial: true });

  await page.clock.pauseAt(Date.now() + 10_000);
  // This part of the button lies where the PIN step has its 0 key.
  await confirmButton.click({ clickCount: 3, position: { x: 50, y: 25 } });
  await page.clock.resume();
  await device.enterPin(PIN);

  await expect(device.getText('Receipt no.')).toBeVisible();
});

test('a response dropped after commit ends as one record', async ({ device, server, signInToApi }) => {
  await device.signInAndEnrol(IDLE_AGENT);
  await server.setFaults({ mode: 'drop_response', ...COLLECTION_POST });

  await collectCash(device, PIN, '20');
  await expect(device.getText('The money is in the account.')).toBeVisible();
  await device.getButton('Done').click();

  await expectHomeTotal(device, 'KES 20.00');
  expect(await listTodayTransactions(await signInToApi(IDLE_AGENT))).toMatchObject([
    { status: 'posted', amountMinor: 2_000 },
  ]);
});

test('a response delayed by 20 seconds ends as one record', async ({ page, device, server, signInToApi }) => {
  await page.clock.install();
  await device.signInAndEnrol(IDLE_AGENT);
  await server.setFaults({ mode: 'delay', delayMs: 20_000, ...COLLECTION_POST });

  await collectCash(device, PIN, '20');
  await expect(device.getText('Provisional')).toBeVisible();
  await device.getButton('Done').click();
  await expectHomeTotal(device, 'KES 20.00');
  await page.clock.fastForward(20_000);

  await expect(device.getText('waiting to sync')).toBeHidden();
  await expectHomeTotal(device, 'KES 20.00');
  expect(await listTodayTransactions(await signInToApi(IDLE_AGENT))).toMatchObject([
    { status: 'posted', amountMinor: 2_000 },
  ]);
});

test('five wrong PINs lock the agent offline, across an app restart', async ({ device }) => {
  await device.signInAndEnrol(IDLE_AGENT);
  await device.setAirplaneMode(true);
  await prepareCollection(device, '20');
  await enterWrongPins(device, ['4 attempts left', '3 attempts left', '2 attempts left']);

  await device.launchApp();
  await prepareCollection(device, '20');
  await enterWrongPins(device, ['1 attempt left', 'locked after 5 wrong PINs']);

  await expect(device.getButton(/^Sign in$/)).toBeVisible();
});

test('the QR code scans from a 320-point screen and from the shared image', async ({
  page,
  device,
  server,
  signInToApi,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await device.signIn(IDLE_AGENT);
  await collectCash(device, PIN, '20');
  await page.getByRole('img', { name: 'Receipt QR code' }).scrollIntoViewIfNeeded();

  const screenImage = await page.screenshot();
  await device.getButton('Share').click();
  await expect.poll(async () => (await device.getSystemCalls()).sharedImages).toHaveLength(1);

  const [sharedImage] = (await device.getSystemCalls()).sharedImages;
  const [transaction] = await listTodayTransactions(await signInToApi(IDLE_AGENT));
  const expectedUrl = `${server.url}/r/${transaction!.receiptCode}`;
  expect(decodeQrCode(screenImage)).toBe(expectedUrl);
  expect(decodeQrCode(Buffer.from(sharedImage!.uri.split(',')[1]!, 'base64'))).toBe(expectedUrl);
});
