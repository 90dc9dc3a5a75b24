import { router, useLocalSearchParams } from 'expo-router';

import { renderNextAction } from '@/components/submissions/nextAction';
import { SubmissionOverview } from '@/components/submissions/SubmissionOverview';
import { SubmissionScreen } from '@/components/submissions/SubmissionScreen';
import { SubmissionSkeleton } from '@/components/submissions/SubmissionSkeleton';
import { Banner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { useAgent } from '@/context/SessionContext';
import { useSubmission } from '@/hooks/submissions/useSubmission';

export default function OwnSubmissionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const agent = useAgent();
  const query = useSubmission(id);

  return (
    <SubmissionScreen submission={query.data} footer={query.data && renderNextAction(query.data, agent.id)}>
      {query.data?.status === 'submitted' ? (
        <Banner icon="time-outline" message="Waiting for a supervisor’s decision." />
      ) : null}
      <QueryState
        query={query}
        skeleton={<SubmissionSkeleton />}
        errorTitle="This submission could not be loaded"
      >
        {(submission) => (
          <SubmissionOverview
            submission={submission}
            onOpenSubmission={(relatedId) => router.push(`/submissions/${relatedId}`)}
          />
        )}
      </QueryState>
    </SubmissionScreen>
  );
}
