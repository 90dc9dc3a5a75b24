import { useLocalSearchParams } from 'expo-router';

import { ApprovalDetail } from '@/components/approvals/ApprovalDetail';
import { DecisionPinStep } from '@/components/approvals/DecisionPinStep';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useDecisionFlow } from '@/hooks/approvals/useDecisionFlow';

export default function ApprovalScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const flow = useDecisionFlow(id);
  const submission = flow.query.data?.submission;

  if (submission && flow.pendingDecision) {
    return <DecisionPinStep submission={submission} fields={flow.pendingDecision} flow={flow} />;
  }
  return (
    <>
      <ApprovalDetail flow={flow} />
      <DiscardSheet {...flow.discardSheet} title="Discard this rejection?" />
    </>
  );
}
