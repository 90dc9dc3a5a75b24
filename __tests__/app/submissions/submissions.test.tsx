import { fireEvent, screen } from '@testing-library/react-native';

import { createId } from '@/__tests__/support/factories';
import { pressButton } from '@/__tests__/support/interactions';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import {
  createDecidedFields,
  createLoanDetail,
  createMerchantDetail,
  createOpeningDetail,
  createSubmissionSummary,
} from '@/__tests__/support/submissions';
import type { SubmissionDetail, SubmissionSummary } from '@/lib/api/submissions';

const REJECTION = createDecidedFields('rejected', 'The photo is blurred.');

function renderList(items: SubmissionSummary[]) {
  return renderApp({ route: '/submissions', stubs: { 'GET /submissions': { items, nextCursor: null } } });
}

function renderDetail(submission: SubmissionDetail) {
  return renderApp({
    route: `/submissions/${submission.id}`,
    stubs: { 'GET /submissions/{id}': submission },
  });
}

describe('list', () => {
  it('opens a submission', async () => {
    const submission = createSubmissionSummary();
    await renderList([submission]);

    await pressButton(/Corner Grocers, Submitted/);

    expect(screen).toHavePathname(`/submissions/${submission.id}`);
  });

  it('shows the new account number', async () => {
    await renderList([
      createSubmissionSummary({ kind: 'account_opening', status: 'approved', accountNumber: '1000482917' }),
    ]);

    expect(screen.getByText('Account · 1000 482 917')).toBeOnTheScreen();
  });

  it('marks a rejected submission that has been corrected', async () => {
    await renderList([createSubmissionSummary({ ...REJECTION, correctionId: createId() })]);

    expect(screen.getByText('Corrected')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    const { http } = await renderList([createSubmissionSummary()]);

    fireEvent.press(screen.getByRole('radio', { name: 'Rejected' }));
    await advanceApp();

    expect(http.getRequests('GET /submissions').at(-1)?.query).toEqual({ status: 'rejected' });
  });

  it('says when there are no submissions', async () => {
    await renderList([]);

    expect(screen.getByText('No submissions yet')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('says that a submitted item waits for a supervisor', async () => {
    await renderDetail(createLoanDetail());

    expect(screen.getByText('Waiting for a supervisor’s decision.')).toBeOnTheScreen();
  });

  it('shows the reason of a rejection', async () => {
    await renderDetail(createMerchantDetail(REJECTION));

    expect(screen.getByText('The photo is blurred.')).toBeOnTheScreen();
  });

  it('shows the number of the opened account', async () => {
    await renderDetail(
      createOpeningDetail({ ...createDecidedFields('approved'), accountNumber: '1000482917' }),
    );

    expect(screen.getByText('1000 482 917')).toBeOnTheScreen();
  });

  it.each([
    ['/open-account', createOpeningDetail(REJECTION)],
    ['/onboard-merchant', createMerchantDetail(REJECTION)],
    ['/loan-application', createLoanDetail(REJECTION)],
  ])('starts a correction in %s', async (path, submission) => {
    await renderDetail(submission);

    await pressButton('Correct and resubmit');

    expect(screen).toHavePathname(path);
    expect(screen).toHaveSearchParams(expect.objectContaining({ correctionOf: submission.id }));
  });

  it('offers no second correction', async () => {
    await renderDetail(createLoanDetail({ ...REJECTION, correctionId: createId() }));

    expect(screen.queryByRole('button', { name: 'Correct and resubmit' })).toBeNull();
  });

  it('leads from a rejected submission to its correction', async () => {
    const correctionId = createId();
    await renderDetail(createLoanDetail({ ...REJECTION, correctionId }));

    await pressButton(/See the new version/);

    expect(screen).toHavePathname(`/submissions/${correctionId}`);
  });

  it('starts a loan application for an approved merchant', async () => {
    const merchant = createMerchantDetail(createDecidedFields('approved'));
    await renderDetail(merchant);

    await pressButton('Apply for a loan');

    expect(screen).toHavePathname('/loan-application');
    expect(screen).toHaveSearchParams(expect.objectContaining({ merchantId: merchant.id }));
  });

  it('shows an error for an unknown submission', async () => {
    await renderApp({ route: `/submissions/${createId()}` });

    expect(screen.getByText('We can’t find that record.')).toBeOnTheScreen();
  });
});
