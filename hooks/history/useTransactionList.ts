import { type InfiniteData, type QueryClient, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { useStore } from '@/context/useStore';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { listTransactions } from '@/lib/api/transactions';
import type { Transaction, TransactionFilters } from '@/lib/api/types';
import { deduplicateById } from '@/lib/arrays';
import { compareNewestFirst, matchesFilters, mergePages, type TransactionPage } from '@/lib/history/merge';

const LIST_QUERY_KEY = ['transactions', 'list'] as const;
const DEFAULT_PAGE_SIZE = 30;

export type TransactionList = ReturnType<typeof useTransactionList>;

/** The rows of every cached list, from the least to the most recently loaded list. */
export function listCachedTransactions(queryClient: QueryClient): Transaction[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LIST_QUERY_KEY })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap((query) => (query.state.data as InfiniteData<TransactionPage> | undefined)?.pages ?? [])
    .flatMap((page) => page.items);
}

/**
 * The server's transactions that match `filters`, merged with the queued ones, newest first. When
 * the first page cannot be loaded, `transactions` holds the matches that the device already has.
 */
export function useTransactionList(filters: TransactionFilters = {}, pageSize = DEFAULT_PAGE_SIZE) {
  const { api, collections, totals } = useServices();
  const queryClient = useQueryClient();
  const agentId = useAgent().id;
  const local = useLocalTransactions();
  const recent = useStore(totals.recentTransactions);
  const needsServer = filters.status !== 'pending_sync';

  const query = useInfiniteQuery({
    queryKey: [...LIST_QUERY_KEY, filters, pageSize],
    queryFn: async ({ pageParam: cursor }): Promise<TransactionPage> => {
      const storedIds = collections.storedTransactions.getState().map(({ id }) => id);
      const { items, nextCursor } = await listTransactions(api, { ...filters, cursor, limit: pageSize });
      return { items, nextCursor, storedIds };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: needsServer,
  });
  const isLoading = needsServer && query.isPending;

  function getTransactions(): Transaction[] {
    const isMatch = (transaction: Transaction) => matchesFilters(transaction, filters, agentId);
    if (query.data) return mergePages(query.data.pages, local.filter(isMatch));
    if (!query.error) return local.filter(isMatch);
    return deduplicateById([...local, ...(recent ?? []), ...listCachedTransactions(queryClient)])
      .filter(isMatch)
      .sort(compareNewestFirst);
  }

  async function loadNextPage(): Promise<void> {
    // Fetching a page during a refetch would cancel the refetch.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    transactions: getTransactions(),
    /** True until the first page arrives or fails. */
    isLoading,
    /** Why `transactions` may be incomplete or out of date. */
    error: query.isFetchNextPageError ? null : query.error,
    hasNextPage: query.hasNextPage,
    nextPageError: query.isFetchNextPageError && !query.isFetching ? query.error : null,
    loadNextPage,
    refetch: async (): Promise<void> => {
      if (needsServer) await query.refetch();
    },
  };
}
