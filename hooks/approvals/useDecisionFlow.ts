import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { invalidateTopics } from '@/context/queryClient';
import { useApi } from '@/context/ServicesContext';
import { useStepBack } from '@/hooks/useStepBack';
import {
  type Approval,
  type DecisionFields,
  type DecisionRequest,
  getApproval,
  postDecision,
} from '@/lib/api/approvals';
import type { Topic } from '@/lib/live/topics';

const TOPICS_CHANGED_BY_DECISION: Topic[] = ['approvals', 'submissions', 'merchants', 'cash', 'transactions'];

function usePostDecision(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  return useMutation({
    mutationFn: (request: DecisionRequest) => postDecision(api, id, request),
    onSuccess(submission) {
      haptics.playFeedback('success');
      queryClient.setQueryData<Approval>(['approvals', 'detail', id], { submission, blockers: [] });
      // Only for a new account, because this also downloads the customer cache.
      if (submission.kind === 'account_opening' && submission.accountNumber) {
        void queryClient.invalidateQueries({ queryKey: ['customers'] });
      }
    },
    // After a failure too: another supervisor may have decided, or only the response was lost.
    onSettled() {
      void invalidateTopics(queryClient, TOPICS_CHANGED_BY_DECISION);
    },
  });
}

/** One approval, and the steps of deciding it: the detail, a reason for a rejection, then the PIN. */
export function useDecisionFlow(id: string) {
  const api = useApi();
  const query = useQuery({ queryKey: ['approvals', 'detail', id], queryFn: () => getApproval(api, id) });
  const mutation = usePostDecision(id);
  const [decision, setDecision] = useState<DecisionFields | null>(null);
  const [rejectionReason, setRejectionReason] = useState('');
  const [countedAmountMinor, setCountedAmountMinor] = useState<number | null>(null);

  const isSubmitted = query.data?.submission.status === 'submitted';
  const pendingDecision = isSubmitted ? decision : null;
  const { goBack, discardSheet } = useStepBack({
    onPreviousStep: pendingDecision ? () => setDecision(null) : undefined,
    hasUnsavedInput: isSubmitted && rejectionReason.trim() !== '',
    isBusy: mutation.isPending,
  });

  return {
    query,
    /** The decision that waits for the PIN. */
    pendingDecision,
    /** True when the submission became decided, by anyone, after this supervisor started a decision. */
    isFinished: decision !== null && !isSubmitted,
    rejectionReason,
    setRejectionReason,
    countedAmountMinor,
    setCountedAmountMinor,
    startDecision: setDecision,
    sendDecision: mutation.mutateAsync,
    goBack,
    discardSheet,
  };
}

export type DecisionFlow = ReturnType<typeof useDecisionFlow>;
