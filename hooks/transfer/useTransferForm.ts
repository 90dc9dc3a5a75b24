import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useApi } from '@/context/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { RequestError } from '@/lib/api/errors';
import { checkTransfer } from '@/lib/api/transactions';
import { getRefusalMessage } from '@/lib/payments/messages';
import {
  REFUSAL_FIELDS,
  type TransferFormInput,
  type TransferFormOutput,
  transferSchema,
} from '@/lib/transfers/form';
import type { TransferDraft } from '@/lib/transfers/transferService';

type TransferSource = Pick<TransferDraft, 'customer' | 'account'>;

/** Calls `onChecked` only for a transfer that the server would accept, so refusals precede the PIN. */
export function useTransferForm(
  initialDraft: TransferDraft | undefined,
  onChecked: (draft: TransferDraft) => void,
) {
  const api = useApi();
  const { formatMoney } = useFormatters();
  const { control, formState, handleSubmit, setError, clearErrors } = useForm<
    TransferFormInput,
    unknown,
    TransferFormOutput
  >({
    resolver: zodResolver(transferSchema),
    defaultValues: {
      toAccount: initialDraft?.toAccount ?? '',
      amountMinor: initialDraft?.amountMinor ?? null,
      reference: initialDraft?.reference ?? '',
    },
  });

  async function checkValues(source: TransferSource, values: TransferFormOutput): Promise<void> {
    const { toAccount, amountMinor } = values;
    try {
      const { holderName } = await checkTransfer(api, {
        fromAccount: source.account.accountNumber,
        toAccount,
        amountMinor,
      });
      onChecked({ ...source, ...values, holderName });
    } catch (error) {
      const fieldName =
        error instanceof RequestError && error.errorCode ? REFUSAL_FIELDS[error.errorCode] : undefined;
      setError(fieldName ?? 'root.check', { message: getRefusalMessage(error, formatMoney) });
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    isChecking: formState.isSubmitting,
    formError: formState.errors.root?.check?.message,
    clearErrors: () => clearErrors(),
    submit: (source: TransferSource) => handleSubmit((values) => checkValues(source, values))(),
  };
}
