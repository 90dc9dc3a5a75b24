import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useAdapters } from '@/context/AdaptersContext';
import { useApi } from '@/context/ServicesContext';
import { type DuplicateCheck, useDuplicateCheck } from '@/hooks/forms/useDuplicateCheck';
import { type FormPhotos, useFormPhotos } from '@/hooks/forms/useFormPhotos';
import { type Stepper, useStepperForm } from '@/hooks/forms/useStepperForm';
import { useFormatters } from '@/hooks/useFormatters';
import { findCustomerByDocument, submitAccountOpening } from '@/lib/api/applications';
import type { CustomerSummary } from '@/lib/api/types';
import {
  createNewCustomerSchema,
  createOpeningValues,
  existingCustomerSchema,
  getCustomerFields,
  OPENING_FORM,
  type OpeningValues,
  saveCustomer,
  type ValidOpeningValues,
} from '@/lib/forms/accountOpening';
import type { OpeningPrefill } from '@/lib/forms/prefill';

export interface AccountOpening {
  form: UseFormReturn<OpeningValues, unknown, ValidOpeningValues>;
  stepper: Stepper;
  photos: FormPhotos;
  isCorrection: boolean;
  /** The id of the customer whose details are typed into this form. */
  ownCustomerId: string;
  /** Set when the account is for a customer whose details the form cannot change. */
  existingCustomer: CustomerSummary | null;
  continueWithCustomer(customer: CustomerSummary): void;
  /** Undoes `continueWithCustomer`. Undefined when the form was opened for that customer. */
  clearExistingCustomer?(): void;
}

export function useAccountOpening(prefill: OpeningPrefill): AccountOpening {
  const { rejected } = prefill;
  const api = useApi();
  const { crypto } = useAdapters();
  const { getToday } = useFormatters();
  const photos = useFormPhotos([rejected?.idFrontUrl, rejected?.idBackUrl, rejected?.photoUrl]);
  const [ownCustomerId] = useState(() => rejected?.customerId ?? crypto.createUuid());
  const [matchedCustomer, setMatchedCustomer] = useState<CustomerSummary | null>(null);
  const presetCustomer = rejected && !rejected.canCorrectCustomer ? rejected.customer : prefill.customer;
  const existingCustomer = presetCustomer ?? matchedCustomer;

  async function sendSubmission(values: ValidOpeningValues, id: string): Promise<void> {
    const fields = existingCustomer ? undefined : getCustomerFields(values);
    if (fields && !rejected) await saveCustomer(api, ownCustomerId, fields);
    await submitAccountOpening(api, {
      id,
      customerId: existingCustomer?.id ?? ownCustomerId,
      product: values.product,
      idFrontUrl: photos.queue.getUrl(values.idFrontPhoto),
      idBackUrl: photos.queue.getUrl(values.idBackPhoto),
      photoUrl: photos.queue.getUrl(values.customerPhoto),
      ...(rejected && { correctionOf: rejected.id, customer: fields }),
    });
  }

  const { form, stepper } = useStepperForm({
    definition: OPENING_FORM,
    schema: existingCustomer ? existingCustomerSchema : createNewCustomerSchema(getToday),
    defaultValues: createOpeningValues(prefill),
    rejected,
    sendSubmission,
  });

  return {
    form,
    stepper,
    photos,
    isCorrection: rejected !== undefined,
    ownCustomerId,
    existingCustomer,
    continueWithCustomer: setMatchedCustomer,
    clearExistingCustomer: matchedCustomer ? () => setMatchedCustomer(null) : undefined,
  };
}

export function useCustomerDuplicateCheck({
  form: { control },
  ownCustomerId,
  existingCustomer,
}: AccountOpening): DuplicateCheck<CustomerSummary> {
  const api = useApi();
  const [idType, idNumber] = useWatch({ control, name: ['idType', 'idNumber'] });
  return useDuplicateCheck({
    keyPrefix: ['customers', idType],
    identifier: existingCustomer ? '' : idNumber,
    ownId: ownCustomerId,
    findHolder: (identifier) => findCustomerByDocument(api, { idType, idNumber: identifier }),
  });
}
