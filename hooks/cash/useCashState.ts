import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { getCashState } from '@/lib/api/cash';
import type { Transaction } from '@/lib/api/types';
import { getDisplayStatus } from '@/lib/transactions/status';

/** Whether a stored transaction has cash owed or a request waiting. */
export function useCashState(transaction: Transaction | undefined) {
  const api = useApi();
  return useQuery({
    // With the status in the key, the state from before a reversal is never shown after it.
    queryKey: ['cash', 'transaction', transaction?.id, transaction && getDisplayStatus(transaction)],
    queryFn: transaction ? () => getCashState(api, transaction.id) : skipToken,
  });
}
