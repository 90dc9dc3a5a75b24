import type { Transaction } from '@/lib/api/types';

export type HistoryItem =
  | { kind: 'day'; key: string; businessDate: string }
  | { kind: 'transaction'; key: string; transaction: Transaction; indexInDay: number; dayRowCount: number };

/** Flattens sorted `transactions` into list items, with a heading before each business day. */
export function groupByBusinessDate(transactions: readonly Transaction[]): HistoryItem[] {
  const transactionsByDate = new Map<string, Transaction[]>();
  for (const transaction of transactions) {
    const dayRows = transactionsByDate.get(transaction.businessDate) ?? [];
    dayRows.push(transaction);
    transactionsByDate.set(transaction.businessDate, dayRows);
  }
  return [...transactionsByDate].flatMap(([businessDate, dayRows]): HistoryItem[] => [
    { kind: 'day', key: businessDate, businessDate },
    ...dayRows.map((transaction, indexInDay) => ({
      kind: 'transaction' as const,
      key: transaction.id,
      transaction,
      indexInDay,
      dayRowCount: dayRows.length,
    })),
  ]);
}
