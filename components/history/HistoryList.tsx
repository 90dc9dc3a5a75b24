import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { HistoryNotices } from '@/components/history/HistoryNotices';
import { HistoryPlaceholder } from '@/components/history/HistoryPlaceholder';
import { TransactionRow } from '@/components/history/TransactionRow';
import { Banner } from '@/components/ui/Banner';
import { getRowPosition } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/constants/theme';
import type { History } from '@/hooks/history/useHistory';
import type { TransactionList } from '@/hooks/history/useTransactionList';
import { useFormatters } from '@/hooks/useFormatters';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { groupByBusinessDate, type HistoryItem } from '@/lib/history/dayGroups';

function DayHeading({ businessDate }: { businessDate: string }) {
  const { formatDayLabel } = useFormatters();
  return (
    <View style={styles.dayHeading}>
      <SectionHeader title={formatDayLabel(businessDate)} />
    </View>
  );
}

function renderItem({ item }: ListRenderItemInfo<HistoryItem>) {
  if (item.kind === 'day') return <DayHeading businessDate={item.businessDate} />;
  return (
    <TransactionRow
      transaction={item.transaction}
      position={getRowPosition(item.indexInDay, item.dayRowCount)}
    />
  );
}

function ListFooter({ list }: { list: TransactionList }) {
  if (!list.hasNextPage && !list.isLoading) return null;
  return (
    <View style={styles.footer}>
      {list.nextPageError || list.error ? (
        <Banner
          tone="warning"
          message="Older transactions could not be loaded."
          action={{ label: 'Retry', onPress: list.loadNextPage }}
        />
      ) : (
        <SkeletonList rowCount={2} />
      )}
    </View>
  );
}

export function HistoryList({ history }: { history: History }) {
  const { list } = history;
  const refreshProps = usePullToRefresh(history.refresh);
  const [isAtTop, setIsAtTop] = useState(true);
  // Beneath another screen the list may have no height, which counts as having reached its end.
  const canLoadNextPage = useIsFocused() && list.hasNextPage && !list.nextPageError;

  const refreshControl = <RefreshControl {...refreshProps} />;

  if (list.transactions.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        <HistoryPlaceholder history={history} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      testID="history-list"
      data={groupByBusinessDate(list.transactions)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      ListHeaderComponent={<HistoryNotices history={history} />}
      ListFooterComponent={<ListFooter list={list} />}
      onEndReached={canLoadNextPage ? list.loadNextPage : undefined}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // A new row appears at the top, and does not move the rows of someone who has scrolled.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={(event) => setIsAtTop(event.nativeEvent.contentOffset.y <= 0)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  placeholder: { flexGrow: 1, paddingTop: spacing.sm },
  dayHeading: { paddingVertical: spacing.sm },
  footer: { paddingTop: spacing.md },
});
