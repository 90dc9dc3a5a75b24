import { expect, type Page } from '@playwright/test';

import type { DevServer } from './DevServer';
import type { Inbox } from './inbox';
import type { Login } from './logins';

type CodeSource = Pick<DevServer, 'url' | 'receiveCode'>;
type Credentials = Pick<Login, 'email' | 'password'>;

/** Submits the password, and returns the e-mailed code. */
export async function requestBackOfficeCode(
  page: Page,
  server: CodeSource,
  { email, password }: Credentials,
): Promise<string> {
  await page.goto(`${server.url}/admin/sign-in`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  return server.receiveCode(email, () => page.getByRole('button', { name: 'Sign in' }).click());
}

export async function signInToBackOffice(
  page: Page,
  server: CodeSource,
  credentials: Credentials,
): Promise<void> {
  const code = await requestBackOfficeCode(page, server, credentials);
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

/** Clicks the link or button named `name`, outside any closed dialog, and waits for the page to load. */
export async function clickControl(page: Page, name: string | RegExp): Promise<void> {
  const options = { name, exact: true };
  await page.getByRole('link', options).or(page.getByRole('button', options)).first().click();
  await page.waitForLoadState();
}

export async function confirmDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.waitForLoadState();
}

/** Waits for the outbox to deliver an invitation to `recipient`. */
export async function receiveInvitationLink(inbox: Inbox, recipient: string): Promise<string> {
  const findLink = async (): Promise<string | undefined> =>
    (await inbox.listMessages(recipient))[0]?.text.match(/\S+\/admin\/invitation\S+/)?.[0];
  await expect.poll(findLink, { intervals: [100] }).toBeDefined();
  return (await findLink())!;
}

export async function checkImportFile(page: Page, lines: string[]): Promise<void> {
  const file = { name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await page.getByLabel('Spreadsheet').setInputFiles(file);
  await clickControl(page, 'Check the file');
}
