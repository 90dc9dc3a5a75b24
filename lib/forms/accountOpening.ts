import * as z from 'zod/mini';

import { amendRegistration, registerCustomer } from '@/lib/api/applications';
import type { ApiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import {
  createChoiceSchema,
  createDateOfBirthSchema,
  createIdentifierSchema,
  createTextSchema,
  FIELD_MESSAGES,
  optionalEmailSchema,
  phoneSchema,
  photoIdSchema,
} from '@/lib/forms/fields';
import type { OpeningPrefill } from '@/lib/forms/prefill';
import type { FormDefinition } from '@/lib/forms/types';

const openingShape = {
  idType: z.custom<Schemas['IdType']>(),
  idFrontPhoto: photoIdSchema,
  idBackPhoto: photoIdSchema,
  customerPhoto: photoIdSchema,
  product: createChoiceSchema<Schemas['Product']>('Choose an account.'),
};

export function createNewCustomerSchema(getToday: () => string) {
  return z.object({
    ...openingShape,
    fullName: createTextSchema('Enter the customer’s name.', 100).check(
      z.regex(/\p{L}/u, FIELD_MESSAGES.invalid_name),
    ),
    phone: phoneSchema,
    dateOfBirth: createDateOfBirthSchema(getToday),
    address: createTextSchema('Enter the customer’s address.', 200),
    email: optionalEmailSchema,
    idNumber: createIdentifierSchema('Enter the number on the document.'),
  });
}

/** The bank already holds the personal details, so whatever was typed for them is neither checked nor sent. */
export const existingCustomerSchema = z.object({
  ...openingShape,
  fullName: z.string(),
  phone: z.string(),
  dateOfBirth: z.string(),
  address: z.string(),
  email: z.string(),
  idNumber: z.string(),
});

export type OpeningValues = z.input<typeof existingCustomerSchema>;
export type ValidOpeningValues = z.output<typeof existingCustomerSchema>;

export const OPENING_FORM: FormDefinition<OpeningValues> = {
  title: 'Open account',
  steps: [
    { label: 'Personal details', fields: ['fullName', 'phone', 'dateOfBirth', 'address', 'email'] },
    { label: 'Identity', fields: ['idType', 'idNumber', 'idFrontPhoto', 'idBackPhoto'] },
    { label: 'Photo and account', fields: ['customerPhoto', 'product'] },
  ],
  errorFields: {
    duplicate_customer: 'idNumber',
    idFrontUrl: 'idFrontPhoto',
    idBackUrl: 'idBackPhoto',
    photoUrl: 'customerPhoto',
  },
};

export function createOpeningValues({ customer, rejected }: OpeningPrefill): OpeningValues {
  const summary = rejected?.customer ?? customer;
  const details = rejected?.personalDetails ?? customer?.details;
  return {
    fullName: summary?.fullName ?? '',
    phone: summary?.phone ?? '',
    dateOfBirth: details?.dateOfBirth ?? '',
    address: details?.address ?? '',
    email: details?.email ?? '',
    idType: details?.idType ?? 'national_id',
    idNumber: summary?.idNumber ?? '',
    idFrontPhoto: rejected?.idFrontUrl ?? '',
    idBackPhoto: rejected?.idBackUrl ?? '',
    customerPhoto: rejected?.photoUrl ?? '',
    product: rejected?.product ?? null,
  };
}

export function getCustomerFields(values: ValidOpeningValues): Schemas['CustomerFields'] {
  const { fullName, phone, dateOfBirth, address, email, idType, idNumber } = values;
  return { fullName, phone, dateOfBirth, address, email: email || null, idType, idNumber };
}

/** Registers the customer under `id`, or applies the edits made since an earlier attempt stored them. */
export async function saveCustomer(
  api: ApiClient,
  id: string,
  fields: Schemas['CustomerFields'],
): Promise<void> {
  try {
    await registerCustomer(api, { id, ...fields });
  } catch (error) {
    if (!hasErrorCode(error, 'id_conflict')) throw error;
    await amendRegistration(api, id, fields);
  }
}
