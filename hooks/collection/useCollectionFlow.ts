import { useState } from 'react';

import { useCollectionLocation } from '@/hooks/collection/useCollectionLocation';
import { type Selection, useAccountSelection } from '@/hooks/payment/useAccountSelection';
import { usePaymentId } from '@/hooks/payment/usePaymentId';
import { useSubmitCollection } from '@/hooks/queue/useSubmitCollection';
import { useStepBack } from '@/hooks/useStepBack';
import type { AccountSummary, CustomerSummary, Transaction } from '@/lib/api/types';

export interface CollectionPrefill {
  selection?: Selection;
  /** The failed or reversed collection whose cash this one records. */
  original?: Transaction;
}

export interface CollectionDraft {
  customer: CustomerSummary;
  account: AccountSummary;
  amountMinor: number;
  reference: string;
}

type Step =
  | { name: 'entry' }
  | { name: 'confirm'; draft: CollectionDraft }
  | { name: 'pin'; draft: CollectionDraft; id: string }
  | { name: 'receipt'; transaction: Transaction };

export type CollectionFlowState = ReturnType<typeof useCollectionFlow>;

export function useCollectionFlow({ selection: initialSelection, original }: CollectionPrefill) {
  const selection = useAccountSelection(initialSelection);
  const location = useCollectionLocation();
  const getPaymentId = usePaymentId();
  const submission = useSubmitCollection();
  const [step, setStep] = useState<Step>({ name: 'entry' });
  const [amountMinor, setAmountMinor] = useState(original?.amountMinor ?? null);
  const [reference, setReference] = useState(original?.reference ?? '');

  function getPreviousStepAction(): (() => void) | undefined {
    switch (step.name) {
      case 'entry':
        return selection.undoChoice;
      case 'confirm':
        return () => setStep({ name: 'entry' });
      case 'pin':
        return () => setStep({ name: 'confirm', draft: step.draft });
      case 'receipt':
        return undefined;
    }
  }

  async function submitWithPin(id: string, draft: CollectionDraft, pin: string): Promise<void> {
    const transaction = await submission.mutateAsync({
      ...draft,
      id,
      pin,
      position: location.position,
      originalTransactionId: original?.id,
    });
    setStep({ name: 'receipt', transaction });
  }

  const isEdited =
    amountMinor !== (original?.amountMinor ?? null) || reference !== (original?.reference ?? '');
  const navigation = useStepBack({
    onPreviousStep: getPreviousStepAction(),
    hasUnsavedInput: isEdited && step.name !== 'receipt',
    isBusy: submission.isPending,
  });

  return {
    step,
    navigation,
    selection,
    location,
    original,
    amountMinor,
    setAmountMinor,
    reference,
    setReference,
    reviewDraft: (draft: CollectionDraft) => setStep({ name: 'confirm', draft }),
    confirmDraft: (draft: CollectionDraft) => setStep({ name: 'pin', draft, id: getPaymentId() }),
    submitWithPin,
  };
}
