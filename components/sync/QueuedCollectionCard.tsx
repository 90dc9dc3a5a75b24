import { StyleSheet, View } from 'react-native';

import { TransactionRow } from '@/components/history/TransactionRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { getSyncErrorMessage } from '@/lib/api/errorMessages';
import { hasStoppedRetrying, MAX_ATTEMPT_COUNT } from '@/lib/queue/retry';
import type { QueueItem } from '@/lib/queue/types';

function describeAttempts(item: QueueItem, isOnline: boolean): string {
  if (hasStoppedRetrying(item)) return `Stopped after ${item.attempts} attempts`;
  if (item.attempts > 0) return `${item.attempts} of ${MAX_ATTEMPT_COUNT} attempts failed`;
  return isOnline ? 'Sending…' : 'Waiting for a connection';
}

export function QueuedCollectionCard({ item, isOnline }: { item: QueueItem; isOnline: boolean }) {
  const attemptsColor = hasStoppedRetrying(item) ? colors.danger : colors.secondary;
  return (
    <ListGroup>
      <TransactionRow hasDate transaction={item.transaction} />
      <View style={styles.status}>
        <Text variant="label" color={attemptsColor}>
          {describeAttempts(item, isOnline)}
        </Text>
        {item.lastError ? (
          <Text variant="small" color={colors.secondary}>
            Last error: {getSyncErrorMessage(item.lastError)}
          </Text>
        ) : null}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
});
