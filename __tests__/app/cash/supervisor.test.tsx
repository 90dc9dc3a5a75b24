import { fireEvent, screen } from '@testing-library/react-native';

import { createHandoverDetail, createReversalDetail } from '@/__tests__/support/cash';
import { EMPTY_PAGE } from '@/__tests__/support/defaultStubs';
import { createCashPosition, createId, TEST_PIN } from '@/__tests__/support/factories';
import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { createApproval, SUPERVISOR } from '@/__tests__/support/submissions';
import type { Approval } from '@/lib/api/approvals';

const POST_DECISION = 'POST /approvals/{id}/decision';
const DEACTIVATED_AGENT = createCashPosition({
  agentId: createId(),
  agentName: 'Omar Said',
  isActive: false,
  branchId: createId(),
  branchName: 'Harbour Road',
  cashOnHandMinor: 100_000,
  owedToCustomersMinor: 25_000,
});

function renderBranchCash(route = '/branch-cash') {
  return renderApp({
    route,
    agent: SUPERVISOR,
    stubs: {
      'GET /cash/agents': { items: [DEACTIVATED_AGENT], nextCursor: null },
      'GET /cash': ({ query }) =>
        query.agentId === SUPERVISOR.id ? createCashPosition({ agentId: SUPERVISOR.id }) : DEACTIVATED_AGENT,
      'GET /handovers': EMPTY_PAGE,
    },
  });
}

function renderApproval(approval: Approval) {
  return renderApp({
    route: `/approvals/${approval.submission.id}`,
    agent: SUPERVISOR,
    stubs: { 'GET /approvals/{id}': approval },
  });
}

describe('Branch cash', () => {
  it('lists a covered branch’s deactivated agent who holds cash', async () => {
    await renderBranchCash();

    expect(screen.getByText('Harbour Road · Covering')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Omar Said, KES\s1,000\.00.*Deactivated, Owes 250\.00$/ }),
    ).toBeOnTheScreen();
  });

  it('declares a handover for an agent', async () => {
    const { http } = await renderBranchCash();

    await pressButton(/^Omar Said/);
    await pressButton('Declare for Omar');
    await pressButton(/^All on hand/);
    await pressButton('Continue');
    await pressButton('Confirm');
    await pressKeys(TEST_PIN);

    expect(http.getRequests('POST /handovers')[0]?.body).toMatchObject({
      agentId: DEACTIVATED_AGENT.agentId,
      amountMinor: 100_000,
    });
  });

  it('opens from Home’s banner of the cash that agents owe', async () => {
    await renderBranchCash('/');

    await pressButton(/Agents owe customers KES\s250\.00/);

    expect(screen.getByText('Cash with agents')).toBeOnTheScreen();
  });
});

describe('approvals', () => {
  it('needs the amount counted to reject a handover', async () => {
    await renderApproval(createApproval(createHandoverDetail()));
    await pressButton('Reject');
    await pressButton('The count doesn’t match');

    await pressButton('Continue');

    expect(screen.getByText('Enter the amount that you counted.')).toBeOnTheScreen();
  });

  it.each([
    ['950', 95_000],
    ['0', 0],
  ])('sends a count of %s with the rejection', async (text, countedAmountMinor) => {
    const { http } = await renderApproval(createApproval(createHandoverDetail()));
    await pressButton('Reject');
    fireEvent.changeText(screen.getByLabelText('Amount counted'), text);
    await pressButton('The count doesn’t match');

    await pressButton('Continue');
    await pressKeys(TEST_PIN);

    expect(http.getRequests(POST_DECISION)[0]?.body).toMatchObject({
      decision: 'reject',
      countedAmountMinor,
    });
  });

  it('explains why a handover above the cash on hand cannot be approved', async () => {
    await renderApproval(
      createApproval(createHandoverDetail(), [{ errorCode: 'exceeds_cash_on_hand', limitMinor: 30_000 }]),
    );

    expect(screen.getByText(/lowered the cash on hand to KES\s300\.00/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('shows a reversal’s reason and transaction', async () => {
    await renderApproval(createApproval(createReversalDetail()));

    expect(screen.getByText('Entered twice.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Grace Wanjiku, KES\s150\.00, Posted/ })).toBeOnTheScreen();
  });
});
