import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useApi } from '@/context/ServicesContext';
import { type DuplicateCheck, useDuplicateCheck } from '@/hooks/forms/useDuplicateCheck';
import { type FormPhotos, useFormPhotos } from '@/hooks/forms/useFormPhotos';
import { type Stepper, useStepperForm } from '@/hooks/forms/useStepperForm';
import { findMerchantByRegistrationNo, type MerchantSummary, submitMerchant } from '@/lib/api/applications';
import {
  createMerchantValues,
  MERCHANT_FORM,
  merchantSchema,
  type MerchantValues,
  type ValidMerchantValues,
} from '@/lib/forms/merchantOnboarding';
import type { MerchantPrefill } from '@/lib/forms/prefill';

export interface MerchantOnboarding {
  form: UseFormReturn<MerchantValues, unknown, ValidMerchantValues>;
  stepper: Stepper;
  photos: FormPhotos;
}

export function useMerchantOnboarding(prefill: MerchantPrefill): MerchantOnboarding {
  const { rejected } = prefill;
  const api = useApi();
  const photos = useFormPhotos([rejected?.shopPhotoUrl]);
  const { form, stepper } = useStepperForm({
    definition: MERCHANT_FORM,
    schema: merchantSchema,
    defaultValues: createMerchantValues(prefill),
    rejected,
    sendSubmission: ({ owner, shopPhoto, position, ...fields }, id) =>
      submitMerchant(api, {
        id,
        ...fields,
        ...position,
        ownerCustomerId: owner.id,
        shopPhotoUrl: photos.queue.getUrl(shopPhoto),
        correctionOf: rejected?.id,
      }),
  });
  return { form, stepper, photos };
}

export function useMerchantDuplicateCheck({
  form,
  stepper,
}: MerchantOnboarding): DuplicateCheck<MerchantSummary> {
  const api = useApi();
  return useDuplicateCheck({
    keyPrefix: ['merchants'],
    identifier: useWatch({ control: form.control, name: 'registrationNo' }),
    ownId: stepper.submission.id,
    findHolder: (identifier) => findMerchantByRegistrationNo(api, identifier),
  });
}
