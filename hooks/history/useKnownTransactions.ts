import { type InfiniteData, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import type { Transaction } from '@/lib/api/types';
import type { TransactionPage } from '@/lib/history/merge';
import { keepLatestCopies } from '@/lib/transactions/copies';

export const LIST_QUERY_KEY = ['transactions', 'list'] as const;
export const DETAIL_QUERY_KEY = ['transactions', 'detail'] as const;

/** Returns a function that lists the latest copy of every transaction that the device has. */
export function useKnownTransactions(): () => Transaction[] {
  const queryClient = useQueryClient();
  const local = useLocalTransactions();
  const loadedAtSignIn = useStore(useServices().totals.recentTransactions);

  return () => {
    const listRows = queryClient
      .getQueriesData<InfiniteData<TransactionPage>>({ queryKey: LIST_QUERY_KEY })
      .flatMap(([, list]) => list?.pages ?? [])
      .flatMap((page) => page.items);
    const details = queryClient
      .getQueriesData<Transaction>({ queryKey: DETAIL_QUERY_KEY })
      .flatMap(([, detail]) => detail ?? []);
    return keepLatestCopies([...local, ...(loadedAtSignIn ?? []), ...listRows, ...details]);
  };
}
