import type { CustomerSummary, Transaction } from '@/lib/api/types';
import { deduplicateById } from '@/lib/arrays';
import type { CachedCustomers } from '@/lib/customers/customerCache';

const MAX_RECENT_COUNT = 50;

/** Puts the customers of `localTransactions`, which are newer than the cache, before its recent ones. */
export function listRecentCustomers(
  { customers, recentCount }: CachedCustomers,
  localTransactions: readonly Transaction[],
): CustomerSummary[] {
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  const localCustomers = localTransactions.flatMap(({ customerId }) => customersById.get(customerId) ?? []);
  return deduplicateById([...localCustomers, ...customers.slice(0, recentCount)]).slice(0, MAX_RECENT_COUNT);
}
