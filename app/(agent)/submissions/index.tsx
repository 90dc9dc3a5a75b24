import { useState } from 'react';

import { NoSubmissions } from '@/components/submissions/NoSubmissions';
import { OwnSubmissionRow } from '@/components/submissions/OwnSubmissionRow';
import { StatusFilter } from '@/components/submissions/StatusFilter';
import { SubmissionList } from '@/components/submissions/SubmissionList';
import { Screen } from '@/components/ui/Screen';
import { useSubmissionList } from '@/hooks/submissions/useSubmissionList';
import type { SubmissionStatus } from '@/lib/api/submissions';

export default function SubmissionsScreen() {
  const [status, setStatus] = useState<SubmissionStatus>();
  const pages = useSubmissionList({ status });
  const hasNoSubmissions = !status && pages.data?.length === 0;

  return (
    <Screen title="My submissions" isScrollable={false}>
      {hasNoSubmissions ? null : <StatusFilter status={status} onChange={setStatus} />}
      <SubmissionList
        key={status}
        pages={pages}
        emptyState={<NoSubmissions status={status} onShowAll={() => setStatus(undefined)} />}
        renderRow={(submission, position) => <OwnSubmissionRow submission={submission} position={position} />}
      />
    </Screen>
  );
}
