import { router } from 'expo-router';

import { getKindView } from '@/components/submissions/kinds';
import { Button } from '@/components/ui/Button';
import type { SubmissionDetail } from '@/lib/api/submissions';

/** The button for what the agent does next with a submission, or null when there is nothing to do. */
export function renderNextAction(submission: SubmissionDetail, agentId: string) {
  const { id, status, correctionId } = submission;
  const { correctionPath } = getKindView(submission.kind);

  if (status === 'rejected' && correctionPath && !correctionId && submission.agentId === agentId) {
    return (
      <Button
        label="Correct and resubmit"
        onPress={() => router.push({ pathname: correctionPath, params: { correctionOf: id } })}
      />
    );
  }
  if (status === 'approved' && submission.kind === 'account_opening') {
    return (
      <Button
        label="Collect cash"
        onPress={() => router.push(`/collect?customerId=${submission.customerId}`)}
      />
    );
  }
  if (status === 'approved' && submission.kind === 'merchant') {
    return (
      <Button label="Apply for a loan" onPress={() => router.push(`/loan-application?merchantId=${id}`)} />
    );
  }
  if (status === 'rejected' && submission.kind === 'handover' && submission.agentId === agentId) {
    return <Button label="Go to Cash handover" onPress={() => router.navigate('/cash')} />;
  }
  return null;
}
