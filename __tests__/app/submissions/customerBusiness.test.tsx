import { screen } from '@testing-library/react-native';

import { createCustomer, createId, createProfile } from '@/__tests__/support/factories';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { createLoanDetail, createMerchantSummary, SUPERVISOR } from '@/__tests__/support/submissions';
import type { Schemas } from '@/lib/api/types';

const PERSONAL_DETAILS: Schemas['CustomerDetails'] = {
  idType: 'national_id',
  dateOfBirth: '1990-05-17',
  address: '12 Station Road',
  email: null,
  photoUrl: null,
  createdAt: '2026-03-02T06:15:00Z',
  balancesMinor: {},
};

async function renderCustomer(business: Partial<Schemas['CustomerBusiness']>, agent = createProfile()) {
  const customer = createCustomer();
  await renderApp({
    route: `/customers/${customer.id}`,
    agent,
    stubs: {
      [`GET /customers/${customer.id}`]: {
        ...customer,
        branchName: agent.branchName,
        details: PERSONAL_DETAILS,
      },
      'GET /customers/{id}/business': { merchants: [], loans: [], ...business },
    },
  });
  await screen.findByText(/Corner Grocers|No merchants or loans yet/);
}

it('opens a loan that the agent submitted', async () => {
  const loan = { ...createLoanDetail(), businessName: 'Corner Grocers' };
  await renderCustomer({ loans: [loan] });

  await pressButton(/Corner Grocers.*12,000\.00/);

  expect(screen).toHavePathname(`/submissions/${loan.id}`);
});

it('lists the merchant of another agent without a link', async () => {
  await renderCustomer({ merchants: [createMerchantSummary({ agentId: createId() })] });

  expect(screen.getByText('Corner Grocers')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Corner Grocers/ })).toBeNull();
});

it('opens any merchant in Approvals for a supervisor', async () => {
  const merchant = createMerchantSummary();
  await renderCustomer({ merchants: [merchant] }, SUPERVISOR);

  await pressButton(/Corner Grocers/);

  expect(screen).toHavePathname(`/approvals/${merchant.id}`);
});

it('says when the customer has none', async () => {
  await renderCustomer({});

  expect(screen.getByText('No merchants or loans yet')).toBeOnTheScreen();
});
