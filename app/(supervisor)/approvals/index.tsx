import { useState } from 'react';

import { ApprovalFilters, type ApprovalFilterValues } from '@/components/approvals/ApprovalFilters';
import { ApprovalRow } from '@/components/approvals/ApprovalRow';
import { NoApprovals } from '@/components/approvals/NoApprovals';
import { SubmissionList } from '@/components/submissions/SubmissionList';
import { Screen } from '@/components/ui/Screen';
import { useApprovalList } from '@/hooks/submissions/useSubmissionList';

export default function ApprovalsScreen() {
  const [filters, setFilters] = useState<ApprovalFilterValues>({ isDecided: false });
  const pages = useApprovalList(filters);

  return (
    <Screen
      title="Approvals"
      subtitle={filters.isDecided ? 'Latest first' : 'Oldest first'}
      isScrollable={false}
    >
      <ApprovalFilters filters={filters} onChange={setFilters} />
      <SubmissionList
        key={`${filters.isDecided}-${filters.kind}`}
        pages={pages}
        emptyState={<NoApprovals filters={filters} />}
        renderRow={(submission, position) => <ApprovalRow submission={submission} position={position} />}
      />
    </Screen>
  );
}
