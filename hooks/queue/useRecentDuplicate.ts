import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { listTransactions } from '@/lib/api/transactions';
import type { Transaction } from '@/lib/api/types';
import { deduplicateById } from '@/lib/arrays';
import { findRecentDuplicate, type Payment } from '@/lib/totals/duplicates';

/** Answers at once from the device, and adds the server's matches when they arrive. */
export function useRecentDuplicate(payment: Payment | null): Transaction | null {
  const { api, clock, totals } = useServices();
  const local = useLocalTransactions();
  const recent = useStore(totals.recentTransactions);
  const filters = payment && {
    type: payment.type,
    minAmountMinor: payment.amountMinor,
    maxAmountMinor: payment.amountMinor,
  };
  const { data } = useQuery({
    queryKey: ['transactions', 'same-amount', filters],
    queryFn: filters ? () => listTransactions(api, { ...filters, scope: 'own' }) : skipToken,
  });

  if (!payment) return null;
  const transactions = deduplicateById([...(recent ?? []), ...local, ...(data?.items ?? [])]);
  return findRecentDuplicate(payment, transactions, clock.getServerTimeMs());
}
