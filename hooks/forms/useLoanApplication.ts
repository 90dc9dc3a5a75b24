import type { UseFormReturn } from 'react-hook-form';

import { useApi } from '@/context/ServicesContext';
import { type FormPhotos, useFormPhotos } from '@/hooks/forms/useFormPhotos';
import { type Stepper, useStepperForm } from '@/hooks/forms/useStepperForm';
import { submitLoan } from '@/lib/api/applications';
import {
  createLoanValues,
  LOAN_FORM,
  loanSchema,
  type LoanValues,
  type ValidLoanValues,
} from '@/lib/forms/loanApplication';
import type { LoanPrefill } from '@/lib/forms/prefill';

export interface LoanApplication {
  form: UseFormReturn<LoanValues, unknown, ValidLoanValues>;
  stepper: Stepper;
  photos: FormPhotos;
}

export function useLoanApplication(prefill: LoanPrefill): LoanApplication {
  const { rejected } = prefill;
  const api = useApi();
  const photos = useFormPhotos(rejected?.documentUrls ?? []);
  const { form, stepper } = useStepperForm({
    definition: LOAN_FORM,
    schema: loanSchema,
    defaultValues: createLoanValues(prefill),
    rejected,
    sendSubmission: ({ merchant, documents, ...fields }, id) =>
      submitLoan(api, {
        id,
        ...fields,
        merchantId: merchant.id,
        documentUrls: documents.map(photos.queue.getUrl),
        correctionOf: rejected?.id,
      }),
  });
  return { form, stepper, photos };
}
