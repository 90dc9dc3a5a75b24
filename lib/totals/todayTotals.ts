import type { ServerTotals, Transaction } from '@/lib/api/types';
import { isVoid } from '@/lib/transactions/status';

export interface TodayTotals {
  collectionAmountMinor: number;
  collectionCount: number;
  transferAmountMinor: number;
}

/**
 * Adds to the server's totals each local collection that they do not include. The server lists the
 * ids that it counted, so a collection counts once however its sync and the totals' download interleave.
 */
export function calculateTodayTotals(
  serverTotals: ServerTotals | null,
  localTransactions: readonly Transaction[],
  deviceBusinessDate: string,
): TodayTotals {
  const current = serverTotals && serverTotals.businessDate >= deviceBusinessDate ? serverTotals : null;
  const businessDate = current?.businessDate ?? deviceBusinessDate;
  const countedIds = new Set(current?.transactionIds);

  const uncounted = localTransactions.filter(
    (transaction) =>
      transaction.businessDate === businessDate && !isVoid(transaction) && !countedIds.has(transaction.id),
  );
  const uncountedAmountMinor = uncounted.reduce((sum, { amountMinor }) => sum + amountMinor, 0);

  return {
    collectionAmountMinor: (current?.collectionAmountMinor ?? 0) + uncountedAmountMinor,
    collectionCount: (current?.collectionCount ?? 0) + uncounted.length,
    transferAmountMinor: current?.transferAmountMinor ?? 0,
  };
}
