import { router } from 'expo-router';

import { BlockerBanners } from '@/components/approvals/BlockerBanners';
import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import { SubmissionOverview } from '@/components/submissions/SubmissionOverview';
import { SubmissionScreen } from '@/components/submissions/SubmissionScreen';
import { SubmissionSkeleton } from '@/components/submissions/SubmissionSkeleton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { useAgent } from '@/context/SessionContext';
import type { DecisionFlow } from '@/hooks/approvals/useDecisionFlow';
import { useScreenSize } from '@/hooks/useScreenSize';

export function ApprovalDetail({ flow }: { flow: DecisionFlow }) {
  const agent = useAgent();
  const { isShort, hasLargeText } = useScreenSize();
  const approval = flow.query.data;
  // Pinned banners would leave too little room for the details, so there they scroll with them.
  const areBlockersPinned = !isShort && !hasLargeText;

  function renderFooter() {
    if (flow.isFinished) return <Button label="Done" onPress={flow.goBack} />;
    if (approval?.submission.status !== 'submitted') return null;
    return (
      <>
        {areBlockersPinned ? <BlockerBanners approval={approval} /> : null}
        <DecisionButtons approval={approval} flow={flow} />
      </>
    );
  }

  return (
    <SubmissionScreen submission={approval?.submission} onBack={flow.goBack} footer={renderFooter()}>
      {approval && !areBlockersPinned ? <BlockerBanners approval={approval} /> : null}
      {flow.isFinished && approval?.submission.decidedBy !== agent.id ? (
        <Banner title="Another supervisor decided first." message="Your decision was not recorded." />
      ) : null}
      <QueryState
        query={flow.query}
        skeleton={<SubmissionSkeleton />}
        errorTitle="This submission could not be loaded"
      >
        {({ submission }) => (
          <SubmissionOverview
            submission={submission}
            onOpenSubmission={(id) => router.push(`/approvals/${id}`)}
          />
        )}
      </QueryState>
    </SubmissionScreen>
  );
}
