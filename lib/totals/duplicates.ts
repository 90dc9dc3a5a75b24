import type { Transaction } from '@/lib/api/types';
import { compareNewestFirst } from '@/lib/transactions/order';
import { isVoid } from '@/lib/transactions/status';

const DUPLICATE_WINDOW_MS = 60 * 60_000;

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
      !isVoid(transaction) &&
      nowMs - Date.parse(transaction.createdAt) <= DUPLICATE_WINDOW_MS,
  );
  return matches.sort(compareNewestFirst)[0] ?? null;
}
