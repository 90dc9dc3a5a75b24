import * as z from 'zod/mini';

import type { ErrorCode } from '@/lib/api/types';
import { createAmountSchema } from '@/lib/forms/fields';
import { MAX_REFERENCE_LENGTH } from '@/lib/payments/reference';
import { normaliseInput } from '@/lib/text';

const ACCOUNT_NUMBER_LENGTH = 10;
const ACCOUNT_NUMBER_PATTERN = new RegExp(`^\\d{${ACCOUNT_NUMBER_LENGTH}}$`);

/** Drops the separators and invisible characters of a typed or pasted number. */
function normaliseAccountNumber(text: string): string {
  return normaliseInput(text).replace(/[\s.-]/g, '');
}

/** Returns null until `text` holds a complete account number. */
export function parseAccountNumber(text: string): string | null {
  const accountNumber = normaliseAccountNumber(text);
  return ACCOUNT_NUMBER_PATTERN.test(accountNumber) ? accountNumber : null;
}

export const transferSchema = z.object({
  toAccount: z
    .string()
    .check(
      z.overwrite(normaliseAccountNumber),
      z.regex(ACCOUNT_NUMBER_PATTERN, `Enter the ${ACCOUNT_NUMBER_LENGTH} digits of the account number.`),
    ),
  amountMinor: createAmountSchema('Enter the amount to send.'),
  reference: z.string().check(z.trim(), z.maxLength(MAX_REFERENCE_LENGTH)),
});

export type TransferFormInput = z.input<typeof transferSchema>;
export type TransferFormOutput = z.output<typeof transferSchema>;

/** The field beside which each refusal shows. Any other error concerns the whole form. */
export const REFUSAL_FIELDS: Partial<Record<ErrorCode, keyof TransferFormInput>> = {
  account_not_found: 'toAccount',
  account_frozen: 'toAccount',
  same_account: 'toAccount',
  insufficient_funds: 'amountMinor',
  transaction_limit_exceeded: 'amountMinor',
  daily_limit_exceeded: 'amountMinor',
};
