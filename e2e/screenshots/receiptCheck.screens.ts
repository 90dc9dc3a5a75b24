import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { AGENT, SUPERVISOR } from '../support/logins';
import { getOutcomeHeading, scanProvisionalReceipt, submitReceipt } from '../support/receiptCheck';
import { captureScreen } from '../support/screenshots';

async function captureOutcome(page: Page, url: string, heading: string, name: string): Promise<void> {
  await page.goto(url);
  await expect(getOutcomeHeading(page)).toHaveText(heading);
  await captureScreen(page, `receipt-check-${name}`);
}

test('not yet received, then received', async ({ page, secondDevice }) => {
  const receiptUrl = await scanProvisionalReceipt(secondDevice, '12500');
  await captureOutcome(page, receiptUrl, 'Not yet received', 'not-received');
  await submitReceipt(page, receiptUrl);
  await captureScreen(page, 'receipt-check-received');
});

test('failed and reversed', async ({ page, server, signInToApi }) => {
  const [agentApi, supervisorApi] = [await signInToApi(AGENT), await signInToApi(SUPERVISOR)];
  const [failed] = (await agentApi.get('/transactions', { status: 'failed' })).items;
  await captureOutcome(page, `${server.url}/r/${failed.receiptCode}`, 'Failed', 'failed');

  const query = { status: 'posted', type: 'collection', maxAmountMinor: '500000' };
  const [posted] = (await agentApi.get('/transactions', query)).items;
  const reversal = await agentApi.post('/reversals', {
    id: randomUUID(),
    transactionId: posted.id,
    reason: 'Wrong account',
    pinProof: await agentApi.createPinProof(AGENT.pin!),
  });
  await supervisorApi.post(`/approvals/${reversal.id}/decision`, {
    decision: 'approve',
    pinProof: await supervisorApi.createPinProof(SUPERVISOR.pin!),
  });
  await captureOutcome(page, `${server.url}/r/${posted.receiptCode}`, 'Reversed', 'reversed');
});

test('invalid, too many requests and unavailable', async ({ page, server }) => {
  const url = `${server.url}/r/forged`;
  await captureOutcome(page, url, 'Invalid receipt', 'invalid');

  let status;
  do ({ status } = await fetch(url));
  while (status === 404);
  await captureOutcome(page, url, 'Too many checks', 'too-many-requests');

  const databasePath = path.join(server.dataDirectory, 'fieldteller.db');
  await rename(databasePath, `${databasePath}.moved`);
  await captureOutcome(page, url, 'We can’t check right now', 'unavailable');
});
