import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { DETAIL_QUERY_KEY, useKnownTransactions } from '@/hooks/history/useKnownTransactions';
import { getTransaction } from '@/lib/api/transactions';
import { keepLatestCopies } from '@/lib/transactions/copies';

/** Answers at once from the device's latest copy, also offline, and refreshes it from the server. */
export function useTransaction(id: string) {
  const api = useApi();
  const listKnownTransactions = useKnownTransactions();
  const knownCopy = listKnownTransactions().find((transaction) => transaction.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: [...DETAIL_QUERY_KEY, id],
    queryFn: () => getTransaction(api, id),
    enabled: knownCopy?.status !== 'pending_sync',
  });
  const [transaction] = keepLatestCopies([knownCopy, data].filter((copy) => copy !== undefined));

  return { transaction, error: transaction ? null : error, refetch: (): void => void refetch() };
}
