import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useHistoryFilters } from '@/hooks/history/useHistoryFilters';
import { useTransactionList } from '@/hooks/history/useTransactionList';
import { useTransactionSummary } from '@/hooks/history/useTransactionSummary';

export type History = ReturnType<typeof useHistory>;

export function useHistory() {
  const { queue } = useServices();
  const queryClient = useQueryClient();
  const filterState = useHistoryFilters();
  const { queryFilters, hasFilters } = filterState;
  const list = useTransactionList(queryFilters);
  const summary = useTransactionSummary(queryFilters, list, hasFilters);

  async function refreshHistory(): Promise<void> {
    void queue.sync();
    await queryClient.invalidateQueries({ queryKey: ['transactions'] });
  }

  return {
    ...filterState,
    list,
    summary,
    /** The server confirmed that there is nothing to filter. */
    isEmpty: !hasFilters && !list.isLoading && !list.error && list.transactions.length === 0,
    refresh: refreshHistory,
  };
}
