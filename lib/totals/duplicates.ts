import type { Transaction } from '@/lib/api/types';
import { sortNewestFirst } from '@/lib/queue/localTransactions';

export const DUPLICATE_WINDOW_MS = 60 * 60_000;

export type Payment = Pick<Transaction, 'type' | 'toAccount' | 'amountMinor'>;

/** Finds the latest transaction of the past hour that paid the same amount into the same account. */
export function findRecentDuplicate(
  payment: Payment,
  transactions: readonly Transaction[],
  nowMs: number,
): Transaction | null {
  const matches = transactions.filter(
    (transaction) =>
      transaction.type === payment.type &&
      transaction.toAccount === payment.toAccount &&
      transaction.amountMinor === payment.amountMinor &&
      transaction.status !== 'failed' &&
      !transaction.reversedAt &&
      nowMs - Date.parse(transaction.createdAt) <= DUPLICATE_WINDOW_MS,
  );
  return sortNewestFirst(matches)[0] ?? null;
}
