import type { Transaction } from '@/lib/api/types';

export type DisplayStatus = Transaction['status'] | 'reversed';

export const STATUS_LABELS: Record<DisplayStatus, string> = {
  pending_sync: 'Pending sync',
  posted: 'Posted',
  failed: 'Failed',
  reversed: 'Reversed',
};

/** A reversal keeps `status` as posted and sets `reversedAt`. */
export function getDisplayStatus({
  status,
  reversedAt,
}: Pick<Transaction, 'status' | 'reversedAt'>): DisplayStatus {
  return reversedAt ? 'reversed' : status;
}

/** Whether the transaction leaves no money in the receiving account. */
export function isVoid(transaction: Pick<Transaction, 'status' | 'reversedAt'>): boolean {
  return ['failed', 'reversed'].includes(getDisplayStatus(transaction));
}
