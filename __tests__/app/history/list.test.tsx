import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createId, createPage, createTransaction } from '@/__tests__/support/factories';
import { listRowNames, pressControl, submitCollection } from '@/__tests__/support/history';
import {
  neverRespond,
  type RecordedRequest,
  respondWithError,
  type Stub,
} from '@/__tests__/support/httpStub';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import type { Transaction } from '@/lib/api/types';

const UNAVAILABLE = respondWithError(503, 'service_unavailable');
const DAY_MS = 86_400_000;

async function renderHistory(listStub: Stub) {
  const app = await renderApp({ route: '/history', stubs: { 'GET /transactions': listStub } });
  // FlashList reports the end of the list after its first layout.
  await advanceApp(100);
  return app;
}

function createPastTransaction(ageMs: number, overrides: Partial<Transaction> = {}) {
  return createTransaction({ createdAt: new Date(Date.now() - ageMs).toISOString(), ...overrides });
}

describe('rows', () => {
  it('groups transactions under their business day', async () => {
    await renderHistory(
      createPage([createTransaction(), createTransaction(), createPastTransaction(DAY_MS)]),
    );

    const headings = await screen.findAllByRole('heading', { name: /Today|Yesterday/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
  });

  it.each<[Partial<Transaction>, string]>([
    [{}, 'KES 150.00, Posted, Collection ·'],
    [{ type: 'transfer', toAccount: '1000005530' }, 'Posted, Transfer to •••• 5530 ·'],
    [{ status: 'failed', failureReason: 'account_frozen' }, 'Failed, This account is frozen.'],
    [{ reversedAt: '2027-01-10T08:00:00Z' }, 'Reversed, Collection ·'],
    [{ agentId: 'another-agent', agentName: 'David Kim' }, 'By David Kim'],
  ])('describes %j as "%s"', async (overrides, expectedText) => {
    await renderHistory(createPage([createTransaction(overrides)]));

    expect(listRowNames()).toEqual([expect.stringContaining(expectedText)]);
  });

  it('reloads on pull to refresh', async () => {
    const { http } = await renderHistory(createPage([createTransaction()]));
    http.stub('GET /transactions', createPage([createTransaction({ customerName: 'Hassan Ali' })]));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceApp();

    expect(listRowNames()).toEqual([expect.stringContaining('Hassan Ali')]);
  });
});

describe('pagination', () => {
  const createPagedStub =
    (secondPage: Stub) =>
    ({ query }: RecordedRequest) =>
      query.cursor ? secondPage : createPage([createTransaction()], 'second-page');

  it('loads the next page when the end of the list is in view', async () => {
    await renderHistory(createPagedStub(createPage([createPastTransaction(DAY_MS)])));

    expect(listRowNames()).toHaveLength(2);
  });

  it('retries a failed page on request', async () => {
    const { http } = await renderHistory(createPagedStub(UNAVAILABLE));
    http.stub('GET /transactions', createPagedStub(createPage([createPastTransaction(DAY_MS)])));

    await pressControl('button', 'Retry');

    expect(listRowNames()).toHaveLength(2);
  });
});

describe('states', () => {
  it('shows a skeleton while loading', async () => {
    await renderHistory(neverRespond);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the empty state without filter controls', async () => {
    await renderHistory(createPage([]));

    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Filters' })).toBeNull();
  });

  it('shows a failed load as an error, not as an empty history', async () => {
    await renderHistory(UNAVAILABLE);

    expect(screen.getByText('History could not be loaded')).toBeOnTheScreen();
  });

  it('loads again on Retry', async () => {
    const { http } = await renderHistory(UNAVAILABLE);
    http.stub('GET /transactions', createPage([createTransaction()]));

    await pressControl('button', 'Retry');

    expect(listRowNames()).toHaveLength(1);
  });

  it('asks for a connection when offline with nothing on the device', async () => {
    await renderApp({ route: '/history', isOnline: false });

    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  });

  it('filters the loaded rows on the device when offline, and says so', async () => {
    const { adapters } = await renderHistory(
      createPage([createTransaction(), createTransaction({ type: 'transfer' })]),
    );
    act(() => adapters.connectivity.setIsOnline(false));

    await pressControl('radio', 'Transfers');

    expect(listRowNames()).toEqual([expect.stringContaining('Transfer to')]);
    expect(screen.getByText('You are offline. Showing what is on this phone.')).toBeOnTheScreen();
    expect(screen.getByText('1 transaction on this phone')).toBeOnTheScreen();
  });
});

describe('queued collections', () => {
  it('lists a queued collection above older rows', async () => {
    const app = await renderHistory(createPage([createPastTransaction(60_000)]));
    act(() => app.adapters.connectivity.setIsOnline(false));

    await submitCollection(app);

    expect(listRowNames()).toEqual([
      expect.stringContaining('Pending sync'),
      expect.stringContaining('Posted'),
    ]);
  });

  it('hides a queued collection that the filter excludes', async () => {
    const app = await renderHistory(createPage([createTransaction({ type: 'transfer' })]));
    await pressControl('radio', 'Transfers');
    act(() => app.adapters.connectivity.setIsOnline(false));

    await submitCollection(app);

    expect(listRowNames()).toEqual([expect.stringContaining('Transfer to')]);
  });

  it('lists a queued collection once when the server already has it', async () => {
    const id = createId();
    const app = await renderHistory(createPage([createTransaction({ id })]));
    app.http.stub('POST /transactions', UNAVAILABLE);

    await submitCollection(app, id);

    expect(listRowNames()).toEqual([expect.stringContaining('Posted')]);
  });

  it('keeps a synced collection listed while the list reloads', async () => {
    const app = await renderHistory(createPage([]));
    act(() => app.adapters.connectivity.setIsOnline(false));
    await submitCollection(app);
    app.http.stub('GET /transactions', neverRespond);

    act(() => app.adapters.connectivity.setIsOnline(true));
    await advanceApp();

    expect(listRowNames()).toEqual([expect.stringContaining('Peter Otieno, KES 20.00, Posted')]);
  });

  it('sums a queued collection once when the list has more pages', async () => {
    const firstPage = createPage([createPastTransaction(60_000)], 'second-page');
    const app = await renderHistory(({ query }: RecordedRequest) =>
      query.cursor ? neverRespond() : firstPage,
    );
    const id = createId();
    app.http.stubAll({
      'POST /transactions': UNAVAILABLE,
      'GET /transactions/summary': ({ query }: RecordedRequest) =>
        query.excludeId === id ? { count: 40, amountMinor: 1000_00 } : { count: 41, amountMinor: 1020_00 },
    });
    await submitCollection(app, id);

    await pressControl('radio', 'Collections');

    expect(await screen.findByText('41 transactions')).toBeOnTheScreen();
    expect(screen.getByText('KES 1,020.00')).toBeOnTheScreen();
  });
});
