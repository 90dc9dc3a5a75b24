import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { QueuedCollectionCard } from '@/components/sync/QueuedCollectionCard';
import { QueueSummary } from '@/components/sync/QueueSummary';
import { UnreadableItemsNotice } from '@/components/sync/UnreadableItemsNotice';
import { spacing } from '@/constants/theme';
import type { QueueItem } from '@/lib/queue/types';

interface QueueListProps {
  items: QueueItem[];
  unreadableCount: number;
  isOnline: boolean;
}

export function QueueList({ items, unreadableCount, isOnline }: QueueListProps) {
  return (
    <FlashList
      data={items}
      extraData={isOnline}
      keyExtractor={(item) => item.id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <UnreadableItemsNotice unreadableCount={unreadableCount} />
          <QueueSummary items={items} />
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          <QueuedCollectionCard item={item} isOnline={isOnline} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  header: { gap: spacing.md },
  item: { paddingTop: spacing.md },
});
