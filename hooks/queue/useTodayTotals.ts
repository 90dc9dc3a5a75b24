import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { useToday } from '@/hooks/useToday';
import { calculateTodayTotals } from '@/lib/totals/todayTotals';

export function useTodayTotals() {
  const { totals: totalsService } = useServices();
  const { error, refetch } = useQuery({
    queryKey: ['transactions', 'totals'],
    queryFn: totalsService.refreshTotals,
  });
  const serverTotals = useStore(totalsService.serverTotals);
  const knownTotals = calculateTodayTotals(serverTotals, useLocalTransactions(), useToday());

  return {
    /** Undefined until the server's totals have loaded once in this session. */
    totals: serverTotals ? knownTotals : undefined,
    /** A lower bound, which counts only local collections while `totals` is undefined. */
    knownTotals,
    error: serverTotals ? null : error,
    refetch,
  };
}
