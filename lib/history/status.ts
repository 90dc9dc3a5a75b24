import type { Transaction, TransactionFilters } from '@/lib/api/types';

export type DisplayStatus = NonNullable<TransactionFilters['status']>;

export const STATUS_LABELS: Record<DisplayStatus, string> = {
  pending_sync: 'Pending sync',
  posted: 'Posted',
  failed: 'Failed',
  reversed: 'Reversed',
};

/** The server keeps a reversed transaction's `status` as `posted`, and sets `reversedAt`. */
export function getDisplayStatus(transaction: Pick<Transaction, 'status' | 'reversedAt'>): DisplayStatus {
  return transaction.reversedAt ? 'reversed' : transaction.status;
}
