import { StyleSheet, View } from 'react-native';

import { DecisionCard } from '@/components/submissions/DecisionCard';
import { getKindView } from '@/components/submissions/kinds';
import { AmountText } from '@/components/ui/AmountText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { SubmissionDetail } from '@/lib/api/submissions';
import { NO_BREAK_SPACE } from '@/lib/formatting';

interface SubmissionOverviewProps {
  submission: SubmissionDetail;
  /** Opens the submission that this one corrects, or the one that corrects it. */
  onOpenSubmission(id: string): void;
}

function SummaryCard({ submission }: { submission: SubmissionDetail }) {
  const agent = useAgent();
  const { formatDayAndTime } = useFormatters();
  const { hasShortLines } = useScreenSize();
  const view = getKindView(submission.kind);
  const origin = [
    `Sent by ${submission.requesterId === agent.id ? 'you' : submission.requesterName}`,
    submission.branchId !== agent.branchId && submission.branchName,
    formatDayAndTime(submission.createdAt).replaceAll(' ', NO_BREAK_SPACE),
  ];

  return (
    <Card>
      <View style={styles.identity}>
        {hasShortLines ? null : <IconTile icon={view.icon} size={44} />}
        <View style={styles.names}>
          <Text variant="heading">{view.getSubject(submission)}</Text>
          <Text variant="small" color={colors.secondary}>
            {origin.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {'amountMinor' in submission ? (
        <AmountText amountMinor={submission.amountMinor} size="large" align="left" />
      ) : null}
      {view.renderHighlights(submission)}
    </Card>
  );
}

/** Everything about one submission, for its agent and for a supervisor. */
export function SubmissionOverview({ submission, onOpenSubmission }: SubmissionOverviewProps) {
  const { decidedAt, correctionId, correctionOf } = submission;
  return (
    <>
      {decidedAt ? <DecisionCard submission={submission} decidedAt={decidedAt} /> : null}
      {correctionId ? (
        <Banner
          icon="refresh-outline"
          title="Corrected and sent again."
          message="See the new version."
          onPress={() => onOpenSubmission(correctionId)}
        />
      ) : null}
      <SummaryCard submission={submission} />
      {correctionOf ? (
        <Banner
          tone="neutral"
          icon="refresh-outline"
          title="This is a correction."
          message="See the rejected version."
          onPress={() => onOpenSubmission(correctionOf)}
        />
      ) : null}
      {getKindView(submission.kind).renderDetails(submission)}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
