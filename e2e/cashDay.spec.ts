import { expect, type Page } from '@playwright/test';

import { ApiClient } from './support/ApiClient';
import { clickControl, confirmDialog, signInToBackOffice } from './support/backOffice';
import {
  approveRequest,
  confirmHandover,
  COVERING_SUPERVISOR,
  getCashTotal,
  getSummaryCard,
  HARBOUR_AGENT,
  HARBOUR_SUPERVISOR,
  openApproval,
  openFromMenu,
  submitPin,
} from './support/cash';
import { Device } from './support/Device';
import { configureSerialSuite, test } from './support/fixtures';
import { ADMINISTRATOR } from './support/logins';
import { collectCash, confirmPayment, enterAmount, findCustomer } from './support/payments';

const AGENT_PIN = HARBOUR_AGENT.pin!;
const SUPERVISOR_PIN = HARBOUR_SUPERVISOR.pin!;

const suite = configureSerialSuite();
let agent: Device;
let supervisor: Device;
let coveringSupervisor: Device;
let backOffice: Page;
let openingBranchCashMinor: number;

async function recordCollection(
  device: Device,
  pin: string,
  amount: string,
  customerName: string,
): Promise<void> {
  await collectCash(device, pin, amount, customerName);
  await device.getButton('Done').click();
}

async function readBranchCashMinor(): Promise<number> {
  await backOffice.goto(`${suite.server.url}/admin/cash`);
  const section = backOffice.locator('section', { hasText: 'Harbour Road' });
  const text = await section.getByText('Handed over to the branch').innerText();
  return Number(text.replace(/\D/g, ''));
}

function getTodayTotal(amount: string) {
  return agent.getText('Cash collected today').locator('..').filter({ hasText: amount });
}

test.beforeAll(async ({ browser }) => {
  agent = suite.device;
  supervisor = suite.secondDevice;
  coveringSupervisor = new Device(await browser.newPage(), suite.server);
  backOffice = await browser.newPage({ viewport: { width: 1440, height: 900 }, isMobile: false });
  await signInToBackOffice(backOffice, suite.server, ADMINISTRATOR);
  openingBranchCashMinor = await readBranchCashMinor();
});

test.afterAll(async () => {
  await coveringSupervisor?.page.close();
  await backOffice?.close();
});

test('the agent starts the day with no cash', async () => {
  await agent.signInAndEnrol(HARBOUR_AGENT);

  await openFromMenu(agent, 'Cash handover');

  await expect(getCashTotal(agent)).toContainText(/Cash on hand\s*KES\s*0\.00/);
  await agent.getButton('Go back').click();
});

test('two online collections add to the day’s total', async () => {
  await recordCollection(agent, AGENT_PIN, '1500', 'Rehema Kazungu');
  await recordCollection(agent, AGENT_PIN, '700', 'Ali Mwinyi');

  await expect(getTodayTotal('2,200.00')).toBeVisible();
});

test('the bank e-mails the customer who gave an address', async () => {
  const listTexts = async () =>
    (await suite.server.listMessages('rehema.kazungu@mail.example')).map(({ text }) => text);

  await expect.poll(listTexts).toEqual([expect.stringMatching(/1,500\.00 was paid into/)]);
});

test('two offline collections are listed apart from the cash on hand', async () => {
  await agent.setAirplaneMode(true);
  await recordCollection(agent, AGENT_PIN, '400', 'Zainab Omar');
  await recordCollection(agent, AGENT_PIN, '250', 'Patrick Charo');

  await openFromMenu(agent, 'Cash handover');

  await expect(getCashTotal(agent)).toContainText('2,200.00');
  await expect(getSummaryCard(agent, 'Waiting to sync, 650.00')).toBeVisible();
});

test('the collection into an account frozen meanwhile fails, and its cash is owed', async () => {
  const customer = await findCustomer(
    await ApiClient.signIn(suite.server, HARBOUR_SUPERVISOR),
    'Patrick Charo',
  );
  await backOffice.goto(`${suite.server.url}/admin/customers/${customer.id}`);
  await clickControl(backOffice, 'Freeze');
  await confirmDialog(backOffice, 'Freeze');

  await agent.setAirplaneMode(false);

  await expect(getCashTotal(agent)).toContainText('2,600.00');
  await expect(getSummaryCard(agent, 'Waiting to sync, 0.00')).toBeVisible();
  await expect(getSummaryCard(agent, 'Owed to customers, 250.00')).toBeVisible();
});

test('the supervisor sees the owed cash on Home', async () => {
  await supervisor.signInAndEnrol(HARBOUR_SUPERVISOR);

  await expect(supervisor.getButton(/Agents owe customers KES\s250\.00/)).toBeVisible();
});

test('the agent reports that the cash was returned', async () => {
  await agent.getButton('Cash returned or never taken').click();
  await agent.page.getByRole('radio', { name: /^Returned to the customer/ }).click();
  await agent.getButton('Continue').click();
  await submitPin(agent, AGENT_PIN);
  await agent.getButton('Done').click();

  await expect(agent.getButton(/Cash return sent/)).toBeVisible();
});

test('the supervisor approves the return, and nothing is owed', async () => {
  await approveRequest(supervisor, SUPERVISOR_PIN, /^Patrick Charo.*Cash return/);

  await expect(getSummaryCard(agent, 'Owed to customers, 0.00')).toBeVisible();
  await agent.getButton('Go back').click();
});

test('the agent requests the reversal of a collection', async () => {
  await agent.getButton(/^Ali Mwinyi, KES\s700\.00/).click();
  await agent.getButton('Request reversal').click();
  await agent.getButton('Wrong account').click();
  await agent.getButton('Continue').click();
  await submitPin(agent, AGENT_PIN);
  await agent.getButton('Done').click();

  await expect(agent.getButton(/Reversal requested/)).toBeVisible();
});

test('the supervisor approves it, and the receipt shows Reversed', async () => {
  await approveRequest(supervisor, SUPERVISOR_PIN, /^Ali Mwinyi.*Reversal/);

  await expect(agent.getText(/^Reversed$/)).toBeVisible();
  await expect(agent.getText(/700\.00 is owed to Ali Mwinyi/)).toBeVisible();
});

test('the reversed collection leaves the day’s total', async () => {
  await agent.getButton('Go back').click();

  await expect(getTodayTotal('1,900.00')).toContainText('2 collections');
  await expect(agent.getButton(/You owe customers KES\s700\.00/)).toBeVisible();
});

test('History’s Reversed filter lists only that collection', async () => {
  await agent.getButton('See all').click();
  await agent.getButton(/^Filters$/).click();
  await agent.page.getByRole('radio', { name: 'Reversed' }).last().click();
  await agent.getButton('Show results').click();

  const rows = agent.page.getByTestId('history-list').getByRole('button', { name: /Collection/ });
  await expect(rows).toHaveCount(1);
  await expect(rows).toHaveAccessibleName(/^Ali Mwinyi, KES\s700\.00, Reversed/);
  await agent.getButton('Go back').click();
});

test('the agent collects it again offline, and is not offered that twice', async () => {
  await agent.setAirplaneMode(true);
  await agent.getButton(/You owe customers/).click();
  await agent.getButton('Collect again').click();
  await agent.getButton('Continue').click();
  await confirmPayment(agent);
  await agent.enterPin(AGENT_PIN);
  await agent.getButton('Done').click();

  await expect(agent.getButton(/Collected again/)).toBeVisible();
  await expect(agent.getButton('Collect again')).toHaveCount(0);
});

test('the repeated collection syncs and settles the owed cash', async () => {
  await agent.setAirplaneMode(false);

  await expect(getCashTotal(agent)).toContainText('2,600.00');
  await expect(agent.getText('Cash owed to customers')).toHaveCount(0);
});

test('the agent declares all the cash on hand', async () => {
  await agent.getButton('Hand over cash').click();
  await enterAmount(agent, '2600');
  await confirmHandover(agent, AGENT_PIN);

  await expect(agent.getButton(/^Today, KES\s2,600\.00, Declared/)).toBeVisible();
});

test('the supervisor counts 50.00 less and rejects the handover', async () => {
  await openApproval(supervisor, /^Omar Said.*Handover/);
  await supervisor.getButton('Reject').click();
  await supervisor.getField('Amount counted').fill('2550');
  await supervisor.getButton('The count doesn’t match').click();
  await supervisor.getButton('Continue').click();
  await submitPin(supervisor, SUPERVISOR_PIN);

  await expect(agent.getButton(/Faith Kamau counted KES\s2,550\.00/)).toBeVisible();
});

test('the agent declares again, prefilled with the amount counted', async () => {
  await agent.getButton('Declare again').click();
  await confirmHandover(agent, AGENT_PIN);

  await expect(agent.getButton(/^Today, KES\s2,550\.00, Declared/)).toBeVisible();
});

test('the supervisor approves, and the shortfall stays on the agent’s balance', async () => {
  await approveRequest(supervisor, SUPERVISOR_PIN, /^Omar Said, KES\s2,550\.00/);

  await expect(getCashTotal(agent)).toContainText(/KES\s*50\.00/);
});

test('the agent shares the handover receipt', async () => {
  await agent.getButton(/^Today, KES\s2,550\.00, Received/).click();
  await agent.getButton('Share').click();

  await expect.poll(async () => (await agent.getSystemCalls()).sharedImages).toHaveLength(1);
});

test('the supervisor collects cash and declares her own handover', async () => {
  await supervisor.launchApp();
  await recordCollection(supervisor, SUPERVISOR_PIN, '900', 'Joyce Sidi');
  await openFromMenu(supervisor, 'Cash handover');
  await supervisor.getButton('Hand over cash').click();
  await supervisor.getButton(/^All on hand/).click();
  await confirmHandover(supervisor, SUPERVISOR_PIN);

  await expect(supervisor.getButton(/^Today, KES\s900\.00, Declared/)).toBeVisible();
});

test('the supervisor cannot decide her own handover', async () => {
  await openApproval(supervisor, /^Faith Kamau.*Handover/);

  await expect(supervisor.getButton(/^Approve$/)).toBeDisabled();
  await expect(supervisor.getButton('Reject')).toBeDisabled();
});

test('the covering supervisor approves it', async () => {
  await coveringSupervisor.signIn(COVERING_SUPERVISOR);

  await approveRequest(coveringSupervisor, COVERING_SUPERVISOR.pin!, /^Faith Kamau.*Handover/);

  await expect(supervisor.getText('Approved by Samuel Njoroge')).toBeVisible();
});

test('the agent’s screen shows 50.00 on hand and nothing queued or owed', async () => {
  await agent.launchApp('/cash');

  await expect(getCashTotal(agent)).toContainText(/KES\s*50\.00/);
  await expect(getSummaryCard(agent, 'Waiting to sync, 0.00')).toBeVisible();
  await expect(getSummaryCard(agent, 'Owed to customers, 0.00')).toBeVisible();
});

test('the supervisor’s screen shows the same figures', async () => {
  await supervisor.launchApp('/branch-cash');

  await expect(getCashTotal(supervisor)).toContainText(/KES\s*50\.00/);
  await expect(supervisor.getButton(/^Omar Said, KES\s50\.00, Held under an hour$/)).toBeVisible();
  await expect(supervisor.getButton(/^Faith Kamau \(you\), KES\s0\.00, Holds no cash$/)).toBeVisible();
  await expect(getSummaryCard(supervisor, 'Handovers to count, 0')).toBeVisible();
  await expect(getSummaryCard(supervisor, 'Owed to customers, 0.00')).toBeVisible();
});

test('the back office shows the same figures, and both handovers in the branch’s cash', async () => {
  const branchCashMinor = await readBranchCashMinor();

  const table = backOffice.getByRole('region', { name: 'Harbour Road' });
  // The last three columns: open handover, owed to customers, cash on hand.
  await expect(table.getByRole('row', { name: /Omar Said/ })).toHaveText(/None\s*0\.00\s*50\.00\s*$/);
  await expect(table.getByRole('row', { name: /Faith Kamau/ })).toHaveText(/None\s*0\.00\s*0\.00\s*$/);
  await expect(table.getByRole('row', { name: /^Total/ })).toHaveText(/None\s*0\.00\s*50\.00\s*$/);
  expect(branchCashMinor - openingBranchCashMinor).toBe(255_000 + 90_000);
});

test('verify-ledger passes', () => {
  expect(suite.server.verifyLedger()).toContain('The ledger is consistent.');
});
