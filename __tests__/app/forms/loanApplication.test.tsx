import { screen } from '@testing-library/react-native';

import { EMPTY_PAGE } from '@/__tests__/support/defaultStubs';
import { createId } from '@/__tests__/support/factories';
import { acceptRecord, acceptUpload, fillFields, takePhoto, waitForLookup } from '@/__tests__/support/forms';
import { type RecordedRequest, respondWithError } from '@/__tests__/support/httpStub';
import { chooseOption, getButton, pressButton } from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { createMerchantDetail, createMerchantSummary } from '@/__tests__/support/submissions';

const MERCHANT = createMerchantSummary({ businessName: 'Wanjiru Grocers' });
const INSTALMENTS_BY_TERM: Record<number, number> = { 12: 106_619, 24: 56_488 };

function answerQuote({ body }: RecordedRequest) {
  const instalmentMinor = INSTALMENTS_BY_TERM[body.termMonths];
  const payment = { month: 1, paymentMinor: instalmentMinor, principalMinor: 94_619, interestMinor: 12_000 };
  return {
    ...body,
    annualRatePct: 12,
    instalmentMinor,
    totalInterestMinor: 79_423,
    totalRepaymentMinor: 1_279_423,
    schedule: [{ ...payment, balanceMinor: 1_105_381 }],
  };
}

function renderApplication({ stubs, ...options }: RenderAppOptions = {}) {
  return renderApp({
    route: '/loan-application',
    ...options,
    stubs: {
      'GET /merchants': { items: [MERCHANT], nextCursor: null },
      'POST /loans/quote': answerQuote,
      'POST /uploads': acceptUpload,
      'POST /loans': acceptRecord,
      ...stubs,
    },
  });
}

async function enterAmount(amount = '12000') {
  await pressButton(/Wanjiru Grocers/);
  await fillFields({ 'Monthly revenue': '9,500', Purpose: 'Stock for the new term' });
  await pressButton('Continue');
  await fillFields({ 'Loan amount': amount });
}

async function reachDocumentsStep() {
  await enterAmount();
  await pressButton('Continue');
}

async function reachReview() {
  await reachDocumentsStep();
  await takePhoto('Take a photo');
  await pressButton('Continue');
}

describe('the merchant picker', () => {
  it('searches the server', async () => {
    const { http } = await renderApplication();

    await fillFields({ 'Search merchants': ' wanj ' });

    expect(http.getRequests('GET /merchants').at(-1)?.query).toEqual({ q: 'wanj' });
  });

  it('leads to onboarding when the branch has no merchant', async () => {
    await renderApplication({ stubs: { 'GET /merchants': EMPTY_PAGE } });

    await pressButton('Onboard merchant');

    expect(screen).toHavePathname('/onboard-merchant');
  });

  it('does not show a failed load as an empty list', async () => {
    await renderApplication({ stubs: { 'GET /merchants': respondWithError(503, 'service_unavailable') } });

    expect(screen.getByText('The merchants could not be loaded')).toBeOnTheScreen();
  });
});

describe('the Loan step', () => {
  it('updates the instalment when the term changes', async () => {
    await renderApplication();
    await enterAmount();

    await chooseOption('24');
    await waitForLookup();

    expect(screen.getByText(/564\.88/)).toBeOnTheScreen();
  });

  it('never shows the instalment of earlier terms', async () => {
    await renderApplication();
    await enterAmount();

    await chooseOption('24');

    expect(screen.queryByText(/1,066\.19/)).toBeNull();
  });

  it('accepts exactly 12 times the monthly revenue', async () => {
    await renderApplication();
    await enterAmount('114000');

    await pressButton('Continue');

    expect(screen.getByText('Step 3 of 4 · Documents')).toBeOnTheScreen();
  });

  it('refuses more, and names the largest amount', async () => {
    await renderApplication();
    await enterAmount('114000.01');

    await pressButton('Continue');

    expect(screen.getByText('This is too much. The revenue allows up to KES 114,000.00.')).toBeOnTheScreen();
  });

  it('refuses a term above 60 months', async () => {
    await renderApplication();
    await enterAmount();
    await fillFields({ 'Term in months': '61' });

    await pressButton('Continue');

    expect(screen.getByText('Enter 3 to 60 months.')).toBeOnTheScreen();
  });
});

describe('the Documents step', () => {
  async function pickDocuments(selectionCount: number) {
    await renderApplication({
      prepare: ({ adapters }) => (adapters.photoLibrary.selectionCount = selectionCount),
    });
    await reachDocumentsStep();
    await pressButton('From library');
  }

  it('takes at most 10 photos from the library', async () => {
    await pickDocuments(12);

    expect(screen.getByText('Documents · 10 of 10')).toBeOnTheScreen();
    expect(screen.queryByText('From library')).toBeNull();
  });

  it('renumbers the documents after a removal', async () => {
    await pickDocuments(2);

    await pressButton('Remove Document 1');

    expect(screen.getAllByLabelText(/^Document \d$/)).toEqual([screen.getByLabelText('Document 1')]);
  });

  it('stays blocked, with a button that opens Settings, when the library is denied', async () => {
    await renderApplication({ prepare: ({ adapters }) => (adapters.photoLibrary.permission = 'blocked') });

    await reachDocumentsStep();

    expect(getButton('Open Settings')).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });
});

describe('Review', () => {
  it('shows the instalment and the total interest', async () => {
    await renderApplication();

    await reachReview();

    expect(screen.getByText(/1,066\.19/)).toBeOnTheScreen();
    expect(screen.getByText('794.23')).toBeOnTheScreen();
  });

  it('opens the repayment schedule', async () => {
    await renderApplication();
    await reachReview();

    await pressButton(/Repayment schedule/);

    expect(screen.getByText(/11,053\.81/)).toBeOnTheScreen();
  });

  it('sends the agent to the amount when an edited revenue no longer allows it', async () => {
    await renderApplication();
    await reachReview();
    await pressButton('Edit business');
    await fillFields({ 'Monthly revenue': '500' });

    await pressButton('Back to review');

    expect(screen.getByText('This is too much. The revenue allows up to KES 6,000.00.')).toBeOnTheScreen();
  });

  it('submits the application', async () => {
    const { http } = await renderApplication();
    await reachReview();

    await pressButton('Submit');

    expect(http.getRequests('POST /loans')[0]?.body).toEqual({
      id: expect.any(String),
      merchantId: MERCHANT.id,
      amountMinor: 1_200_000,
      termMonths: 12,
      purpose: 'Stock for the new term',
      monthlyRevenueMinor: 950_000,
      documentUrls: [expect.stringMatching(/^\/uploads\//)],
    });
  });
});

it('starts with the merchant that merchantId names', async () => {
  const merchant = createMerchantDetail({ businessName: 'Atieno Fabrics' });

  await renderApplication({
    route: `/loan-application?merchantId=${merchant.id}`,
    stubs: { 'GET /submissions/{id}': merchant },
  });

  expect(getButton('Merchant, Atieno Fabrics')).toBeOnTheScreen();
});

it('resubmits a rejected loan with its documents', async () => {
  const fields = {
    amountMinor: 1_200_000,
    termMonths: 24,
    purpose: 'A second fridge',
    monthlyRevenueMinor: 950_000,
    documentUrls: ['/uploads/first', '/uploads/second'],
  };
  const id = createId();
  const { http } = await renderApplication({
    route: `/loan-application?correctionOf=${id}`,
    stubs: {
      'GET /submissions/{id}': { id, kind: 'loan', reason: 'Too long', merchant: MERCHANT, ...fields },
    },
  });
  await waitForLookup();

  await pressButton('Submit');

  expect(http.getRequests('POST /loans')[0]?.body).toMatchObject({ ...fields, correctionOf: id });
});
