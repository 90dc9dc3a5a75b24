import type { CustomerDetail, CustomerSummary } from '@/lib/api/types';

import { createAccount, createCustomer, createTransaction, TEST_PIN } from './factories';
import { type RecordedRequest, respondWith } from './httpStub';
import { pressButton, pressKeys, typeText } from './interactions';
import { renderApp, type RenderAppOptions } from './renderApp';

export const ACCOUNT = createAccount({ accountNumber: '1000482917', product: 'business' });
export const CUSTOMER = createCustomer({
  fullName: 'Grace Wanjiru',
  phone: '254700000123',
  accounts: [ACCOUNT],
});
export const PAYEE = { accountNumber: '1000775530', holderName: 'Hassan Ali', status: 'active' };

/** Every account has a balance of 9,000.00. */
export function createCustomerDetail(
  customer: CustomerSummary,
  overrides: Partial<CustomerDetail> = {},
): CustomerDetail {
  return {
    ...customer,
    branchName: 'Market Street',
    details: {
      idType: 'national_id',
      dateOfBirth: '1984-05-17',
      address: '12 Mango Lane',
      email: null,
      photoUrl: null,
      createdAt: '2026-03-02T09:00:00Z',
      balancesMinor: Object.fromEntries(customer.accounts.map(({ id }) => [id, 900_000])),
    },
    ...overrides,
  };
}

export function acceptTransfer({ body }: RecordedRequest) {
  const { id, fromAccount, toAccount, amountMinor, reference } = body;
  const transfer = { id, fromAccount, toAccount, amountMinor, reference, toCustomerName: PAYEE.holderName };
  return respondWith(201, createTransaction({ ...transfer, type: 'transfer' }));
}

/** Opens Collect cash for `CUSTOMER`, on the amount step. */
export function openCollection(options: RenderAppOptions = {}) {
  return renderApp({ route: `/collect?customerId=${CUSTOMER.id}`, customers: [CUSTOMER], ...options });
}

/** Leads from the amount step to the confirm step. */
export async function reviewCollection(keys = '150'): Promise<void> {
  await pressKeys(keys);
  await pressButton('Continue');
}

/** Leads from the confirm step through the PIN step. */
export async function approvePayment(pin = TEST_PIN): Promise<void> {
  await pressButton(/^Confirm( anyway)?$/);
  await pressKeys(pin);
}

/** Opens Transfer from `CUSTOMER` and fills in 125.00 for `PAYEE`. */
export async function fillTransfer({ stubs, ...options }: RenderAppOptions = {}) {
  const app = await renderApp({
    route: `/transfer?customerId=${CUSTOMER.id}`,
    customers: [CUSTOMER],
    stubs: {
      'GET /accounts/{accountNumber}/holder': PAYEE,
      'POST /transfers/check': { holderName: PAYEE.holderName },
      'POST /transactions': acceptTransfer,
      ...stubs,
    },
    ...options,
  });
  await typeText('To account number', PAYEE.accountNumber);
  await typeText('Amount', '125');
  return app;
}
