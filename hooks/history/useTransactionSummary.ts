import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import type { TransactionList } from '@/hooks/history/useTransactionList';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { getTransactionSummary } from '@/lib/api/transactions';
import type { TransactionFilters } from '@/lib/api/types';
import { matchesFilters, summariseTransactions, type TransactionSummary } from '@/lib/history/merge';

/** More ids would exceed the 8 KB request line that proxies accept by default. */
const MAX_EXCLUDED_ID_COUNT = 150;

/**
 * The count and sum of everything that matches `filters`, or undefined while they are unknown.
 * A fully loaded `list` is summed on the device; only a longer one needs a request.
 */
export function useTransactionSummary(
  filters: TransactionFilters,
  list: TransactionList,
  isEnabled: boolean,
): TransactionSummary | undefined {
  const api = useApi();
  const agentId = useAgent().id;
  const queued = useLocalTransactions().filter(
    (transaction) => transaction.status === 'pending_sync' && matchesFilters(transaction, filters, agentId),
  );
  // The server may already hold a queued item whose response was lost, so it must skip these ids.
  const excludeId = queued.map(({ id }) => id);

  const query = useQuery({
    queryKey: ['transactions', 'summary', filters, excludeId],
    queryFn: () => getTransactionSummary(api, { ...filters, excludeId }),
    enabled: isEnabled && list.hasNextPage && excludeId.length <= MAX_EXCLUDED_ID_COUNT,
  });

  if (!list.hasNextPage) return summariseTransactions(list.transactions);
  if (!query.data) return undefined;
  const { count, amountMinor } = summariseTransactions(queued);
  return { count: query.data.count + count, amountMinor: query.data.amountMinor + amountMinor };
}
