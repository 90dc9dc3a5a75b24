import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import type { SubmissionStatus } from '@/lib/api/submissions';

const FILTERED_TITLES: Record<SubmissionStatus, string> = {
  submitted: 'Nothing waiting for a decision',
  approved: 'Nothing approved yet',
  rejected: 'Nothing rejected',
};

export function NoSubmissions({ status, onShowAll }: { status?: SubmissionStatus; onShowAll(): void }) {
  if (status) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={FILTERED_TITLES[status]}
        action={{ label: 'Show all', variant: 'secondary', onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="file-tray-outline"
      title="No submissions yet"
      message="Accounts, merchants and loans that you send for approval will appear here."
      action={{ label: 'Open account', onPress: () => router.push('/open-account') }}
    />
  );
}
