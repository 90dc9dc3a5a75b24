import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { DETAIL_QUERY_KEY } from '@/hooks/history/useKnownTransactions';

export function useSendTransfer() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useServices().transfers.send,
    onSuccess(outcome) {
      if (outcome.kind !== 'posted') return;
      // The duplicate warning must know of this transfer before any list has reloaded.
      queryClient.setQueryData([...DETAIL_QUERY_KEY, outcome.transaction.id], outcome.transaction);
      void queryClient.invalidateQueries({ queryKey: ['transactions'] });
      void queryClient.invalidateQueries({ queryKey: ['customers', 'detail'] });
    },
  });
}
