import { router } from 'expo-router';

import { getHandoverHref } from '@/components/cash/routes';
import type { ReceiptStatus } from '@/components/receipt/ReceiptFrame';
import { AmountText } from '@/components/ui/AmountText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { colors } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { SubmissionStatus, SubmissionSummary } from '@/lib/api/submissions';
import { HANDOVER_STATUS_LABELS } from '@/lib/submissions/labels';

export const HANDOVER_STATUSES: Record<SubmissionStatus, Required<ReceiptStatus>> = {
  submitted: { label: HANDOVER_STATUS_LABELS.submitted, tone: 'info', icon: 'time' },
  approved: { label: HANDOVER_STATUS_LABELS.approved, tone: 'success', icon: 'checkmark-circle' },
  rejected: { label: HANDOVER_STATUS_LABELS.rejected, tone: 'danger', icon: 'close-circle' },
};

export function HandoverRow({ handover, position }: { handover: SubmissionSummary; position?: RowPosition }) {
  const { formatDayLabel, formatMoney, formatTime, getBusinessDate } = useFormatters();
  const { isNarrow } = useScreenSize();
  const { status, createdAt, decidedByName } = handover;
  const { label, tone, icon } = HANDOVER_STATUSES[status];
  const amountMinor = handover.amountMinor ?? 0;
  const day = formatDayLabel(getBusinessDate(createdAt));
  const subtitle = `${formatTime(createdAt)} · ${decidedByName ?? 'Not counted yet'}`;

  return (
    <ListRow
      title={day}
      subtitle={subtitle}
      leading={isNarrow ? null : <IconTile icon={icon} tone={tone} />}
      trailing={
        <>
          <AmountText
            amountMinor={amountMinor}
            hasCurrency={false}
            color={status === 'rejected' ? colors.secondary : undefined}
          />
          <Pill label={label} tone={tone} />
        </>
      }
      position={position}
      aria-label={[day, formatMoney(amountMinor), label, subtitle].join(', ')}
      onPress={() => router.push(getHandoverHref(handover))}
    />
  );
}
