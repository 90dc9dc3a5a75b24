import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { invalidateTopics } from '@/context/queryClient';
import { useApi } from '@/context/ServicesContext';
import { isConnectionError } from '@/lib/api/errors';
import { type SubmitOutcome, submitOnce } from '@/lib/forms/submitOnce';

export interface Submission {
  id: string;
  isPending: boolean;
  outcome: SubmitOutcome | null;
  /** An error that belongs to no field. */
  error: Error | null;
  /** Whether an attempt ended without an answer, so that the bank may hold the submission. */
  hasUnansweredAttempt: boolean;
}

const CHANGED_TOPICS = ['submissions', 'approvals', 'customers', 'merchants'] as const;

/** Sends a form under one id. `showFieldErrors` returns whether it found a field for the error. */
export function useSubmit<Output>(
  sendSubmission: (values: Output, id: string) => Promise<unknown>,
  showFieldErrors: (error: unknown) => boolean,
): { submission: Submission; submitValues(values: Output): void; clearError(): void } {
  const api = useApi();
  const queryClient = useQueryClient();
  const { crypto, haptics } = useAdapters();
  const [id] = useState(() => crypto.createUuid());
  const [error, setError] = useState<Error | null>(null);
  const [hasUnansweredAttempt, setHasUnansweredAttempt] = useState(false);
  const clearError = () => setError(null);

  const { mutate, data, isPending } = useMutation({
    mutationFn: (values: Output) => submitOnce(api, id, () => sendSubmission(values, id)),
    onMutate: clearError,
    onSuccess: () => haptics.playFeedback('success'),
    onError(submitError) {
      haptics.playFeedback('error');
      if (isConnectionError(submitError)) setHasUnansweredAttempt(true);
      if (!showFieldErrors(submitError)) setError(submitError);
    },
    // A refusal also shows that cached data, such as a duplicate check, is out of date.
    onSettled(_outcome, submitError) {
      if (isConnectionError(submitError)) return;
      void invalidateTopics(queryClient, CHANGED_TOPICS);
    },
  });

  return {
    submission: { id, isPending, outcome: data ?? null, error, hasUnansweredAttempt },
    submitValues: (values) => mutate(values),
    clearError,
  };
}
