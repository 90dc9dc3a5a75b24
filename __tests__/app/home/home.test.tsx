import { screen } from '@testing-library/react-native';

import {
  createCollectionInput,
  createCustomer,
  createProfile,
  createTotals,
  createTransaction,
} from '@/__tests__/support/factories';
import { neverRespond, respondWithError } from '@/__tests__/support/httpStub';
import { pressButton } from '@/__tests__/support/interactions';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import { advanceTime } from '@/__tests__/support/testDevice';

const SUPERVISOR = createProfile({ role: 'supervisor' });
const RETRY_DURATION_MS = 10_000;

function renderWithQueuedCollection() {
  return renderApp({
    isOnline: false,
    prepare: ({ services }) => services.collections.submit(createCollectionInput({ amountMinor: 2_000 })),
  });
}

describe("today's total", () => {
  it('shows the amount, the count and the share of the daily limit', async () => {
    const totals = createTotals({ collectionAmountMinor: 68_425_000, collectionCount: 23 });
    await renderApp({ stubs: { 'GET /transactions/totals': totals } });
    expect(screen.getByText('KES 684,250.00')).toBeOnTheScreen();
    expect(screen.getByText('23 collections')).toBeOnTheScreen();
    expect(screen.getByText('34% of daily limit')).toBeOnTheScreen();
  });

  it('includes a queued collection', async () => {
    await renderWithQueuedCollection();
    expect(screen.getByText('KES 20.00')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderApp({ stubs: { 'GET /transactions/totals': neverRespond } });
    expect(screen.getByLabelText('Loading today’s total')).toBeOnTheScreen();
  });

  it('shows a failed load as an error instead of zero', async () => {
    await renderApp({ stubs: { 'GET /transactions/totals': respondWithError(503, 'service_unavailable') } });
    await advanceApp(RETRY_DURATION_MS);
    expect(screen.getByText('Today’s total could not be loaded')).toBeOnTheScreen();
    expect(screen.queryByText('KES 0.00')).not.toBeOnTheScreen();
  });

  it('loads again on Retry', async () => {
    const { http } = await renderApp({
      stubs: { 'GET /transactions/totals': respondWithError(503, 'service_unavailable') },
    });
    await advanceApp(RETRY_DURATION_MS);
    http.stub('GET /transactions/totals', createTotals());
    await pressButton('Retry today’s total');
    expect(screen.getByText('KES 0.00')).toBeOnTheScreen();
  });
});

describe('Collect cash tile', () => {
  it.each([
    { isEnrolled: true, customers: [createCustomer()], expectedText: 'Works without a connection' },
    { isEnrolled: false, customers: [createCustomer()], expectedText: 'Needs a connection for now' },
    { isEnrolled: true, customers: [], expectedText: 'Needs a connection for now' },
  ])(
    'says "$expectedText" for isEnrolled=$isEnrolled and $customers.length cached customers',
    async (row) => {
      await renderApp({ isEnrolled: row.isEnrolled, customers: row.customers });
      expect(screen.getByText(row.expectedText)).toBeOnTheScreen();
    },
  );
});

describe('Latest', () => {
  it('lists a queued collection above the stored ones', async () => {
    const stored = createTransaction({ customerName: 'Peter Otieno', createdAt: '2020-01-06T09:00:00Z' });
    await renderApp({
      stubs: {
        'GET /transactions': { items: [stored], nextCursor: null },
        'POST /transactions': neverRespond,
      },
      prepare: ({ services }) =>
        Promise.all([services.collections.submit(createCollectionInput()), advanceTime(3_000)]),
    });
    const labels = screen.getAllByLabelText(/Collection ·/).map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual([
      expect.stringContaining('Pending sync'),
      expect.stringContaining('Peter Otieno'),
    ]);
  });

  it('says what to do when there are no transactions', async () => {
    await renderApp();
    expect(screen.getByText(/Start with Collect cash/)).toBeOnTheScreen();
  });

  it('shows a failed load as an error instead of an empty list', async () => {
    await renderApp({ stubs: { 'GET /transactions': respondWithError(503, 'service_unavailable') } });
    await advanceApp(RETRY_DURATION_MS);
    expect(screen.getByText('Your latest activity could not be loaded')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it("shows the bank's name and the branch", async () => {
    await renderApp();
    expect(screen.getByRole('heading', { name: 'Acacia Bank' })).toBeOnTheScreen();
    expect(screen.getByText('Market Street')).toBeOnTheScreen();
  });

  it('shows the count of waiting approvals on their tile', async () => {
    const counts = { totalCount: 4, countsByKind: { loan: 4 } };
    await renderApp({ agent: SUPERVISOR, stubs: { 'GET /approvals/counts': counts } });
    expect(screen.getByRole('button', { name: 'Approvals, 4 waiting' })).toBeOnTheScreen();
  });

  it('opens Sync from the banner', async () => {
    await renderWithQueuedCollection();
    await pressButton('1 collection waiting to sync');
    expect(screen).toHavePathname('/sync');
  });

  it.each([
    ['Collect cash', '/collect'],
    ['Transfer', '/transfer'],
    ['Open account', '/open-account'],
    ['Onboard merchant', '/onboard-merchant'],
    ['Loan application', '/loan-application'],
    ['History', '/history'],
    ['Approvals', '/approvals'],
  ])('opens the %s tile at %s', async (name, pathname) => {
    await renderApp({ agent: SUPERVISOR });
    await pressButton(name);
    expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
    expect(screen).toHavePathname(pathname);
  });

  it.each([
    ['Customers', '/customers'],
    ['My submissions', '/submissions'],
    ['Cash handover', '/cash'],
    ['Branch cash', '/branch-cash'],
    ['Settings', '/settings'],
  ])('opens the %s menu row at %s', async (name, pathname) => {
    await renderApp({ agent: SUPERVISOR });
    await pressButton('Open menu');
    await pressButton(name);
    expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
    expect(screen).toHavePathname(pathname);
  });

  it("opens a field agent's Cash handover tile at /cash", async () => {
    await renderApp();
    await pressButton('Cash handover');
    expect(screen).toHavePathname('/cash');
  });

  it("hides the supervisor's destinations from a field agent", async () => {
    await renderApp();
    expect(screen.queryAllByText(/Approvals|Branch cash/, { includeHiddenElements: true })).toEqual([]);
  });
});
