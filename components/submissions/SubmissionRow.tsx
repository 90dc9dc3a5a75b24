import type { ReactNode } from 'react';

import { getKindView } from '@/components/submissions/kinds';
import { SubmissionStatusPill } from '@/components/submissions/StatusPill';
import { AmountText } from '@/components/ui/AmountText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { SubmissionSummary } from '@/lib/api/submissions';
import { getStatusLabel } from '@/lib/submissions/labels';

interface SubmissionRowProps {
  submission: Pick<SubmissionSummary, 'kind' | 'status' | 'title' | 'amountMinor'>;
  /** Follows the kind in the subtitle. */
  description: string;
  /** Replaces the status pill. */
  marker?: ReactNode;
  position?: RowPosition;
  onPress?(): void;
}

export function SubmissionRow({ submission, description, marker, position, onPress }: SubmissionRowProps) {
  const { formatMoney } = useFormatters();
  const { isNarrow } = useScreenSize();
  const { kind, status, title, amountMinor } = submission;
  const { icon, shortLabel } = getKindView(kind);
  const subtitle = `${shortLabel} · ${description}`;
  const labelParts = [title, amountMinor && formatMoney(amountMinor), getStatusLabel(status, kind), subtitle];

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={isNarrow ? null : <IconTile icon={icon} />}
      trailing={
        <>
          {amountMinor ? <AmountText amountMinor={amountMinor} hasCurrency={false} /> : null}
          {marker ?? <SubmissionStatusPill status={status} kind={kind} />}
        </>
      }
      position={position}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
