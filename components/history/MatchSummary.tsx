import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/lib/formatting';
import type { TransactionSummary } from '@/lib/history/merge';

interface MatchSummaryProps {
  /** Undefined while the server's figures are unknown. */
  summary: TransactionSummary | undefined;
  loadedCount: number;
  /** The figures cover only what the device has. */
  isPartial: boolean;
}

export function MatchSummary({ summary, loadedCount, isPartial }: MatchSummaryProps) {
  const label = summary
    ? `${formatCount(summary.count, 'transaction')}${isPartial ? ' on this phone' : ''}`
    : `More than ${formatCount(loadedCount, 'transaction')}`;
  useAnnouncement(summary ? label : null);

  return (
    <View accessible style={styles.summary}>
      <Text variant="small" color={colors.secondary}>
        {label}
      </Text>
      {summary ? <AmountText amountMinor={summary.amountMinor} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 45,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
