import { StyleSheet, View } from 'react-native';

import { MatchSummary } from '@/components/history/MatchSummary';
import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import type { History } from '@/hooks/history/useHistory';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isConnectionError } from '@/lib/api/errors';

/** What precedes the rows: why they may be incomplete, and the count and sum of the matches. */
export function HistoryNotices({ history }: { history: History }) {
  const { list, summary, hasFilters } = history;
  const isOnline = useIsOnline();
  const isUnreachable = !isOnline || isConnectionError(list.error);
  const isStale = isUnreachable || list.error !== null;
  if (!isStale && !hasFilters) return null;

  return (
    <View style={styles.notices}>
      {isStale ? (
        <Banner
          tone="warning"
          icon={isUnreachable ? 'cloud-offline-outline' : undefined}
          title={isUnreachable ? 'You are offline.' : 'History could not be updated.'}
          message="Showing what is on this phone."
          action={isOnline ? { label: 'Retry', onPress: history.refresh } : undefined}
        />
      ) : null}
      {hasFilters && !list.isLoading ? (
        <MatchSummary summary={summary} loadedCount={list.transactions.length} isPartial={list.isPartial} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingTop: spacing.sm },
});
