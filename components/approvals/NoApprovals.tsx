import type { ApprovalFilterValues } from '@/components/approvals/ApprovalFilters';
import { getKindView } from '@/components/submissions/kinds';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoApprovals({ filters: { isDecided, kind } }: { filters: ApprovalFilterValues }) {
  const subject = kind ? `No ${getKindView(kind).pluralLabel.toLowerCase()}` : 'Nothing';
  if (isDecided) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={`${subject} decided yet`}
        message="What supervisors approve or reject is kept here."
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={`${subject} waiting`}
      message="New submissions appear here as soon as agents send them."
    />
  );
}
