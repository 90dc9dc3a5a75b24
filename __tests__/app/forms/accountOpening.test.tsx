import { screen } from '@testing-library/react-native';

import {
  completePersonalStep,
  completePhotoSteps,
  reachOpeningReview,
  renderAccountOpening,
} from '@/__tests__/support/accountOpening';
import { createCustomer, createId } from '@/__tests__/support/factories';
import { fillFields, takePhoto } from '@/__tests__/support/forms';
import { respondWithError } from '@/__tests__/support/httpStub';
import { chooseOption, getButton, pressButton } from '@/__tests__/support/interactions';

const HASSAN = createCustomer({ fullName: 'Hassan Ali', idNumber: 'P1234567' });
const PERSONAL_DETAILS = {
  fullName: 'Hassan Ali',
  phone: '254711222333',
  idType: 'passport',
  idNumber: 'P1234567',
  dateOfBirth: '1985-03-02',
  address: '4 Harbour Road',
  email: null,
};

describe('a new customer', () => {
  it('is registered with normalised details', async () => {
    const { http } = await renderAccountOpening();
    await reachOpeningReview({
      'Full name': '  Mercy   Atieno ',
      'E-mail (optional)': ' Mercy@Example.com ',
    });

    await pressButton('Submit');

    expect(http.getRequests('POST /customers')[0]?.body).toEqual({
      id: expect.any(String),
      fullName: 'Mercy Atieno',
      phone: '0722555019',
      dateOfBirth: '1990-05-17',
      address: '12 Station Road',
      email: 'mercy@example.com',
      idType: 'national_id',
      idNumber: '31415926',
    });
  });

  it('gets an opening with the product and the three photos', async () => {
    const { http } = await renderAccountOpening();
    await reachOpeningReview();

    await pressButton('Submit');

    const uploadUrl = expect.stringMatching(/^\/uploads\//);
    expect(http.getRequests('POST /account-openings')[0]?.body).toEqual({
      id: expect.any(String),
      customerId: http.getRequests('POST /customers')[0]?.body.id,
      product: 'business',
      idFrontUrl: uploadUrl,
      idBackUrl: uploadUrl,
      photoUrl: uploadUrl,
    });
    expect(screen.getByText('Sent for approval')).toBeOnTheScreen();
  });

  it.each(['Wanjiru', "Zoë N'Diaye-Okoro"])('may be named %s', async (fullName) => {
    await renderAccountOpening();

    await completePersonalStep({ 'Full name': fullName });

    expect(screen.getByText('Step 2 of 4 · Identity')).toBeOnTheScreen();
  });

  it('must be 18 or older', async () => {
    await renderAccountOpening();

    await completePersonalStep({ 'Date of birth, year': String(new Date().getFullYear() - 16) });

    expect(screen.getByText('The customer must be 18 or older.')).toBeOnTheScreen();
  });
});

describe('the duplicate check', () => {
  async function enterKnownPassport() {
    const app = await renderAccountOpening({ stubs: { 'POST /customers/match': { customer: HASSAN } } });
    await completePersonalStep();
    await chooseOption('Passport');
    await fillFields({ 'Passport number': ' p1234567 ' });
    return app;
  }

  it('looks up the normalised number', async () => {
    const { http } = await enterKnownPassport();

    expect(http.getRequests('POST /customers/match').map(({ body }) => body)).toEqual([
      { idType: 'passport', idNumber: 'P1234567' },
    ]);
  });

  it('shows the existing customer before any photo', async () => {
    await enterKnownPassport();

    expect(screen.getByText('Hassan Ali')).toBeOnTheScreen();
    expect(screen.queryByText('Take a photo')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  it('opens the account for the existing customer without registering another', async () => {
    const { http } = await enterKnownPassport();
    await pressButton('Continue with Hassan');
    await completePhotoSteps();

    await pressButton('Submit');

    expect(http.getRequests('POST /customers')).toEqual([]);
    expect(http.getRequests('POST /account-openings')[0]?.body.customerId).toBe(HASSAN.id);
  });

  it('lets the agent go back to the typed number', async () => {
    await enterKnownPassport();
    await pressButton('Continue with Hassan');

    await pressButton('Change customer');

    expect(screen.getByLabelText('Passport number')).toHaveDisplayValue(' p1234567 ');
  });

  it('does not block the step when it fails', async () => {
    await renderAccountOpening({
      stubs: { 'POST /customers/match': respondWithError(503, 'service_unavailable') },
    });
    await completePersonalStep();

    await fillFields({ 'National ID number': '31415926' });
    await takePhoto('Take a photo: Front of the ID');
    await takePhoto('Take a photo: Back of the ID');

    expect(screen.getByText(/couldn’t be checked/)).toBeOnTheScreen();
    expect(getButton('Continue')).toBeEnabled();
  });

  it('shows a customer whom another agent registered just before Submit', async () => {
    const { http } = await renderAccountOpening();
    await reachOpeningReview();
    http.stub('POST /customers', respondWithError(409, 'duplicate_customer', { customer: HASSAN }));
    http.stub('POST /customers/match', { customer: HASSAN });

    await pressButton('Submit');

    expect(await screen.findByRole('button', { name: 'Continue with Hassan' })).toBeOnTheScreen();
  });
});

describe('with customerId', () => {
  const route = `/open-account?customerId=${HASSAN.id}`;

  it('opens a further account without asking for the details', async () => {
    const { http } = await renderAccountOpening({
      route,
      stubs: { 'GET /customers/{id}': { ...HASSAN, details: PERSONAL_DETAILS } },
    });
    await pressButton('Continue');
    await completePhotoSteps();

    await pressButton('Submit');

    expect(http.getRequests('POST /account-openings')[0]?.body.customerId).toBe(HASSAN.id);
  });

  it('needs a connection to load the customer', async () => {
    await renderAccountOpening({ route, isOnline: false });

    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  });
});

describe('with correctionOf', () => {
  const rejected = {
    id: createId(),
    kind: 'account_opening',
    status: 'rejected',
    reason: 'The name is misspelt',
    customerId: HASSAN.id,
    customer: HASSAN,
    personalDetails: PERSONAL_DETAILS,
    canCorrectCustomer: true,
    product: 'savings',
    idFrontUrl: '/uploads/front',
    idBackUrl: '/uploads/back',
    photoUrl: '/uploads/face',
  };

  function renderCorrection(overrides = {}) {
    return renderAccountOpening({
      route: `/open-account?correctionOf=${rejected.id}`,
      stubs: { 'GET /submissions/{id}': { ...rejected, ...overrides } },
    });
  }

  it('opens on Review with the reason for the rejection', async () => {
    await renderCorrection();

    expect(screen.getByText('Step 4 of 4 · Review')).toBeOnTheScreen();
    expect(screen.getByText(/The name is misspelt/)).toBeOnTheScreen();
  });

  it('sends the corrected details with the stored photos', async () => {
    const { http } = await renderCorrection();
    await pressButton('Edit personal details');
    await fillFields({ 'Full name': 'Hasan Ali' });
    await pressButton('Back to review');

    await pressButton('Submit');

    expect(http.getRequests('POST /account-openings')[0]?.body).toMatchObject({
      correctionOf: rejected.id,
      customer: { ...PERSONAL_DETAILS, fullName: 'Hasan Ali' },
      idFrontUrl: '/uploads/front',
      idBackUrl: '/uploads/back',
      photoUrl: '/uploads/face',
    });
  });

  it('sends no details for a customer who cannot be corrected', async () => {
    const { http } = await renderCorrection({ canCorrectCustomer: false });

    await pressButton('Submit');

    expect(http.getRequests('POST /account-openings')[0]?.body).not.toHaveProperty('customer');
  });
});
