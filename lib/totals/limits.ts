import type { Profile, Transaction } from '@/lib/api/types';
import type { TodayTotals } from '@/lib/totals/todayTotals';

export interface LimitViolation {
  kind: 'transaction' | 'daily';
  limitMinor: number;
  /** The largest amount that this limit still allows. */
  remainingMinor: number;
}

export function findLimitViolation(
  type: Transaction['type'],
  amountMinor: number,
  agent: Profile,
  totals: TodayTotals,
): LimitViolation | null {
  const { transactionLimitMinor } = agent;
  if (amountMinor > transactionLimitMinor) {
    return { kind: 'transaction', limitMinor: transactionLimitMinor, remainingMinor: transactionLimitMinor };
  }

  const [limitMinor, usedMinor] =
    type === 'collection'
      ? [agent.dailyCollectionLimitMinor, totals.collectionAmountMinor]
      : [agent.dailyTransferLimitMinor, totals.transferAmountMinor];
  const remainingMinor = Math.max(0, limitMinor - usedMinor);
  return amountMinor > remainingMinor ? { kind: 'daily', limitMinor, remainingMinor } : null;
}
