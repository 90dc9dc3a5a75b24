import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '@/__tests__/support/factories';
import { failWithNetworkError, respondWithError } from '@/__tests__/support/httpStub';
import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import {
  createApproval,
  createDecidedFields,
  createLoanDetail,
  createMerchantDetail,
  createMerchantSummary,
  createOpeningDetail,
  SUPERVISOR,
} from '@/__tests__/support/submissions';
import type { Blocker } from '@/lib/api/approvals';
import type { SubmissionDetail } from '@/lib/api/submissions';

const GET_APPROVAL = 'GET /approvals/{id}';
const POST_DECISION = 'POST /approvals/{id}/decision';
const LIMIT_BLOCKER = { errorCode: 'approval_limit_exceeded', limitMinor: 1_000_000 } as const;

/** The decision request succeeds as an approval unless a test replaces its stub. */
async function renderApproval(
  submission: SubmissionDetail = createLoanDetail(),
  blockers: Omit<Blocker, 'message'>[] = [],
) {
  const app = await renderApp({
    route: `/approvals/${submission.id}`,
    agent: SUPERVISOR,
    stubs: { [GET_APPROVAL]: createApproval(submission, blockers) },
  });
  app.http.stub(POST_DECISION, () => {
    const approved = { ...submission, ...createDecidedFields('approved'), decidedBy: SUPERVISOR.id };
    app.http.stub(GET_APPROVAL, createApproval(approved));
    return approved;
  });
  return app;
}

async function enterRejectionReason(reason: string): Promise<void> {
  await pressButton('Reject');
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  await pressButton('Continue');
}

describe('details', () => {
  it.each([
    ['loan', createLoanDetail(), ['4,080.27', '12% a year', 'Stock for the new term', '43%']],
    ['merchant', createMerchantDetail(), ['BN2041877', 'Grace Wanjiku', '-1.28333, 36.81667', 'Within 8 m']],
    ['account opening', createOpeningDetail(), ['Savings', '23456789', '12 Station Road', 'ID back']],
  ])('shows the facts of a %s', async (_name, submission, expectedTexts) => {
    await renderApproval(submission);

    expect(expectedTexts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  it('explains missing details of a customer from another branch', async () => {
    await renderApproval(createOpeningDetail({ personalDetails: null }));

    expect(screen.getByText(/belongs to another branch/)).toBeOnTheScreen();
  });

  it('opens the repayment schedule', async () => {
    await renderApproval();

    await pressButton('Repayment schedule');

    expect(screen.getAllByText(/^Month \d/)).toHaveLength(3);
  });
});

describe('blockers', () => {
  it('disables Approve with the reason for a loan above the limit', async () => {
    await renderApproval(createLoanDetail(), [LIMIT_BLOCKER]);

    expect(screen.getByText('This loan is above your approval limit of KES 10,000.00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('keeps Reject available for a loan above the limit', async () => {
    await renderApproval(createLoanDetail(), [LIMIT_BLOCKER]);

    expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled();
  });

  it('disables Reject for an own submission', async () => {
    await renderApproval(createLoanDetail(), [{ errorCode: 'own_submission' }]);

    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  });

  it('shows every reason that applies', async () => {
    await renderApproval(createLoanDetail(), [
      { errorCode: 'own_submission' },
      LIMIT_BLOCKER,
      { errorCode: 'merchant_not_approved' },
    ]);

    expect(
      screen.getAllByText(/your own submission|above your approval limit|merchant isn’t approved/),
    ).toHaveLength(3);
  });

  it('leads to the merchant that is not approved', async () => {
    const merchant = createMerchantSummary({ status: 'submitted' });
    await renderApproval(createLoanDetail({ merchant }), [{ errorCode: 'merchant_not_approved' }]);

    await pressButton(/merchant isn’t approved/);

    expect(screen).toHavePathname(`/approvals/${merchant.id}`);
  });

  it('disables Approve with the reason while offline', async () => {
    const { adapters } = await renderApproval();

    act(() => adapters.connectivity.setIsOnline(false));
    await advanceApp();

    expect(screen.getByText(/Reconnect to decide/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

describe('deciding', () => {
  it('downloads the customer cache after opening an account', async () => {
    const opening = createOpeningDetail();
    const { http } = await renderApproval(opening);
    http.stub(POST_DECISION, { ...opening, ...createDecidedFields('approved'), accountNumber: '1000482917' });

    await pressButton('Approve');
    await pressKeys(TEST_PIN);

    expect(http.getRequests('GET /customers/cache')).toHaveLength(1);
  });

  it('sends an approval with the PIN proof', async () => {
    const { http } = await renderApproval();

    await pressButton('Approve');
    await pressKeys(TEST_PIN);

    expect(http.getRequests(POST_DECISION).map(({ body }) => body)).toEqual([
      { decision: 'approve', pinProof: 'test-pin-proof' },
    ]);
  });

  it('shows the result after the PIN', async () => {
    await renderApproval();

    await pressButton('Approve');
    await pressKeys(TEST_PIN);

    expect(screen.getByText('Approved by you')).toBeOnTheScreen();
  });

  it('sends nothing after a wrong PIN', async () => {
    const { http } = await renderApproval();

    await pressButton('Approve');
    await pressKeys('135790');

    expect(http.getRequests(POST_DECISION)).toEqual([]);
  });

  it('requires a reason for a rejection', async () => {
    await renderApproval();

    await enterRejectionReason('  ');

    expect(screen.getByText('Give a reason for the rejection.')).toBeOnTheScreen();
  });

  it('sends a rejection with its reason', async () => {
    const { http } = await renderApproval();

    await enterRejectionReason(' No statements ');
    await pressKeys(TEST_PIN);

    expect(http.getRequests(POST_DECISION)[0]?.body).toMatchObject({
      decision: 'reject',
      reason: 'No statements',
    });
  });

  it('appends a common reason on one tap', async () => {
    await renderApproval();
    await pressButton('Reject');

    await pressButton('Documents are unclear');
    await pressButton('Amount is too high');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Documents are unclear. Amount is too high.');
  });

  it('keeps the reason after going back from the PIN step', async () => {
    await renderApproval();
    await enterRejectionReason('No statements');

    await pressButton('Go back');
    await pressButton('Reject');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No statements');
  });

  it('asks before discarding a typed reason', async () => {
    await renderApproval();
    await enterRejectionReason('No statements');
    await pressButton('Go back');

    await pressButton('Go back');

    expect(await screen.findByText('Discard this rejection?')).toBeOnTheScreen();
  });

  it('stays on the PIN step with the error when the request fails', async () => {
    const { http } = await renderApproval();
    http.stub(POST_DECISION, failWithNetworkError);

    await pressButton('Approve');
    await pressKeys(TEST_PIN);

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  });

  it('says when another supervisor decided first', async () => {
    const { http } = await renderApproval();
    http.stub(POST_DECISION, respondWithError(409, 'already_decided'));
    await pressButton('Approve');
    http.stub(GET_APPROVAL, createApproval(createLoanDetail(createDecidedFields('rejected', 'Too high'))));

    await pressKeys(TEST_PIN);

    expect(screen.getByText('Another supervisor decided first.')).toBeOnTheScreen();
  });
});

describe('a decided item', () => {
  const rejectedLoan = createLoanDetail(createDecidedFields('rejected', 'No statements'));

  it('shows who decided, when and why', async () => {
    await renderApproval(rejectedLoan);

    expect(screen.getAllByText(/Rejected by Faith Kamau|2 Mar.*9:15|No statements/)).toHaveLength(3);
  });

  it('offers no decision', async () => {
    await renderApproval(rejectedLoan);

    expect(screen.queryByRole('button', { name: /^(Approve|Reject)$/ })).toBeNull();
  });
});
