import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { createTransaction } from '@/__tests__/support/factories';
import { neverRespond, respondWithError } from '@/__tests__/support/httpStub';
import { pressButton } from '@/__tests__/support/interactions';
import { ACCOUNT, createCustomerDetail, CUSTOMER } from '@/__tests__/support/payments';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';

const DETAIL_KEY = 'GET /customers/{id}';

function openCustomer({ stubs, ...options }: RenderAppOptions = {}) {
  return renderApp({
    route: `/customers/${CUSTOMER.id}`,
    stubs: { [DETAIL_KEY]: createCustomerDetail(CUSTOMER), ...stubs },
    ...options,
  });
}

describe('customer detail', () => {
  it('shows each account with its balance', async () => {
    await openCustomer();

    expect(await screen.findByText('1000 482 917')).toBeOnTheScreen();
    expect(screen.getByText('KES 9,000.00')).toBeOnTheScreen();
  });

  it('shows the customer’s photo', async () => {
    const detail = createCustomerDetail(CUSTOMER);

    await openCustomer({
      stubs: { [DETAIL_KEY]: { ...detail, details: { ...detail.details, photoUrl: '/uploads/1' } } },
    });

    expect(await screen.findByLabelText('Photo of Grace Wanjiru')).toBeOnTheScreen();
  });

  it('lists the customer’s recent transactions', async () => {
    const items = [createTransaction({ customerId: CUSTOMER.id, amountMinor: 240_000 })];

    const { http } = await openCustomer({ stubs: { 'GET /transactions': { items, nextCursor: null } } });

    expect(await screen.findByText('2,400.00')).toBeOnTheScreen();
    expect(http.getRequests('GET /transactions').map(({ query }) => query.customerId)).toContain(CUSTOMER.id);
  });

  it('does not show failed activity as empty', async () => {
    await openCustomer({ stubs: { 'GET /transactions': respondWithError(503, 'service_unavailable') } });

    expect(await screen.findByText('Activity could not be loaded')).toBeOnTheScreen();
  });

  it('dials the customer’s number in international form', async () => {
    const { adapters } = await openCustomer();

    await pressButton(/^Call/);

    expect(adapters.linking.calledPhoneNumbers).toEqual(['+254700000123']);
  });

  it.each([
    ['Collect cash', '/collect'],
    ['Transfer', '/transfer'],
    ['Open account', '/open-account'],
  ])('opens %s for the customer', async (label, pathname) => {
    await openCustomer();

    await pressButton(label);

    expect(routerScreen).toHavePathname(pathname);
    expect(routerScreen).toHaveSearchParams(expect.objectContaining({ customerId: CUSTOMER.id }));
  });

  it('says why a customer with only a frozen account cannot pay', async () => {
    const detail = createCustomerDetail({ ...CUSTOMER, accounts: [{ ...ACCOUNT, status: 'frozen' }] });

    await openCustomer({ stubs: { [DETAIL_KEY]: detail } });

    expect(screen.getByText('This customer has no active account.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Collect cash' })).toBeDisabled();
  });

  it('shows the cached copy offline', async () => {
    await openCustomer({ customers: [CUSTOMER], isOnline: false });

    expect(screen.getByText('1000 482 917')).toBeOnTheScreen();
    expect(screen.getByText(/copy on your phone, without balances/)).toBeOnTheScreen();
  });

  it('offers only collection for another branch’s customer', async () => {
    const detail = createCustomerDetail(CUSTOMER, { phone: null, idNumber: null, details: null });

    await openCustomer({ stubs: { [DETAIL_KEY]: detail } });

    expect(screen.getByRole('button', { name: 'Collect cash' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: /^(Transfer|Call|Open account)/ })).toBeNull();
  });

  it('shows a skeleton until an uncached customer loads', async () => {
    await openCustomer({ stubs: { [DETAIL_KEY]: neverRespond } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads the customer on Retry after a failure', async () => {
    const { http } = await openCustomer({
      stubs: { [DETAIL_KEY]: respondWithError(503, 'service_unavailable') },
    });
    http.stub(DETAIL_KEY, createCustomerDetail(CUSTOMER));

    await pressButton('Retry');

    expect(screen.getByText('Grace Wanjiru')).toBeOnTheScreen();
  });
});
