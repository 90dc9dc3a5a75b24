import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { Transaction } from '@/lib/api/types';
import { type DisplayStatus, getDisplayStatus, STATUS_LABELS } from '@/lib/transactions/status';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  pending_sync: 'warning',
  posted: 'success',
  failed: 'danger',
  reversed: 'neutral',
};

export function TransactionStatusPill({ transaction }: { transaction: Transaction }) {
  const status = getDisplayStatus(transaction);
  return <Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
