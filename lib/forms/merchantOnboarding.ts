import * as z from 'zod/mini';

import type { Position } from '@/lib/adapters';
import type { CustomerSummary, Schemas } from '@/lib/api/types';
import {
  createChoiceSchema,
  createIdentifierSchema,
  createTextSchema,
  photoIdSchema,
} from '@/lib/forms/fields';
import type { MerchantPrefill } from '@/lib/forms/prefill';
import type { FormDefinition } from '@/lib/forms/types';

export const merchantSchema = z.object({
  businessName: createTextSchema('Enter the business’s name.', 100),
  registrationNo: createIdentifierSchema('Enter the registration number.'),
  category: createChoiceSchema<Schemas['MerchantCategory']>('Choose a category.'),
  owner: createChoiceSchema<CustomerSummary>('Choose the owner.'),
  settlementAccount: createChoiceSchema<string>('Choose the settlement account.'),
  shopPhoto: photoIdSchema,
  position: createChoiceSchema<Position>('The shop’s location is needed.'),
});

export type MerchantValues = z.input<typeof merchantSchema>;
export type ValidMerchantValues = z.output<typeof merchantSchema>;

export const MERCHANT_FORM: FormDefinition<MerchantValues> = {
  title: 'Onboard merchant',
  steps: [
    { label: 'Business', fields: ['businessName', 'registrationNo', 'category'] },
    { label: 'Owner', fields: ['owner', 'settlementAccount'] },
    { label: 'Shop', fields: ['shopPhoto', 'position'] },
  ],
  errorFields: {
    duplicate_merchant: 'registrationNo',
    ownerCustomerId: 'owner',
    shopPhotoUrl: 'shopPhoto',
  },
};

export function createMerchantValues({ rejected }: MerchantPrefill): MerchantValues {
  return {
    businessName: rejected?.businessName ?? '',
    registrationNo: rejected?.registrationNo ?? '',
    category: rejected?.category ?? null,
    owner: rejected?.owner ?? null,
    settlementAccount: rejected?.settlementAccount ?? null,
    shopPhoto: rejected?.shopPhotoUrl ?? '',
    position: rejected
      ? { lat: rejected.lat, lng: rejected.lng, accuracyMetres: rejected.accuracyMetres }
      : null,
  };
}
