import { screen } from '@testing-library/react-native';

import { emitAppState } from '@/__tests__/support/appState';
import { createAccount, createCustomer, createId } from '@/__tests__/support/factories';
import { acceptRecord, acceptUpload, fillFields, takePhoto } from '@/__tests__/support/forms';
import { respondWithError } from '@/__tests__/support/httpStub';
import { chooseOption, getButton, pressButton } from '@/__tests__/support/interactions';
import { advanceApp, renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { createMerchantSummary } from '@/__tests__/support/submissions';
import type { FakeLocation } from '@/dev/fakes/FakeLocation';
import { LOCATION_TIMEOUT_MS } from '@/lib/forms/shopLocation';

const ACCOUNT = createAccount();
const OWNER = createCustomer({ fullName: 'Mercy Atieno', accounts: [ACCOUNT] });

function renderOnboarding({ stubs, ...options }: RenderAppOptions = {}) {
  return renderApp({
    route: '/onboard-merchant',
    customers: [OWNER],
    ...options,
    stubs: {
      'POST /merchants/match': { merchant: null },
      'POST /uploads': acceptUpload,
      'POST /merchants': acceptRecord,
      ...stubs,
    },
  });
}

async function chooseOwner() {
  await fillFields({ 'Business name': 'Atieno Fabrics', 'Registration number': 'bn-77 1204' });
  await pressButton(/^Category/);
  await chooseOption(/Clothing/);
  await pressButton('Continue');
  await pressButton(/Mercy Atieno/);
}

async function reachShopStep() {
  await chooseOwner();
  await pressButton('Continue');
  await takePhoto('Take a photo: Shop photo');
}

async function submitMerchant() {
  await reachShopStep();
  await pressButton('Continue');
  await pressButton('Submit');
}

it('submits the business, its owner, the photo and the position', async () => {
  const { http, adapters } = await renderOnboarding();

  await submitMerchant();

  expect(http.getRequests('POST /merchants')[0]?.body).toEqual({
    id: expect.any(String),
    businessName: 'Atieno Fabrics',
    registrationNo: 'BN771204',
    category: 'clothing',
    ownerCustomerId: OWNER.id,
    settlementAccount: ACCOUNT.accountNumber,
    shopPhotoUrl: expect.stringMatching(/^\/uploads\//),
    ...adapters.location.position,
  });
});

it('offers a loan application for the submitted merchant', async () => {
  const { http } = await renderOnboarding();
  await submitMerchant();

  await pressButton('Apply for a loan');

  const merchantId = http.getRequests('POST /merchants')[0]?.body.id;
  expect(screen).toHavePathnameWithParams(`/loan-application?merchantId=${merchantId}`);
});

it('shows the merchant that holds the registration number', async () => {
  const merchant = createMerchantSummary({ businessName: 'Wanjiru Grocers' });
  await renderOnboarding({ stubs: { 'POST /merchants/match': { merchant } } });

  await fillFields({ 'Registration number': 'BN771204' });

  expect(screen.getByText('Wanjiru Grocers')).toBeOnTheScreen();
  expect(getButton('Continue')).toBeDisabled();
});

it('resubmits a rejected merchant with its photo and position', async () => {
  const fields = {
    businessName: 'Atieno Fabrics',
    registrationNo: 'BN771204',
    category: 'clothing',
    settlementAccount: ACCOUNT.accountNumber,
    shopPhotoUrl: '/uploads/shop',
    lat: -4.05,
    lng: 39.67,
    accuracyMetres: 12,
  };
  const id = createId();
  const { http } = await renderOnboarding({
    route: `/onboard-merchant?correctionOf=${id}`,
    stubs: {
      'GET /submissions/{id}': { id, kind: 'merchant', reason: 'Wrong category', owner: OWNER, ...fields },
    },
  });

  await pressButton('Submit');

  expect(http.getRequests('POST /merchants')[0]?.body).toMatchObject({ ...fields, correctionOf: id });
});

describe('the settlement account', () => {
  it('cannot be a frozen account', async () => {
    const accounts = [ACCOUNT, createAccount({ product: 'current', status: 'frozen' })];
    await renderOnboarding({ customers: [{ ...OWNER, accounts }] });

    await chooseOwner();

    expect(screen.getByRole('radio', { name: /Current/ })).toBeDisabled();
  });

  it('must be opened first for an owner who has none', async () => {
    await renderOnboarding({ customers: [{ ...OWNER, accounts: [] }] });

    await chooseOwner();

    expect(getButton('Open an account')).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });

  it('shows the server’s refusal on the Owner step', async () => {
    const fieldErrors = [{ field: 'settlementAccount', code: 'account_frozen' }];
    await renderOnboarding({
      stubs: { 'POST /merchants': respondWithError(422, 'invalid_request', { fieldErrors }) },
    });

    await submitMerchant();

    expect(screen.getByText('This account is frozen. Choose another.')).toBeOnTheScreen();
  });
});

describe('the location', () => {
  async function renderShopStep(changes: Partial<FakeLocation>) {
    const app = await renderOnboarding({
      prepare: ({ adapters }) => Object.assign(adapters.location, changes),
    });
    await reachShopStep();
    return app;
  }

  it('shows its accuracy in metres', async () => {
    await renderShopStep({});

    expect(screen.getByText('Accurate to 8 m')).toBeOnTheScreen();
  });

  it('warns of a rough position', async () => {
    await renderShopStep({ position: { lat: -1.28, lng: 36.82, accuracyMetres: 900 } });

    expect(screen.getByText(/only a rough position/)).toBeOnTheScreen();
  });

  it('when denied, blocks the form with a button that opens Settings', async () => {
    const { adapters } = await renderShopStep({ permission: 'blocked' });

    await pressButton('Open Settings');

    expect(getButton('Continue')).toBeDisabled();
    expect(adapters.linking.openSettingsCount).toBe(1);
  });

  it('is found on return from Settings without another prompt', async () => {
    const { adapters } = await renderShopStep({ permission: 'blocked' });
    adapters.location.permission = 'granted';

    await emitAppState('active');

    expect(getButton('Continue')).toBeEnabled();
    expect(adapters.location.requestCount).toBe(1);
  });

  it('when switched off, says how to switch it on', async () => {
    await renderShopStep({ isServiceEnabled: false });

    expect(screen.getByText(/Switch on Location/)).toBeOnTheScreen();
  });

  it('without a fix, can be tried again after the timeout', async () => {
    const { adapters } = await renderShopStep({ hasFix: false });
    await advanceApp(LOCATION_TIMEOUT_MS + 1);
    adapters.location.hasFix = true;

    await pressButton('Try again');

    expect(screen.getByText('Accurate to 8 m')).toBeOnTheScreen();
  });
});
