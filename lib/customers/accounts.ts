import type { AccountSummary, CustomerSummary } from '@/lib/api/types';
import { formatCount, formatPhoneNumber, getProductLabel } from '@/lib/formatting';

type AccountHolder = Pick<CustomerSummary, 'accounts'>;

export function listActiveAccounts({ accounts }: AccountHolder): AccountSummary[] {
  return accounts.filter(({ status }) => status === 'active');
}

export function findOnlyActiveAccount(customer: AccountHolder): AccountSummary | undefined {
  const activeAccounts = listActiveAccounts(customer);
  return activeAccounts.length === 1 ? activeAccounts[0] : undefined;
}

/** The server withholds the phone number, which every customer has, outside the customer's branch. */
export function isOtherBranchCustomer({ phone }: CustomerSummary): boolean {
  return phone === null;
}

function describeAccounts(customer: AccountHolder): string {
  const [firstAccount, ...otherAccounts] = customer.accounts;
  if (!firstAccount) return 'No account yet';
  if (listActiveAccounts(customer).length === 0) return 'Frozen';
  return otherAccounts.length === 0
    ? getProductLabel(firstAccount.product)
    : formatCount(customer.accounts.length, 'account');
}

/** `0700 000 123 · 2 accounts` */
export function describeCustomer(customer: CustomerSummary): string {
  const contact = customer.phone ? formatPhoneNumber(customer.phone) : 'Another branch';
  return `${contact} · ${describeAccounts(customer)}`;
}
