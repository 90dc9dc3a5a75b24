import { AccountRow } from '@/components/customers/AccountRow';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { AccountSummary } from '@/lib/api/types';

interface AccountChoiceProps {
  accounts: AccountSummary[];
  /** Balances by account id. */
  balancesMinor?: Record<string, number>;
  onSelect(account: AccountSummary): void;
}

export function AccountChoice({ accounts, balancesMinor, onSelect }: AccountChoiceProps) {
  if (accounts.length === 0) {
    return (
      <EmptyState
        icon="wallet-outline"
        title="No account yet"
        message="No money can be paid in or out until a supervisor approves this customer’s account."
      />
    );
  }

  return (
    <>
      <SectionHeader title="Choose an account" />
      <ListGroup>
        {accounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            balanceMinor={balancesMinor?.[account.id]}
            onPress={() => onSelect(account)}
          />
        ))}
      </ListGroup>
      {accounts.some(({ status }) => status === 'frozen') ? (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          title="A frozen account can’t take or send money."
          message="Ask the customer to contact their branch."
        />
      ) : null}
    </>
  );
}
