import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { getRowPosition, type RowPosition } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/constants/theme';
import type { SubmissionPages } from '@/hooks/submissions/useSubmissionList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { SubmissionSummary } from '@/lib/api/submissions';

interface SubmissionListProps {
  pages: SubmissionPages;
  emptyState: ReactNode;
  renderRow(submission: SubmissionSummary, position: RowPosition): ReactElement;
}

function StaleListNotice({ pages }: { pages: SubmissionPages }) {
  if (!pages.isRefetchError) return null;
  return (
    <View style={styles.header}>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="This list may be out of date."
        action={{ label: 'Retry', onPress: () => void pages.refetch() }}
      />
    </View>
  );
}

function NextPageState({ pages }: { pages: SubmissionPages }) {
  if (!pages.hasNextPage) return null;
  return (
    <View style={styles.footer}>
      {pages.isFetchNextPageError ? (
        <Banner
          tone="warning"
          message="The rest of the list could not be loaded."
          action={{ label: 'Retry', onPress: () => void pages.fetchNextPage() }}
        />
      ) : (
        <SkeletonList rowCount={2} />
      )}
    </View>
  );
}

export function SubmissionList({ pages, emptyState, renderRow }: SubmissionListProps) {
  const refreshProps = usePullToRefresh(pages.refetch);
  const submissions = pages.data ?? [];

  const refreshControl = <RefreshControl {...refreshProps} />;

  if (submissions.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        <StaleListNotice pages={pages} />
        <QueryState query={pages} errorTitle="This list could not be loaded">
          {() => emptyState}
        </QueryState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      testID="submission-list"
      data={submissions}
      renderItem={({ item, index }) => renderRow(item, getRowPosition(index, submissions.length))}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<StaleListNotice pages={pages} />}
      ListFooterComponent={<NextPageState pages={pages} />}
      onEndReached={() => pages.hasNextPage && !pages.isFetchNextPageError && void pages.fetchNextPage()}
      onEndReachedThreshold={1}
      // Otherwise a row inserted at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  placeholder: { flexGrow: 1 },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
