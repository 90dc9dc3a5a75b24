import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { invalidateTopics } from '@/context/queryClient';
import { useApi } from '@/context/ServicesContext';
import { usePaymentId } from '@/hooks/payment/usePaymentId';
import { useStepBack } from '@/hooks/useStepBack';
import { type CashRequest, type CashRequestResult, sendCashRequest } from '@/lib/cash/requests';
import type { Topic } from '@/lib/live/topics';

const TOPICS_CHANGED_BY_REQUEST: Topic[] = ['cash', 'submissions', 'approvals'];

export interface CashRequestDraft {
  request: CashRequest;
  amountMinor: number;
  /** False when a supervisor makes the request for another agent. */
  isOwn: boolean;
  /** Completes "Enter your PIN". */
  purpose: string;
}

type Step =
  | { name: 'entry' }
  | { name: 'confirm' | 'pin'; draft: CashRequestDraft }
  | { name: 'sent'; result: CashRequestResult };

interface CashRequestOptions {
  hasUnsavedInput: boolean;
  hasConfirmStep?: boolean;
}

export type CashRequestFlow = ReturnType<typeof useCashRequestFlow>;

/** The steps of a handover, reversal or cash return. Every attempt of one flow sends the same id. */
export function useCashRequestFlow({ hasUnsavedInput, hasConfirmStep = false }: CashRequestOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  const getRequestId = usePaymentId();
  const [step, setStep] = useState<Step>({ name: 'entry' });

  const mutation = useMutation({
    mutationFn: ({ draft, pinProof }: { draft: CashRequestDraft; pinProof: string }) =>
      sendCashRequest(api, draft.request, { id: getRequestId(), pinProof }, draft.isOwn),
    onSuccess(result) {
      haptics.playFeedback('success');
      setStep({ name: 'sent', result });
    },
    // After a failure too: only the response may have been lost.
    onSettled() {
      void invalidateTopics(queryClient, TOPICS_CHANGED_BY_REQUEST);
    },
  });

  function getPreviousStep(): Step | null {
    if (step.name === 'entry' || step.name === 'sent') return null;
    return step.name === 'pin' && hasConfirmStep ? { ...step, name: 'confirm' } : { name: 'entry' };
  }

  const previousStep = getPreviousStep();
  const navigation = useStepBack({
    onPreviousStep: previousStep ? () => setStep(previousStep) : undefined,
    hasUnsavedInput: hasUnsavedInput && step.name !== 'sent',
    isBusy: mutation.isPending,
  });

  return {
    step,
    stepCount: hasConfirmStep ? 3 : 2,
    navigation,
    reviewDraft: (draft: CashRequestDraft) => setStep({ name: hasConfirmStep ? 'confirm' : 'pin', draft }),
    confirmDraft: (draft: CashRequestDraft) => setStep({ name: 'pin', draft }),
    sendDraft: mutation.mutateAsync,
  };
}
