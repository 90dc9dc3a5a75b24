import { useRouter } from 'expo-router';

import { AccountRow } from '@/components/customers/AccountRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CustomerSummary } from '@/lib/api/types';
import { isOtherBranchCustomer } from '@/lib/customers/accounts';

interface CustomerAccountsProps {
  customer: CustomerSummary;
  /** Balances by account id. */
  balancesMinor?: Record<string, number>;
}

export function CustomerAccounts({ customer, balancesMinor }: CustomerAccountsProps) {
  const router = useRouter();
  const openAccountAction = {
    label: 'Open account',
    onPress: () => router.navigate({ pathname: '/open-account', params: { customerId: customer.id } }),
  };

  return (
    <>
      <SectionHeader
        title="Accounts"
        action={isOtherBranchCustomer(customer) ? undefined : openAccountAction}
      />
      <ListGroup>
        {customer.accounts.length === 0 ? (
          <EmptyState
            isCompact
            icon="wallet-outline"
            title="No account yet"
            message="An account appears here once a supervisor approves it."
          />
        ) : null}
        {customer.accounts.map((account) => (
          <AccountRow key={account.id} account={account} balanceMinor={balancesMinor?.[account.id]} />
        ))}
      </ListGroup>
    </>
  );
}
