import { fireEvent, screen } from '@testing-library/react-native';

import { createCustomer, createPage, createProfile, createTransaction } from '@/__tests__/support/factories';
import { listRowNames, pressControl, submitCollection } from '@/__tests__/support/history';
import { respondWithError } from '@/__tests__/support/httpStub';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import type { TestDevice } from '@/__tests__/support/testDevice';

const CUSTOMER = createCustomer({ fullName: 'Hassan Ali' });
const OTHER_AGENT = { id: 'other-agent-id', name: 'David Kim', role: 'agent', isActive: true };
const SUPERVISOR = createProfile({ role: 'supervisor' });
const DEFAULT_QUERY = { scope: 'own', limit: '30' };

function renderHistory(options: RenderAppOptions = {}) {
  const stubs = {
    'GET /transactions': createPage([createTransaction(), createTransaction({ amountMinor: 20_50 })]),
    'GET /agents': { items: [OTHER_AGENT], nextCursor: null },
  };
  return renderApp({ route: '/history', customers: [CUSTOMER], stubs, ...options });
}

function getLastQuery({ http }: TestDevice) {
  return http.getRequests('GET /transactions').at(-1)?.query;
}

async function applyOption(name: string): Promise<void> {
  await pressControl('button', 'Filters');
  await pressControl('radio', name);
  await pressControl('button', 'Show results');
}

async function applyDates(...dates: string[]): Promise<void> {
  await pressControl('button', 'Filters');
  await pressControl('radio', 'Choose dates');
  dates.forEach((date, dateIndex) =>
    date.split('/').forEach((text, partIndex) => {
      const label = `${['First', 'Last'][dateIndex]} date, ${['day', 'month', 'year'][partIndex]}`;
      fireEvent.changeText(screen.getByLabelText(label), text);
    }),
  );
  await pressControl('button', 'Show results');
}

async function applyAmounts(lowest: string, highest: string): Promise<void> {
  await pressControl('button', 'Filters');
  fireEvent.changeText(screen.getByLabelText('Lowest amount'), lowest);
  fireEvent.changeText(screen.getByLabelText('Highest amount'), highest);
  await pressControl('button', 'Show results');
}

it('filters by type from the chips', async () => {
  const app = await renderHistory();

  await pressControl('radio', 'Transfers');

  expect(getLastQuery(app)).toEqual({ ...DEFAULT_QUERY, type: 'transfer' });
});

it('filters by status', async () => {
  const app = await renderHistory();

  await applyOption('Reversed');

  expect(getLastQuery(app)).toEqual({ ...DEFAULT_QUERY, status: 'reversed' });
});

it('lists only the queue for Pending sync', async () => {
  const app = await renderHistory();
  app.http.stub('POST /transactions', respondWithError(503, 'service_unavailable'));
  await submitCollection(app);

  await applyOption('Pending sync');

  expect(listRowNames()).toEqual([expect.stringContaining('Peter Otieno')]);
});

it('filters by typed dates, with single digits and a two-digit year', async () => {
  const app = await renderHistory();

  await applyDates('1/3/27', '15/03/2027');

  expect(getLastQuery(app)).toEqual({ ...DEFAULT_QUERY, dateFrom: '2027-03-01', dateTo: '2027-03-15' });
});

it('keeps the sheet open with an error for an impossible date', async () => {
  await renderHistory();

  await applyDates('31/2/2027');

  expect(screen.getByText('Enter a real date, as day, month and year.')).toBeOnTheScreen();
});

it('filters by amount range in minor units', async () => {
  const app = await renderHistory();

  await applyAmounts('20.5', '1,000');

  expect(getLastQuery(app)).toEqual({ ...DEFAULT_QUERY, minAmountMinor: '2050', maxAmountMinor: '100000' });
});

it('keeps the sheet open with an error for an inverted amount range', async () => {
  await renderHistory();

  await applyAmounts('200', '100');

  expect(screen.getByText('This is below the lowest amount.')).toBeOnTheScreen();
});

it('filters by a picked customer', async () => {
  const app = await renderHistory();

  await pressControl('button', 'Filters');
  await pressControl('button', 'Customer, Any customer');
  await pressControl('button', /Hassan Ali/);
  await pressControl('button', 'Show results');

  expect(getLastQuery(app)).toEqual({ ...DEFAULT_QUERY, customerId: CUSTOMER.id });
});

it('starts with the customer of the route as a chip', async () => {
  await renderHistory({ route: `/history?customerId=${CUSTOMER.id}` });

  expect(screen.getByRole('button', { name: 'Remove Hassan Ali' })).toBeOnTheScreen();
});

it('shows the count and sum of the matches', async () => {
  await renderHistory();

  await applyOption('This week');

  expect(screen.getByText('2 transactions')).toBeOnTheScreen();
  expect(screen.getByText('KES 170.50')).toBeOnTheScreen();
});

it('removes only the filter of the pressed chip', async () => {
  const app = await renderHistory();
  await applyOption('This week');
  await applyOption('Failed');

  await pressControl('button', 'Remove This week');

  expect(getLastQuery(app)).toEqual({ ...DEFAULT_QUERY, status: 'failed' });
});

it('discards the draft when the sheet is closed', async () => {
  const app = await renderHistory();
  await pressControl('button', 'Filters');
  await pressControl('radio', 'Failed');

  await pressControl('button', 'Close');

  expect(getLastQuery(app)).toEqual(DEFAULT_QUERY);
});

it('restores the list with Clear filters when nothing matches', async () => {
  await renderHistory();
  await applyOption('Pending sync');

  await pressControl('button', 'Clear filters');

  expect(listRowNames()).toHaveLength(2);
});

describe('scope', () => {
  it('gives an agent no branch history, even from the route', async () => {
    const app = await renderHistory({ route: `/history?scope=branch&agentId=${OTHER_AGENT.id}` });

    expect(screen.queryByRole('radio', { name: 'Branch' })).toBeNull();
    expect(getLastQuery(app)).toEqual(DEFAULT_QUERY);
  });

  it('lets a supervisor filter the branch by agent', async () => {
    const app = await renderHistory({ agent: SUPERVISOR });

    await pressControl('radio', 'Branch');
    await pressControl('button', 'Filters');
    await pressControl('button', 'Agent, Any agent');
    await pressControl('radio', 'David Kim');
    await pressControl('button', 'Show results');

    expect(getLastQuery(app)).toEqual({ ...DEFAULT_QUERY, scope: 'branch', agentId: OTHER_AGENT.id });
  });

  it('drops the agent filter in the supervisor’s own history', async () => {
    const app = await renderHistory({ agent: SUPERVISOR, route: `/history?agentId=${OTHER_AGENT.id}` });

    await pressControl('radio', 'Mine');

    expect(getLastQuery(app)).toEqual(DEFAULT_QUERY);
  });
});
