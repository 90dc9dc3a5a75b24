import { router } from 'expo-router';

import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import type { RowPosition } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { SubmissionSummary } from '@/lib/api/submissions';

function SubmissionTime({ createdAt }: { createdAt: string }) {
  const { formatDayLabel, formatTime, getBusinessDate, getToday } = useFormatters();
  const businessDate = getBusinessDate(createdAt);
  return (
    <Text variant="small" color={colors.secondary}>
      {businessDate === getToday() ? formatTime(createdAt) : formatDayLabel(businessDate)}
    </Text>
  );
}

export function ApprovalRow({
  submission,
  position,
}: {
  submission: SubmissionSummary;
  position?: RowPosition;
}) {
  const agent = useAgent();
  const agentLabel = submission.agentId === agent.id ? 'You' : submission.agentName;
  const isCoveredBranch = submission.branchId !== agent.branchId;
  const origin = isCoveredBranch ? `${agentLabel}\n${submission.branchName}` : agentLabel;
  return (
    <SubmissionRow
      submission={submission}
      // A handover's title is already its agent's name.
      description={submission.kind === 'handover' ? submission.branchName : origin}
      marker={
        submission.status === 'submitted' ? <SubmissionTime createdAt={submission.createdAt} /> : undefined
      }
      position={position}
      onPress={() => router.push(`/approvals/${submission.id}`)}
    />
  );
}
