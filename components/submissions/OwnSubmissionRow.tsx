import { router } from 'expo-router';

import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import type { RowPosition } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useAgent } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { SubmissionSummary } from '@/lib/api/submissions';
import { formatAccountNumber } from '@/lib/formatting';

export function OwnSubmissionRow({
  submission,
  position,
}: {
  submission: SubmissionSummary;
  position?: RowPosition;
}) {
  const { formatDayLabel, getBusinessDate } = useFormatters();
  const { id, accountNumber, createdAt, correctionId } = submission;
  // A handover's title is its agent's name, which says nothing in that agent's own list.
  const isOwnHandover = useAgent().id === submission.agentId && submission.kind === 'handover';
  return (
    <SubmissionRow
      submission={isOwnHandover ? { ...submission, title: submission.branchName } : submission}
      description={
        accountNumber ? formatAccountNumber(accountNumber) : formatDayLabel(getBusinessDate(createdAt))
      }
      marker={correctionId ? <Pill label="Corrected" /> : undefined}
      position={position}
      onPress={() => router.push(`/submissions/${id}`)}
    />
  );
}
