import * as z from 'zod/mini';

import type { MerchantSummary } from '@/lib/api/applications';
import type { Schemas } from '@/lib/api/types';
import { createAmountSchema, createChoiceSchema, createTextSchema } from '@/lib/forms/fields';
import type { LoanPrefill } from '@/lib/forms/prefill';
import type { FormDefinition } from '@/lib/forms/types';
import { normaliseInput } from '@/lib/text';

export const MIN_TERM_MONTHS = 3;
export const MAX_TERM_MONTHS = 60;
const MAX_REVENUE_MULTIPLE = 12;
export const MAX_DOCUMENT_COUNT = 10;

export function getMaxLoanMinor(monthlyRevenueMinor: number): number {
  return monthlyRevenueMinor * MAX_REVENUE_MULTIPLE;
}

/** Returns null unless `text` is a whole number of months within the allowed range. */
export function parseTermMonths(text: string): number | null {
  const digits = normaliseInput(text).trim();
  const termMonths = /^\d+$/.test(digits) ? Number(digits) : 0;
  return termMonths >= MIN_TERM_MONTHS && termMonths <= MAX_TERM_MONTHS ? termMonths : null;
}

export function isWithinRevenueLimit(values: {
  amountMinor: number | null;
  monthlyRevenueMinor: number | null;
}): boolean {
  const { amountMinor, monthlyRevenueMinor } = values;
  return !amountMinor || !monthlyRevenueMinor || amountMinor <= getMaxLoanMinor(monthlyRevenueMinor);
}

const TERM_MESSAGE = `Enter ${MIN_TERM_MONTHS} to ${MAX_TERM_MONTHS} months.`;

export const loanSchema = z
  .object({
    merchant: createChoiceSchema<MerchantSummary>('Choose the merchant.'),
    monthlyRevenueMinor: createAmountSchema('Enter the monthly revenue.'),
    purpose: createTextSchema('Say what the loan is for.', 200),
    amountMinor: createAmountSchema('Enter the loan amount.'),
    termMonths: z.pipe(z.pipe(z.string(), z.transform(parseTermMonths)), z.number(TERM_MESSAGE)),
    documents: z.array(z.string()).check(z.minLength(1, 'Add at least one document.')),
  })
  .check(
    z.refine(isWithinRevenueLimit, {
      path: ['amountMinor'],
      error: `This is more than ${MAX_REVENUE_MULTIPLE} times the monthly revenue.`,
      // The default would skip this check while a field of a later step is still empty.
      when: () => true,
    }),
  );

export type LoanValues = z.input<typeof loanSchema>;
export type ValidLoanValues = z.output<typeof loanSchema>;

export const LOAN_FORM: FormDefinition<LoanValues> = {
  title: 'Loan application',
  steps: [
    { label: 'Business', fields: ['merchant', 'monthlyRevenueMinor', 'purpose'] },
    { label: 'Loan', fields: ['amountMinor', 'termMonths'] },
    { label: 'Documents', fields: ['documents'] },
  ],
  errorFields: { merchantId: 'merchant', documentUrls: 'documents' },
};

function summariseMerchant(detail: Schemas['MerchantDetail']): MerchantSummary {
  return { ...detail, ownerName: detail.owner.fullName };
}

export function createLoanValues({ rejected, merchant }: LoanPrefill): LoanValues {
  return {
    merchant: merchant ? summariseMerchant(merchant) : (rejected?.merchant ?? null),
    monthlyRevenueMinor: rejected?.monthlyRevenueMinor ?? null,
    purpose: rejected?.purpose ?? '',
    amountMinor: rejected?.amountMinor ?? null,
    termMonths: String(rejected?.termMonths ?? 12),
    documents: rejected?.documentUrls ?? [],
  };
}
