import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createCashState, createOwedCollection, createReversalDetail } from '@/__tests__/support/cash';
import {
  createCashPosition,
  createCollectionInput,
  createId,
  createTransaction,
  TEST_PIN,
} from '@/__tests__/support/factories';
import { failWithNetworkError, respondWithError } from '@/__tests__/support/httpStub';
import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { createCustomerDetail, CUSTOMER } from '@/__tests__/support/payments';
import { advanceApp, renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import type { OwedCollection } from '@/lib/api/cash';

/** The cash state is requested only after the transaction has rendered. */
const DEPENDENT_QUERY_DELAY_MS = 10;

async function renderDetail(transaction = createTransaction(), state = createCashState()) {
  const app = await renderApp({
    route: `/history/${transaction.id}`,
    stubs: {
      'GET /transactions/{id}': transaction,
      'GET /transactions/{id}/cash': state,
      'POST /reversals': createReversalDetail(),
    },
  });
  await advanceApp(DEPENDENT_QUERY_DELAY_MS);
  return app;
}

async function renderOwedCash(owed: OwedCollection, { stubs, ...options }: RenderAppOptions = {}) {
  const app = await renderApp({
    route: `/history/${owed.transaction.id}`,
    stubs: {
      'GET /cash': createCashPosition({ owedCollections: [owed], owedToCustomersMinor: owed.owedMinor }),
      'GET /transactions/{id}': owed.transaction,
      'GET /transactions/{id}/cash': owed,
      ...stubs,
    },
    ...options,
  });
  await advanceApp(DEPENDENT_QUERY_DELAY_MS);
  return app;
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

describe('reversal', () => {
  it('sends the reason with a PIN proof', async () => {
    const transaction = createTransaction();
    const { http } = await renderDetail(transaction);

    await pressButton('Request reversal');
    await pressButton('Entered twice');
    await pressButton('Continue');
    await pressKeys(TEST_PIN);

    expect(http.getRequests('POST /reversals').map(({ body }) => body)).toEqual([
      {
        id: expect.any(String),
        transactionId: transaction.id,
        reason: 'Entered twice.',
        pinProof: 'test-pin-proof',
      },
    ]);
    expect(screen.getByText('Sent for approval')).toBeOnTheScreen();
  });

  it('needs a reason', async () => {
    await renderDetail();
    await pressButton('Request reversal');

    await pressButton('Continue');

    expect(screen.getByText('Say why this should be reversed.')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { adapters } = await renderDetail();
    await pressButton('Request reversal');

    act(() => adapters.connectivity.setIsOnline(false));

    expect(screen.getByText(/Connection needed/)).toBeOnTheScreen();
    expect(queryButton('Continue')).toBeDisabled();
  });

  it('is not offered while one is waiting', async () => {
    await renderDetail(createTransaction(), createCashState({ openRequestId: createId() }));

    expect(queryButton(/Reversal requested/)).toBeOnTheScreen();
    expect(queryButton('Request reversal')).toBeNull();
  });

  it('is not offered for a reversed transaction', async () => {
    await renderDetail(createTransaction({ reversedAt: new Date().toISOString() }));

    expect(screen.getByText('Reversed')).toBeOnTheScreen();
    expect(queryButton('Request reversal')).toBeNull();
  });
});

describe('cash owed to a customer', () => {
  it('is shown on Home', async () => {
    await renderOwedCash(createOwedCollection(), { route: '/' });

    expect(queryButton(/You owe customers KES\s150\.00/)).toBeOnTheScreen();
  });

  it('sends a cash return with its outcome', async () => {
    const owed = createOwedCollection();
    const { http } = await renderOwedCash(owed);

    await pressButton('Cash returned or never taken');
    fireEvent.press(screen.getByRole('radio', { name: /Never taken/ }));
    await pressButton('Continue');
    await pressKeys(TEST_PIN);

    expect(http.getRequests('POST /cash-returns')[0]?.body).toMatchObject({
      transactionId: owed.transaction.id,
      outcome: 'never_taken',
    });
  });

  it('offers no action while a cash return is waiting', async () => {
    await renderOwedCash(createOwedCollection({ openRequestId: createId(), canCollectAgain: false }));

    expect(queryButton(/Cash return sent/)).toBeOnTheScreen();
    expect(queryButton(/Collect again|Cash returned/)).toBeNull();
  });

  it('offers only the cash return for another agent’s collection', async () => {
    await renderOwedCash(createOwedCollection({}, { agentId: createId() }));

    expect(queryButton('Cash returned or never taken')).toBeOnTheScreen();
    expect(queryButton('Collect again')).toBeNull();
  });

  it('does not open the collection flow once the cash is settled', async () => {
    const owed = createOwedCollection({ owedMinor: 0, canCollectAgain: false });

    await renderOwedCash(owed, { route: `/collect?originalTransactionId=${owed.transaction.id}` });

    expect(screen.getByText('Nothing to collect again')).toBeOnTheScreen();
  });
});

describe('a collection that is reversed after it was viewed', () => {
  /** Leaves the server unable to give the collection's new cash state. */
  async function viewThenReverse(): Promise<string> {
    const posted = createTransaction({ customerId: CUSTOMER.id });
    const { http } = await renderDetail(posted);
    await pressButton('Go back');
    http.stubAll({
      'GET /customers/{id}': createCustomerDetail(CUSTOMER),
      'GET /transactions/{id}': { ...posted, reversedAt: new Date().toISOString() },
      'GET /transactions/{id}/cash': failWithNetworkError,
    });
    return posted.id;
  }

  async function openRoute(href: string): Promise<void> {
    act(() => router.push(href));
    await advanceApp(DEPENDENT_QUERY_DELAY_MS);
    await advanceApp(DEPENDENT_QUERY_DELAY_MS);
    await advanceApp(DEPENDENT_QUERY_DELAY_MS);
  }

  it('is not shown as settled', async () => {
    await openRoute(`/history/${await viewThenReverse()}`);

    expect(screen.getByText('We couldn’t check whether this cash is still owed.')).toBeOnTheScreen();
  });

  it('can be collected again', async () => {
    await openRoute(`/collect?originalTransactionId=${await viewThenReverse()}`);

    expect(await screen.findByText(/^Collecting again/)).toBeOnTheScreen();
  });
});

describe('while a recollection is queued', () => {
  const owed = createOwedCollection();
  const originalTransactionId = owed.transaction.id;
  const unavailable = respondWithError(503, 'service_unavailable');
  const options: RenderAppOptions = {
    stubs: { 'POST /transactions': unavailable, 'POST /transactions/batch': unavailable },
    prepare: ({ services }) => services.collections.submit(createCollectionInput({ originalTransactionId })),
  };

  it.each([`/history/${originalTransactionId}`, '/cash'])('%s does not offer another', async (route) => {
    await renderOwedCash(owed, { ...options, route });

    expect(queryButton(/Collected again/)).toBeOnTheScreen();
    expect(queryButton('Collect again')).toBeNull();
  });

  it('the collection flow does not open', async () => {
    await renderOwedCash(owed, {
      ...options,
      route: `/collect?originalTransactionId=${originalTransactionId}`,
    });

    expect(screen.getByText('Nothing to collect again')).toBeOnTheScreen();
  });
});
