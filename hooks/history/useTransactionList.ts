import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { LIST_QUERY_KEY, useKnownTransactions } from '@/hooks/history/useKnownTransactions';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { listTransactions } from '@/lib/api/transactions';
import type { Transaction, TransactionFilters } from '@/lib/api/types';
import { matchesFilters, mergePages, type TransactionPage } from '@/lib/history/merge';
import { compareNewestFirst } from '@/lib/transactions/order';

const DEFAULT_PAGE_SIZE = 30;

export type TransactionList = ReturnType<typeof useTransactionList>;

/**
 * The server's transactions that match `filters`, merged with the queued ones, newest first. When
 * the first page cannot be loaded, `transactions` holds the matches that the device already has.
 */
export function useTransactionList(filters: TransactionFilters = {}, pageSize = DEFAULT_PAGE_SIZE) {
  const { api, collections } = useServices();
  const agentId = useAgent().id;
  const local = useLocalTransactions();
  const listKnownTransactions = useKnownTransactions();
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
    return listKnownTransactions().filter(isMatch).sort(compareNewestFirst);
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
    /** The first page failed, so `transactions` holds only what the device has. */
    isPartial: query.isLoadingError,
    hasNextPage: query.hasNextPage,
    nextPageError: query.isFetchNextPageError && !query.isFetching ? query.error : null,
    loadNextPage,
    refetch: async (): Promise<void> => {
      if (needsServer) await query.refetch();
    },
  };
}
