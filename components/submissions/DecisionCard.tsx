import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '@/components/submissions/StatusPill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToneColors } from '@/hooks/useBrandColors';
import { useFormatters } from '@/hooks/useFormatters';
import type { SubmissionDetail } from '@/lib/api/submissions';
import { SUBMISSION_STATUS_LABELS } from '@/lib/submissions/labels';

/** Who decided, when and why. */
export function DecisionCard({ submission, decidedAt }: { submission: SubmissionDetail; decidedAt: string }) {
  const { status, decidedBy, decidedByName, reason } = submission;
  const agent = useAgent();
  const { formatDayAndTime } = useFormatters();
  const { color, tint } = useToneColors(STATUS_TONES[status]);
  const heading = `${SUBMISSION_STATUS_LABELS[status]} by ${decidedBy === agent.id ? 'you' : decidedByName}`;
  useAnnouncement(heading);

  return (
    <View accessible style={[styles.card, { backgroundColor: tint }]}>
      <Icon name={status === 'approved' ? 'checkmark-circle' : 'close-circle'} size={24} color={color} />
      <View style={styles.text}>
        <Text variant="strong" color={color}>
          {heading}
        </Text>
        <Text variant="small" color={color}>
          {formatDayAndTime(decidedAt)}
        </Text>
        {reason ? <Text style={styles.reason}>{reason}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  text: { flex: 1, gap: 2 },
  reason: { marginTop: spacing.xs },
});
