import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

export function useSendTransfer() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useServices().transfers.send,
    onSuccess(outcome) {
      if (outcome.kind !== 'posted') return;
      void queryClient.invalidateQueries({ queryKey: ['transactions'] });
      void queryClient.invalidateQueries({ queryKey: ['customers', 'detail'] });
    },
  });
}
