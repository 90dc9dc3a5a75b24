import { type InfiniteData, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import type { Transaction } from '@/lib/api/types';
import { deduplicateById } from '@/lib/arrays';
import type { TransactionPage } from '@/lib/history/merge';

export const LIST_QUERY_KEY = ['transactions', 'list'] as const;

/** Returns a function that lists the latest copy of every transaction that the device has. */
export function useKnownTransactions(): () => Transaction[] {
  const queryClient = useQueryClient();
  const local = useLocalTransactions();
  const loadedAtSignIn = useStore(useServices().totals.recentTransactions);

  return () => {
    const cachedRows = queryClient
      .getQueryCache()
      .findAll({ queryKey: LIST_QUERY_KEY })
      .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
      .flatMap((query) => (query.state.data as InfiniteData<TransactionPage> | undefined)?.pages ?? [])
      .flatMap((page) => page.items);
    return deduplicateById([...local, ...(loadedAtSignIn ?? []), ...cachedRows]);
  };
}
