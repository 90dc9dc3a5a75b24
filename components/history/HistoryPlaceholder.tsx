import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { History } from '@/hooks/history/useHistory';

/** The body of History while it has no rows. */
export function HistoryPlaceholder({ history }: { history: History }) {
  const router = useRouter();
  const { list, scope, hasFilters, clearFilters, refresh } = history;

  if (list.isLoading) return <SkeletonList rowCount={7} />;
  if (list.isPartial) {
    return <ErrorState error={list.error} title="History could not be loaded" onRetry={refresh} />;
  }
  if (hasFilters) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches these filters"
        message="Remove a filter, or clear them all."
        action={{ label: 'Clear filters', onPress: clearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title="No transactions yet"
      message={`${scope === 'branch' ? 'Your branch’s' : 'Your'} collections and transfers will appear here.`}
      action={{ label: 'Collect cash', onPress: () => router.push('/collect') }}
    />
  );
}
