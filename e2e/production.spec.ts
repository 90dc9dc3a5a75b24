import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { findOneTimeCode } from '@/dev/preview/devServerClient';
import { getChromiumOptions } from '@/dev/scripts/chromium';
import { PROJECT_ROOT } from '@/dev/scripts/project';

import {
  checkImportFile,
  clickControl,
  receiveInvitationLink,
  signInToBackOffice,
} from './support/backOffice';
import { Device } from './support/Device';
import { collectCash } from './support/payments';
import { ProductionServer } from './support/ProductionServer';

const BANK_NAME = 'Lakeside Savings';
const BRANCH_NAME = 'Harbour Road';
const ADMINISTRATOR = { name: 'Ruth Njeri', email: 'ruth@bank.example', password: randomUUID() };
const AGENT = { name: 'Samuel Otieno', email: 'samuel@bank.example', password: randomUUID(), pin: '739104' };
const CUSTOMER = {
  'Full name': 'Mercy Atieno',
  Phone: '254722504817',
  'ID type': 'National ID',
  'ID number': '28461953',
  'Date of birth': '1985-03-27',
  Address: '12 Station Road',
  Branch: BRANCH_NAME,
  'Account number': '1000482917',
  Product: 'Savings',
  'Opening balance': '1500.00',
};

let server: ProductionServer;
let backOfficePage: Page;
let device: Device;
let invitationLink: string;

test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ browser, playwright }) => {
  server = await ProductionServer.create();
  backOfficePage = await browser.newPage({ ignoreHTTPSErrors: true, viewport: { width: 1280, height: 900 } });
  // A phone has no same-origin policy, so the production server sends no CORS headers.
  const { args = [], ...options } = getChromiumOptions();
  const phoneBrowser = await playwright.chromium.launch({
    ...options,
    args: [...args, '--disable-web-security'],
  });
  device = new Device(await phoneBrowser.newPage({ ignoreHTTPSErrors: true }), server);
});

test.afterAll(async () => {
  await backOfficePage?.close();
  await device?.page.context().browser()?.close();
  await server?.dispose();
});

async function openBackOfficePage(route: string): Promise<Page> {
  await backOfficePage.goto(`${server.url}/admin${route}`);
  return backOfficePage;
}

async function getBranding(): Promise<unknown> {
  return (await backOfficePage.request.get(`${server.url}/branding`)).json();
}

/** Omits each line's random id and time, whose digits could equal a code by chance. */
function listLogRecords(): Record<string, unknown>[] {
  const lines = server.output.trimEnd().split('\n');
  return lines.map((line) => ({ ...JSON.parse(line), request_id: undefined, timestamp: undefined }));
}

test('serve refuses to start before the database is migrated', async () => {
  await expect(server.runCommand(['serve'])).rejects.toThrow('fieldteller migrate');
});

test('the migrated server answers over TLS with HSTS', async () => {
  await server.runCommand(['migrate']);

  await server.start();

  const response = await backOfficePage.request.get(`${server.url}/ready`);
  expect(response.headers()['strict-transport-security']).toContain('max-age=');
});

test('an administrator from the command line signs in with an e-mailed code', async () => {
  const { name, email, password } = ADMINISTRATOR;
  await server.runCommand(['create-admin', '--name', name, '--email', email], password);

  await signInToBackOffice(backOfficePage, server, ADMINISTRATOR);

  await expect(backOfficePage.getByText('Choose the currency and time zone')).toBeVisible();
});

test('the administrator chooses the currency and time zone', async () => {
  const page = await openBackOfficePage('/settings/region');

  await page.getByRole('combobox', { name: 'Currency' }).selectOption('KES');
  await page.getByRole('combobox', { name: 'Time zone' }).selectOption('Africa/Nairobi');
  await clickControl(page, 'Save');

  await expect.poll(getBranding).toMatchObject({ currency: 'KES', timeZone: 'Africa/Nairobi' });
});

test('the administrator sets the branding', async () => {
  const page = await openBackOfficePage('/settings/branding');

  await page.getByLabel('Bank name').fill(BANK_NAME);
  await page.getByLabel('Brand colour', { exact: true }).fill('#166534');
  await page.getByRole('button', { name: 'Logo' }).setInputFiles(path.join(PROJECT_ROOT, 'assets/icon.png'));
  await clickControl(page, 'Save');

  await expect
    .poll(getBranding)
    .toMatchObject({ bankName: BANK_NAME, primaryColor: '#166534', logoUrl: expect.any(String) });
});

test('the administrator adds a branch', async () => {
  const page = await openBackOfficePage('/branches/new');

  await page.getByLabel('Name').fill(BRANCH_NAME);
  await clickControl(page, 'Add branch');

  await expect(page.getByRole('main')).toContainText(BRANCH_NAME);
});

test('the administrator imports a customer', async () => {
  const page = await openBackOfficePage('/import');

  await checkImportFile(page, [Object.keys(CUSTOMER).join(), Object.values(CUSTOMER).join()]);
  await page.getByRole('button', { name: /^Import/ }).click();

  await expect(page.getByText('Imported 1 account')).toBeVisible();
});

test('the administrator finds the customer by phone and by ID number', async () => {
  for (const searchText of [CUSTOMER.Phone, CUSTOMER['ID number']]) {
    const page = await openBackOfficePage(`/customers?q=${searchText}`);

    await expect(page.getByRole('main')).toContainText(CUSTOMER['Full name']);
  }
});

test('an invited agent receives a link by e-mail', async () => {
  const page = await openBackOfficePage('/agents/new');

  await page.getByLabel('Name').fill(AGENT.name);
  await page.getByLabel('E-mail').fill(AGENT.email);
  await page.getByRole('combobox', { name: 'Branch' }).selectOption({ label: BRANCH_NAME });
  await clickControl(page, 'Send invitation');

  invitationLink = await receiveInvitationLink(server, AGENT.email);
  expect(new URL(invitationLink).origin).toBe(server.url);
});

test('the agent sets a password through the link', async () => {
  const { page } = device;
  await page.goto(invitationLink);

  await page.getByLabel('New password').fill(AGENT.password);
  await page.getByLabel('Repeat the password').fill(AGENT.password);
  await clickControl(page, 'Set password');

  await expect(page.getByText('Your password is set')).toBeVisible();
});

test('the agent signs in and sets a PIN', async () => {
  await device.launchApp();

  await device.signIn(AGENT);
  await device.enterPin(AGENT.pin);
  await expect(device.getText('Repeat your PIN')).toBeVisible();
  await device.enterPin(AGENT.pin);

  await expect(device.page.getByRole('heading', { name: BANK_NAME })).toBeVisible();
});

test('the agent posts a collection', async () => {
  await collectCash(device, AGENT.pin, '150.00', CUSTOMER['Full name']);

  await expect(device.getText(/^Posted$/)).toBeVisible();
});

test('the collection is in the export', async () => {
  const page = await openBackOfficePage('/exports');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download transactions' }).click();

  const [, ...rows] = (await readFile(await (await download).path(), 'utf8')).trim().split('\n');
  expect(rows).toEqual([expect.stringMatching(/collection,posted,150\.00,15000,KES,.*1000482917/)]);
});

test('the ledger is consistent', async () => {
  expect(await server.runCommand(['verify-ledger'])).toContain('The ledger is consistent.');
});

test('sign-in says that the code could not be sent while the SMTP server is down', async () => {
  await server.mailServer.stop();

  const response = await backOfficePage.request.post(`${server.url}/auth/login`, {
    data: { email: AGENT.email, password: AGENT.password },
  });

  expect(await response.json()).toMatchObject({ errorCode: 'code_not_sent' });
});

test('the logs record the collection, in JSON', async () => {
  await device.page.close();
  await backOfficePage.close();

  await server.stop();

  expect(listLogRecords()).toContainEqual(
    expect.objectContaining({ method: 'POST', route: '/transactions', status: 201 }),
  );
});

test('the logs hold no name, phone, ID number, code, PIN or password', () => {
  const codes = server.mailServer.messages.flatMap((message) => findOneTimeCode(message) ?? []);
  const privateValues = [
    ...[ADMINISTRATOR.name, AGENT.name, CUSTOMER['Full name']].flatMap((name) => name.split(' ')),
    ...[ADMINISTRATOR.email, ADMINISTRATOR.password, AGENT.email, AGENT.password, AGENT.pin],
    ...[CUSTOMER.Phone.slice(-9), CUSTOMER['ID number'], CUSTOMER['Account number']],
    ...new URL(invitationLink).searchParams.values(),
    ...codes,
  ];

  const logText = JSON.stringify(listLogRecords()).toLowerCase();

  expect(codes).toHaveLength(2);
  expect(privateValues.filter((value) => logText.includes(value.toLowerCase()))).toEqual([]);
});
