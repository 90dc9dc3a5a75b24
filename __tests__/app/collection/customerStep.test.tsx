import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { createAccount, createCustomer, createTransaction } from '@/__tests__/support/factories';
import { pressButton, pressSystemBack } from '@/__tests__/support/interactions';
import {
  ACCOUNT,
  approvePayment,
  createCustomerDetail,
  CUSTOMER,
  openCollection,
} from '@/__tests__/support/payments';
import { renderApp } from '@/__tests__/support/renderApp';
import type { AccountSummary, Transaction } from '@/lib/api/types';

const SAVINGS_ACCOUNT = createAccount({ accountNumber: '1000111222', product: 'savings' });
const FROZEN_ACCOUNT: AccountSummary = { ...ACCOUNT, status: 'frozen' };

async function chooseCustomerWith(accounts: AccountSummary[]) {
  await renderApp({ route: '/collect', customers: [createCustomer({ fullName: 'Peter Otieno', accounts })] });
  await pressButton(/Peter Otieno/);
}

describe('choosing the customer of a collection', () => {
  it('skips the account choice when only one account is active', async () => {
    await chooseCustomerWith([FROZEN_ACCOUNT, SAVINGS_ACCOUNT]);

    expect(screen.getByText('Savings · 1000 111 222')).toBeOnTheScreen();
  });

  it('uses the account that the agent chooses among two', async () => {
    await chooseCustomerWith([SAVINGS_ACCOUNT, ACCOUNT]);

    await pressButton(/Business/);

    expect(screen.getByText('Business · 1000 482 917')).toBeOnTheScreen();
  });

  it('goes back from the amount to the account choice', async () => {
    await chooseCustomerWith([SAVINGS_ACCOUNT, ACCOUNT]);
    await pressButton(/Business/);

    await pressButton('Go back');

    expect(screen.getByText('Choose an account')).toBeOnTheScreen();
  });

  it('disables and explains a frozen account', async () => {
    await chooseCustomerWith([FROZEN_ACCOUNT]);

    expect(screen.getByRole('button', { name: /Business/ })).toBeDisabled();
    expect(screen.getByText(/A frozen account can’t take or send money/)).toBeOnTheScreen();
  });

  it('explains a customer who has no account', async () => {
    await chooseCustomerWith([]);

    expect(screen.getByText('No account yet')).toBeOnTheScreen();
  });

  it('blocks an account that was frozen after the cache was filled', async () => {
    await openCollection({
      stubs: { 'GET /customers/{id}': createCustomerDetail({ ...CUSTOMER, accounts: [FROZEN_ACCOUNT] }) },
    });

    expect(screen.getByText(/This account is frozen/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('warns that no cash can be taken from a new customer', async () => {
    await renderApp({ route: '/collect' });

    await pressButton(/New customer/);

    expect(screen.getByText(/No cash can be taken until a supervisor has approved it/)).toBeOnTheScreen();
  });

  it('opens account opening after the new-customer warning', async () => {
    await renderApp({ route: '/collect' });
    await pressButton(/New customer/);

    await pressButton('Open an account');

    expect(routerScreen).toHavePathname('/open-account');
  });

  it('returns to the customer screen that opened it', async () => {
    await renderApp({ route: `/customers/${CUSTOMER.id}`, customers: [CUSTOMER] });
    await pressButton('Collect cash');

    await pressSystemBack();

    expect(routerScreen).toHavePathname(`/customers/${CUSTOMER.id}`);
  });

  it('asks for a connection when customerId is not in the cache', async () => {
    await openCollection({ customers: [], isOnline: false });

    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  });
});

describe('collecting again', () => {
  async function openRepeatedCollection(overrides: Partial<Transaction>) {
    const original = createTransaction({
      customerId: CUSTOMER.id,
      accountId: ACCOUNT.id,
      amountMinor: 90_000,
      ...overrides,
    });
    const app = await renderApp({
      route: `/collect?originalTransactionId=${original.id}`,
      customers: [{ ...CUSTOMER, accounts: [SAVINGS_ACCOUNT, ACCOUNT] }],
      stubs: { [`GET /transactions/${original.id}`]: original },
    });
    return { ...app, original };
  }

  it.each<[string, Partial<Transaction>]>([
    ['failed', { status: 'failed', failureReason: 'daily_limit_exceeded' }],
    ['reversed', { reversedAt: '2027-01-10T10:00:00Z' }],
  ])('posts the account and amount of a %s collection, linked to it', async (_, overrides) => {
    const { http, original } = await openRepeatedCollection(overrides);

    await pressButton('Continue');
    await approvePayment();

    expect(http.getRequests('POST /transactions')[0]?.body).toMatchObject({
      accountId: ACCOUNT.id,
      amountMinor: 90_000,
      originalTransactionId: original.id,
    });
  });

  it('refuses to repeat a posted collection', async () => {
    await openRepeatedCollection({ status: 'posted' });

    expect(screen.getByText('Nothing to collect again')).toBeOnTheScreen();
  });
});
