import { useState } from 'react';

import { type Selection, useAccountSelection } from '@/hooks/payment/useAccountSelection';
import { usePaymentId } from '@/hooks/payment/usePaymentId';
import { useSendTransfer } from '@/hooks/transfer/useSendTransfer';
import { useTransferForm } from '@/hooks/transfer/useTransferForm';
import { useUnconfirmedTransfer } from '@/hooks/transfer/useUnconfirmedTransfer';
import { useStepBack } from '@/hooks/useStepBack';
import type { RequestError } from '@/lib/api/errors';
import type { Transaction } from '@/lib/api/types';
import type { ApprovedTransfer, TransferDraft } from '@/lib/transfers/transferService';

type Step =
  | { name: 'entry' }
  | { name: 'confirm'; draft: TransferDraft }
  | { name: 'pin'; draft: TransferDraft; id: string }
  | { name: 'unknown'; transfer: ApprovedTransfer; isRechecked: boolean }
  | { name: 'refused'; draft: TransferDraft; error: RequestError }
  | { name: 'receipt'; transaction: Transaction };

export type TransferFlowState = ReturnType<typeof useTransferFlow>;

/** Resumes an unconfirmed transfer if there is one: no other can start until its outcome is known. */
export function useTransferFlow(initialSelection: Selection | undefined) {
  const [resumed] = useState(useUnconfirmedTransfer());
  const [step, setStep] = useState<Step>(
    resumed ? { name: 'unknown', transfer: resumed, isRechecked: false } : { name: 'entry' },
  );
  const selection = useAccountSelection(
    resumed ? { customer: resumed.draft.customer, accountId: resumed.draft.account.id } : initialSelection,
  );
  const form = useTransferForm(resumed?.draft, (draft) => setStep({ name: 'confirm', draft }));
  const getPaymentId = usePaymentId(resumed?.id);
  const sending = useSendTransfer();

  function editTransfer(): void {
    setStep({ name: 'entry' });
  }

  async function sendTransfer(transfer: ApprovedTransfer): Promise<void> {
    const outcome = await sending.mutateAsync(transfer);
    if (outcome.kind === 'posted') setStep({ name: 'receipt', transaction: outcome.transaction });
    else if (outcome.kind === 'refused')
      setStep({ name: 'refused', draft: transfer.draft, error: outcome.error });
    else setStep({ name: 'unknown', transfer, isRechecked: step.name === 'unknown' });
  }

  function getPreviousStepAction(): (() => void) | undefined {
    switch (step.name) {
      case 'entry':
        return selection.undoChoice;
      case 'confirm':
      case 'refused':
        return editTransfer;
      case 'pin':
        return () => setStep({ name: 'confirm', draft: step.draft });
      case 'unknown':
      case 'receipt':
        return undefined;
    }
  }

  const navigation = useStepBack({
    onPreviousStep: getPreviousStepAction(),
    hasUnsavedInput: step.name === 'entry' && form.isDirty,
    isBusy: sending.isPending || form.isChecking,
  });

  return {
    step,
    navigation,
    selection,
    form,
    isSending: sending.isPending,
    editTransfer,
    confirmDraft: (draft: TransferDraft) => setStep({ name: 'pin', draft, id: getPaymentId() }),
    sendTransfer,
  };
}
