import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { getCashState } from '@/lib/api/cash';

/** Whether a stored transaction has cash owed or a request waiting. */
export function useCashState(transactionId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['cash', 'transaction', transactionId],
    queryFn: () => getCashState(api, transactionId),
  });
}
