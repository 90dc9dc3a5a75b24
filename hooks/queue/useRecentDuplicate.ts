import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { useKnownTransactions } from '@/hooks/history/useKnownTransactions';
import { listTransactions } from '@/lib/api/transactions';
import type { Transaction } from '@/lib/api/types';
import { findRecentDuplicate, type Payment } from '@/lib/totals/duplicates';
import { keepLatestCopies } from '@/lib/transactions/copies';

/** Answers at once from the device, and adds the server's matches when they arrive. */
export function useRecentDuplicate(payment: Payment): Transaction | null {
  const { api, clock } = useServices();
  const agentId = useAgent().id;
  const listKnownTransactions = useKnownTransactions();
  const filters = {
    type: payment.type,
    minAmountMinor: payment.amountMinor,
    maxAmountMinor: payment.amountMinor,
  };
  const { data } = useQuery({
    queryKey: ['transactions', 'same-amount', filters],
    queryFn: () => listTransactions(api, { ...filters, scope: 'own' }),
  });

  const ownTransactions = keepLatestCopies([...listKnownTransactions(), ...(data?.items ?? [])]).filter(
    (transaction) => transaction.agentId === agentId,
  );
  return findRecentDuplicate(payment, ownTransactions, clock.getServerTimeMs());
}
