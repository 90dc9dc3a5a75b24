import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/formatting';
import { hasStoppedRetrying } from '@/lib/queue/retry';
import type { QueueItem } from '@/lib/queue/types';

export function QueueSummary({ items }: { items: QueueItem[] }) {
  const totalMinor = items.reduce((sum, { transaction }) => sum + transaction.amountMinor, 0);
  const nextAction = items.some(hasStoppedRetrying)
    ? 'Tap Retry now to start sending again.'
    : 'Sending continues even after you sign out.';

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label">
        {formatCount(items.length, 'collection')} waiting
      </Text>
      <AmountText amountMinor={totalMinor} size="large" />
      <Text variant="small" color={colors.secondary}>
        Safe on this phone, so don’t enter anything again. {nextAction}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
