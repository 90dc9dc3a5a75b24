import { expect, type Page } from '@playwright/test';

import {
  checkImportFile,
  clickControl,
  confirmDialog,
  receiveInvitationLink,
  requestBackOfficeCode,
  signInToBackOffice,
} from '../support/backOffice';
import { DevServer } from '../support/DevServer';
import { test } from '../support/fixtures';
import { ADMINISTRATOR, AGENT, NEW_AGENT } from '../support/logins';
import { captureScreen } from '../support/screenshots';

const SECTIONS = [
  'Overview',
  'Transactions',
  'Cash',
  'Customers',
  'Agents',
  'Branches',
  'Administrators',
  'Import',
  'Exports',
  'Audit log',
  'Settings',
];
const IMPORT_HEADER =
  'Full name,Phone,ID type,ID number,Date of birth,Address,Branch,Account number,Product,Opening balance,Notes';
const VALID_ROWS = [
  'Naomi Wafula,+254 711 204 518,National ID,28810432,1986-04-17,4 Mill Lane,Old Town,2000418826,Business,48250.00,',
  'Idris Abdi,+254 722 930 117,Passport,K4471902,1979-11-02,19 Pier Road,Old Town,2000418834,Savings,1200.50,',
];
const INVALID_ROWS = [
  'Naomi Wafula,12,National ID,28810432,04/05/1986,4 Mill Lane,Old Town,2000418826,Business,1.250,',
  'Idris Abdi,+254 722 930 117,Passport,K4471902,1979-11-02,19 Pier Road,Uptown,2000418834,Gold,0,',
];

const emptyBankTest = test.extend({
  server: async ({}, use) => {
    const server = await DevServer.startEmpty();
    await use(server);
    await server.dispose();
  },
});

function capturePage(page: Page, name: string): Promise<void> {
  return captureScreen(page, `back-office-${name}`);
}

async function captureSections(page: Page, suffix: string): Promise<void> {
  for (const section of SECTIONS) {
    await clickControl(page, section);
    await capturePage(page, section.toLowerCase().replace(' ', '-') + suffix);
  }
  await clickControl(page, 'Currency and time zone');
  await capturePage(page, `region${suffix}`);
}

test('sign-in', async ({ page, server }) => {
  await page.goto(`${server.url}/admin`);
  await capturePage(page, 'sign-in');
  await page.getByLabel('E-mail').fill(ADMINISTRATOR.email);
  await page.getByLabel('Password').fill('a wrong password');
  await clickControl(page, 'Sign in');
  await capturePage(page, 'sign-in-refused');
  await requestBackOfficeCode(page, server, ADMINISTRATOR);
  await capturePage(page, 'code');
  await page.goto(`${server.url}/admin/missing`);
  await capturePage(page, 'not-found');
});

test('sections of a bank in service', async ({ page, server }) => {
  await signInToBackOffice(page, server, ADMINISTRATOR);
  await captureSections(page, '');
  await clickControl(page, 'Limits and loans');
  await capturePage(page, 'limits');
  await clickControl(page, 'Branding');
  await page.getByLabel('Bank name').fill('Harvest Savings');
  await page.getByLabel('Brand colour').fill('#E8590C');
  await expect(page.locator('.phone')).not.toHaveCSS('--brand', '#0F4C3A');
  await capturePage(page, 'branding-preview');
});

test('customers and transactions', async ({ page, server }) => {
  await signInToBackOffice(page, server, ADMINISTRATOR);
  await clickControl(page, 'Lydia Chebet');
  await capturePage(page, 'transaction-failed');
  await clickControl(page, 'Transactions');
  await page.getByLabel('Account number').fill('99990000');
  await clickControl(page, 'Filter');
  await capturePage(page, 'transactions-no-match');
  await clickControl(page, 'Customers');
  await page.getByRole('searchbox').fill('grace');
  await clickControl(page, 'Search');
  await clickControl(page, 'Grace Wanjiru');
  await capturePage(page, 'customer');
  await clickControl(page, 'Statement');
  await capturePage(page, 'statement');
  await clickControl(page, 'Back');
  await clickControl(page, 'Correct details');
  await page.getByLabel('Phone').fill('12');
  await clickControl(page, 'Save');
  await capturePage(page, 'customer-form');
});

test('team', async ({ page, server }) => {
  await signInToBackOffice(page, server, ADMINISTRATOR);
  await clickControl(page, 'Agents');
  await clickControl(page, NEW_AGENT.name);
  await capturePage(page, 'agent-empty');
  await clickControl(page, 'Agents');
  await clickControl(page, AGENT.name);
  await capturePage(page, 'agent');
  await clickControl(page, 'Phone lost');
  await capturePage(page, 'phone-lost-dialog');
  await confirmDialog(page, 'Phone lost');
  await capturePage(page, 'phone-lost');
  await clickControl(page, 'Branches');
  await clickControl(page, 'Harbour Road');
  await page.getByLabel('Covering supervisor').selectOption('Nobody');
  await capturePage(page, 'branch-form');
  await clickControl(page, 'Save');
  await clickControl(page, 'Agents');
  await clickControl(page, 'Faith Kamau');
  await clickControl(page, 'Deactivate');
  await confirmDialog(page, 'Deactivate');
  await clickControl(page, 'Overview');
  await capturePage(page, 'overview-stuck');
  await clickControl(page, 'Administrators');
  await clickControl(page, 'Invite an administrator');
  await page.getByLabel('Name').fill('Peter Langat');
  await page.getByLabel('E-mail').fill('peter.langat@riverstone.example');
  await capturePage(page, 'administrator-form');
  await clickControl(page, 'Send invitation');
  await capturePage(page, 'administrators-invited');
  await clickControl(page, 'Change password');
  await capturePage(page, 'password');
  await clickControl(page, 'Audit log');
  await capturePage(page, 'audit-log-changes');
});

emptyBankTest('sections of an empty bank', async ({ page, server }) => {
  await signInToBackOffice(page, server, ADMINISTRATOR);
  await captureSections(page, '-empty');
});

emptyBankTest('setting up an empty bank', async ({ page, server }) => {
  const email = 'joy.mwende@riverstone.example';
  await signInToBackOffice(page, server, ADMINISTRATOR);
  await clickControl(page, 'Choose the currency and time zone');
  await page.getByLabel('Currency').selectOption('UGX');
  await expect(page.getByLabel('Decimal places')).toHaveValue('0');
  await page.getByLabel('Currency').selectOption('KES');
  await clickControl(page, 'Save');
  await clickControl(page, 'Overview');
  await clickControl(page, 'Add your branches');
  await page.getByLabel('Name').fill('Old Town');
  await clickControl(page, 'Add branch');

  await clickControl(page, 'Import');
  await checkImportFile(page, [IMPORT_HEADER, ...INVALID_ROWS]);
  await capturePage(page, 'import-problems');
  await clickControl(page, 'Choose a corrected file');
  await checkImportFile(page, [IMPORT_HEADER, ...VALID_ROWS]);
  await capturePage(page, 'import-preview');
  await clickControl(page, 'Import 2 accounts');
  await capturePage(page, 'import-result');

  await clickControl(page, 'Overview');
  await clickControl(page, 'Invite your agents');
  await page.getByLabel('Name').fill('Joy Mwende');
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('radio', { name: /^Supervisor/ }).check();
  await page.getByLabel('Branch').selectOption('Old Town');
  await page.getByLabel('Approval limit').fill('50.000');
  await clickControl(page, 'Send invitation');
  await capturePage(page, 'agent-form');
  await page.getByLabel('Approval limit').fill('50,000');
  await clickControl(page, 'Send invitation');
  await clickControl(page, 'Overview');
  await capturePage(page, 'overview-partly-set-up');

  const link = await receiveInvitationLink(server, email);
  await page.goto(link);
  await capturePage(page, 'invitation');
  await page.getByLabel('New password').fill(AGENT.password);
  await page.getByLabel('Repeat the password').fill(AGENT.password);
  await clickControl(page, 'Set password');
  await capturePage(page, 'invitation-accepted');
  await page.goto(link);
  await capturePage(page, 'invitation-expired');
});
