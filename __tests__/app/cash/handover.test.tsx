import { act, screen } from '@testing-library/react-native';

import { createHandoverDetail } from '@/__tests__/support/cash';
import { EMPTY_PAGE } from '@/__tests__/support/defaultStubs';
import {
  createCashPosition,
  createCollectionInput,
  createId,
  createProfile,
  TEST_PIN,
} from '@/__tests__/support/factories';
import {
  failWithNetworkError,
  neverRespond,
  respondWithError,
  type Stubs,
} from '@/__tests__/support/httpStub';
import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { advanceApp, renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { createDecidedFields } from '@/__tests__/support/submissions';
import type { CashPosition, HandoverDetail } from '@/lib/api/cash';

const POST_HANDOVER = 'POST /handovers';

/** The agent holds 1,000.00 unless `position` says otherwise. */
function renderCash(position: Partial<CashPosition> = {}, { stubs, ...options }: RenderAppOptions = {}) {
  return renderApp({
    route: '/cash',
    stubs: {
      'GET /cash': createCashPosition({ cashOnHandMinor: 100_000, ...position }),
      'GET /handovers': EMPTY_PAGE,
      [POST_HANDOVER]: createHandoverDetail(),
      ...stubs,
    },
    ...options,
  });
}

function createHandoverStubs(handover: HandoverDetail): Stubs {
  return {
    'GET /handovers': { items: [{ ...handover, title: handover.agentName }], nextCursor: null },
    'GET /submissions/{id}': handover,
  };
}

async function approveHandover(): Promise<void> {
  await pressButton('Continue');
  await pressButton('Confirm');
  await pressKeys(TEST_PIN);
}

async function declareHandover(amount: string): Promise<void> {
  await pressButton('Hand over cash');
  await pressKeys(amount);
  await approveHandover();
}

describe('figures', () => {
  it('shows the cash on hand and how long it has been held', async () => {
    await renderCash({ heldSince: new Date(Date.now() - 50 * 3_600_000).toISOString() });

    expect(screen.getByTestId('cash-total')).toHaveTextContent(/Cash on hand.*Held 2 days.*1,000\.00/);
  });

  it('shows a negative balance as owed by the branch', async () => {
    await renderCash({ cashOnHandMinor: -5_000 });

    expect(screen.getByTestId('cash-total')).toHaveTextContent(/^Owed by the branch\D*50\.00/);
    expect(screen.getByRole('button', { name: 'Hand over cash' })).toBeDisabled();
  });

  it('asks the server which queued collections it already includes', async () => {
    const collection = createCollectionInput();
    const unavailable = respondWithError(503, 'service_unavailable');

    const { http } = await renderCash(
      {},
      {
        stubs: { 'POST /transactions': unavailable, 'POST /transactions/batch': unavailable },
        prepare: ({ services }) => services.collections.submit(collection),
      },
    );

    expect(http.getRequests('GET /cash').at(-1)?.query).toMatchObject({ queuedId: collection.id });
    expect(screen.getByLabelText('Waiting to sync, 20.00')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderCash({}, { stubs: { 'GET /cash': neverRespond } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows a failed load as an error, not as zero', async () => {
    await renderCash({}, { stubs: { 'GET /cash': respondWithError(503, 'service_unavailable') } });

    expect(screen.getByText('The cash figures could not be loaded')).toBeOnTheScreen();
    expect(screen.queryByTestId('cash-total')).toBeNull();
  });

  it('keeps the figures offline, marked as out of date', async () => {
    const { adapters } = await renderCash();

    act(() => adapters.connectivity.setIsOnline(false));

    expect(screen.getByText('You are offline. These figures may be out of date.')).toBeOnTheScreen();
    expect(screen.getByText('Reconnect to hand over cash.')).toBeOnTheScreen();
  });
});

describe('declaring', () => {
  it('sends the amount with a PIN proof', async () => {
    const { http } = await renderCash();

    await declareHandover('950');

    expect(http.getRequests(POST_HANDOVER).map(({ body }) => body)).toEqual([
      {
        id: expect.any(String),
        agentId: createProfile().id,
        amountMinor: 95_000,
        pinProof: 'test-pin-proof',
      },
    ]);
    expect(screen.getByText('Handover declared')).toBeOnTheScreen();
  });

  it('refuses an amount above the cash on hand', async () => {
    await renderCash({}, { route: '/cash/declare' });

    await pressKeys('1000.01');

    expect(screen.getByText('This is more than the KES 1,000.00 on hand.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('asks for an amount', async () => {
    await renderCash({}, { route: '/cash/declare' });

    await pressButton('Continue');

    expect(screen.getByText('Enter the amount to hand over.')).toBeOnTheScreen();
  });

  it('allows no second handover while one is open', async () => {
    const handover = createHandoverDetail();

    await renderCash({ openHandoverId: handover.id }, { stubs: createHandoverStubs(handover) });

    expect(screen.getByText('Waiting to be counted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hand over cash' })).toBeDisabled();
  });

  it('retries with the same id after a lost response', async () => {
    const { http } = await renderCash({}, { stubs: { [POST_HANDOVER]: failWithNetworkError } });
    http.stub('GET /cash', () =>
      createCashPosition({
        cashOnHandMinor: 100_000,
        openHandoverId: http.getRequests(POST_HANDOVER)[0]?.body.id ?? null,
      }),
    );
    await declareHandover('1000');
    http.stub(POST_HANDOVER, createHandoverDetail());
    await advanceApp(1_000);

    await pressKeys(TEST_PIN);

    const [first, second] = http.getRequests(POST_HANDOVER);
    expect(second?.body.id).toBe(first?.body.id);
    expect(screen.getByText('Handover declared')).toBeOnTheScreen();
  });

  it('shows the stored request when an edited retry conflicts with it', async () => {
    const stubs = {
      [POST_HANDOVER]: respondWithError(409, 'id_conflict'),
      'GET /submissions/{id}': createHandoverDetail({ amountMinor: 70_000 }),
    };
    await renderCash({}, { stubs });

    await declareHandover('800');

    expect(screen.getByText(/Your earlier attempt had already arrived/)).toBeOnTheScreen();
    expect(screen.getByText('KES 700.00')).toBeOnTheScreen();
  });

  it('prefills the amount counted after a rejection', async () => {
    const rejected = createHandoverDetail({
      ...createDecidedFields('rejected', 'Short.'),
      countedAmountMinor: 95_000,
    });
    const { http } = await renderCash({}, { stubs: createHandoverStubs(rejected) });
    await advanceApp();

    await pressButton('Declare again');
    await approveHandover();

    expect(http.getRequests(POST_HANDOVER)[0]?.body.amountMinor).toBe(95_000);
  });
});

describe('receipt', () => {
  it('shows the shortfall of a rejected handover', async () => {
    const rejected = createHandoverDetail({
      ...createDecidedFields('rejected', 'Short.'),
      countedAmountMinor: 95_000,
    });

    await renderCash({}, { route: `/cash/handovers/${rejected.id}`, stubs: createHandoverStubs(rejected) });

    expect(screen.getByText('Short by')).toBeOnTheScreen();
    expect(screen.getByText('KES 50.00')).toBeOnTheScreen();
  });

  it('is shared as an image', async () => {
    const stubs = createHandoverStubs(createHandoverDetail(createDecidedFields('approved')));
    const { adapters } = await renderCash({}, { route: `/cash/handovers/${createId()}`, stubs });

    await pressButton('Share');

    expect(adapters.sharing.sharedImages).toHaveLength(1);
  });
});
