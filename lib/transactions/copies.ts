import type { Transaction } from '@/lib/api/types';
import { type DisplayStatus, getDisplayStatus } from '@/lib/transactions/status';

/** A transaction's status only ever moves to a higher rank. */
const STATUS_RANKS: Record<DisplayStatus, number> = { pending_sync: 0, posted: 1, failed: 1, reversed: 2 };

const getStatusRank = (transaction: Transaction): number => STATUS_RANKS[getDisplayStatus(transaction)];

/** Keeps the copy of each transaction whose status is the latest; among equal ones, the last. */
export function keepLatestCopies(copies: readonly Transaction[]): Transaction[] {
  const latestById = new Map<string, Transaction>();
  for (const copy of copies) {
    const latest = latestById.get(copy.id);
    if (!latest || getStatusRank(copy) >= getStatusRank(latest)) latestById.set(copy.id, copy);
  }
  return [...latestById.values()];
}
