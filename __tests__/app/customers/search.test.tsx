import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { createCustomer } from '@/__tests__/support/factories';
import { neverRespond, respondWithError } from '@/__tests__/support/httpStub';
import { pressButton, typeText } from '@/__tests__/support/interactions';
import { CUSTOMER } from '@/__tests__/support/payments';
import { advanceApp, renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';

const SEARCH_DEBOUNCE_MS = 300;
const UNAVAILABLE = respondWithError(503, 'service_unavailable');

function createCustomersWithSameName(count: number) {
  return Array.from({ length: count }, () => createCustomer({ fullName: 'Mary Atieno' }));
}

function openCustomers(options: RenderAppOptions = {}) {
  const customers = [CUSTOMER, createCustomer({ fullName: "Zoë N'Diaye-Okoro" })];
  return renderApp({ route: '/customers', customers, ...options });
}

async function searchFor(query: string): Promise<void> {
  await typeText('Name, phone or ID number', query);
  await advanceApp(SEARCH_DEBOUNCE_MS);
  await advanceApp();
}

describe('Customers', () => {
  it('lists recent customers with their phone and account', async () => {
    await openCustomers();

    expect(screen.getByText('+254 700 000 123 · Business')).toBeOnTheScreen();
  });

  it('shows the first ten recent customers', async () => {
    await openCustomers({ customers: createCustomersWithSameName(12) });

    expect(screen.getAllByText('Mary Atieno')).toHaveLength(10);
  });

  it('shows the other recent customers on request', async () => {
    await openCustomers({ customers: createCustomersWithSameName(12) });

    await pressButton('Show 2 more');

    expect(screen.getAllByText('Mary Atieno')).toHaveLength(12);
  });

  it('says when there are no recent customers', async () => {
    await openCustomers({ customers: [] });

    expect(screen.getByText('No recent customers')).toBeOnTheScreen();
  });

  it.each([
    ['zoe', "Zoë N'Diaye-Okoro"],
    ['0700 000123', 'Grace Wanjiru'],
  ])('finds "%s" offline', async (query, fullName) => {
    await openCustomers({ isOnline: false });

    await searchFor(query);

    expect(screen.getByText('1 match')).toBeOnTheScreen();
    expect(screen.getByText(fullName)).toBeOnTheScreen();
  });

  it('shows the first six matches', async () => {
    await openCustomers({ customers: createCustomersWithSameName(9), isOnline: false });

    await searchFor('mary');

    expect(screen.getAllByText('Mary Atieno')).toHaveLength(6);
  });

  it('shows the other matches on request', async () => {
    await openCustomers({ customers: createCustomersWithSameName(9), isOnline: false });
    await searchFor('mary');

    await pressButton('Show 3 more');

    expect(screen.getAllByText('Mary Atieno')).toHaveLength(9);
  });

  it('marks a match from another branch', async () => {
    const items = [createCustomer({ phone: null, idNumber: null })];
    await openCustomers({ stubs: { 'GET /customers': { items, nextCursor: null } } });

    await searchFor('P1234567');

    expect(screen.getByText('Another branch · Savings')).toBeOnTheScreen();
  });

  it('shows a skeleton while the server searches', async () => {
    await openCustomers({ stubs: { 'GET /customers': neverRespond } });

    await searchFor('Xavier');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it.each<[string, RenderAppOptions]>([
    ['No customer found', {}],
    ['No match on this phone', { isOnline: false }],
    ['Customers could not be loaded', { stubs: { 'GET /customers': UNAVAILABLE } }],
  ])('explains an empty result as "%s"', async (title, options) => {
    await openCustomers(options);

    await searchFor('Xavier');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('keeps the saved matches when the server search fails', async () => {
    await openCustomers({ stubs: { 'GET /customers': UNAVAILABLE } });

    await searchFor('grace');

    expect(screen.getByText('Grace Wanjiru')).toBeOnTheScreen();
    expect(screen.getByText(/The bank’s search failed/)).toBeOnTheScreen();
  });

  it('opens a customer', async () => {
    await openCustomers();

    await pressButton(/Grace Wanjiru/);

    expect(routerScreen).toHavePathname(`/customers/${CUSTOMER.id}`);
  });
});
