import { useState } from 'react';

import { useCustomer } from '@/hooks/customers/useCustomer';
import type { AccountSummary, CustomerSummary } from '@/lib/api/types';
import { findOnlyActiveAccount, listActiveAccounts } from '@/lib/customers/accounts';

export interface Selection {
  customer: CustomerSummary;
  accountId?: string;
}

export type AccountSelection = ReturnType<typeof useAccountSelection>;

/** Keeps `accountId` if that account is active, and otherwise chooses a customer's only active account. */
function resolveSelection({ customer, accountId }: Selection): Selection {
  const account =
    listActiveAccounts(customer).find(({ id }) => id === accountId) ?? findOnlyActiveAccount(customer);
  return { customer, accountId: account?.id };
}

/** The first step of a payment. Account statuses and balances refresh from the server when it is reachable. */
export function useAccountSelection(initialSelection: Selection | undefined) {
  const [selection, setSelection] = useState(() => initialSelection && resolveSelection(initialSelection));
  const { detail } = useCustomer(selection?.customer.id);
  const customer: CustomerSummary | undefined = detail ?? selection?.customer;
  const account = customer?.accounts.find(({ id }) => id === selection?.accountId);

  function clearCustomer(): void {
    setSelection(undefined);
  }

  /** Undefined at the point where the flow opened. */
  function getUndoAction(): (() => void) | undefined {
    if (!customer) return undefined;
    if (account && listActiveAccounts(customer).length > 1) return () => setSelection({ customer });
    return customer.id === initialSelection?.customer.id ? undefined : clearCustomer;
  }

  return {
    customer,
    account,
    balancesMinor: detail?.details?.balancesMinor,
    selectCustomer: (chosen: CustomerSummary) => setSelection(resolveSelection({ customer: chosen })),
    selectAccount: (chosen: AccountSummary) => setSelection(customer && { customer, accountId: chosen.id }),
    clearCustomer,
    undoChoice: getUndoAction(),
  };
}
