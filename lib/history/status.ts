import type { DisplayStatus } from '@/lib/transactions/status';

export const STATUS_LABELS: Record<DisplayStatus, string> = {
  pending_sync: 'Pending sync',
  posted: 'Posted',
  failed: 'Failed',
  reversed: 'Reversed',
};
