import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { getTransaction } from '@/lib/api/transactions';
import type { Transaction } from '@/lib/api/types';

/** Shows a local collection without the network, and the server's copy once there is one. */
export function useTransaction(id: string) {
  const api = useApi();
  const local = useLocalTransactions().find((transaction) => transaction.id === id);
  const query = useQuery({
    queryKey: ['transactions', 'detail', id],
    queryFn: () => getTransaction(api, id),
    enabled: local?.status !== 'pending_sync',
  });
  const transaction: Transaction | undefined = query.data ?? local;

  return {
    transaction,
    error: transaction ? null : query.error,
    isPending: !transaction && query.isPending,
    refetch: query.refetch,
  };
}
