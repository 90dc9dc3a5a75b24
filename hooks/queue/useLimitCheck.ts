import { useAgent } from '@/context/SessionContext';
import { useTodayTotals } from '@/hooks/queue/useTodayTotals';
import type { Transaction } from '@/lib/api/types';
import { findLimitViolation, type LimitViolation } from '@/lib/totals/limits';

export function useLimitCheck(type: Transaction['type']): (amountMinor: number) => LimitViolation | null {
  const agent = useAgent();
  const { knownTotals } = useTodayTotals();
  return (amountMinor) => findLimitViolation(type, amountMinor, agent, knownTotals);
}
