import { getErrorMessage } from '@/lib/api/errorMessages';
import { RequestError } from '@/lib/api/errors';
import { FIELD_MESSAGES } from '@/lib/forms/fields';

const MESSAGES_BY_CODE: Record<string, string> = {
  ...FIELD_MESSAGES,
  unknown_upload: 'The bank no longer has this photo. Take it again.',
  not_found: 'The bank can’t find this record. Choose again.',
  merchant_rejected: 'This merchant was rejected. Choose another.',
  not_owner_account: 'This account isn’t the owner’s. Choose another.',
  account_frozen: 'This account is frozen. Choose another.',
  exceeds_revenue_limit: 'This is more than the monthly revenue allows.',
};
const UNKNOWN_CODE_MESSAGE = 'The bank didn’t accept this. Check it and try again.';

/** Returns the parts of a server's refusal that belong to one of `fieldNames`, in the user's words. */
export function listFieldErrors<Field extends string>(
  error: unknown,
  fieldNames: readonly Field[],
  errorFields: Record<string, Field>,
): { field: Field; message: string }[] {
  if (!(error instanceof RequestError) || !error.errorCode) return [];
  const codeField = errorFields[error.errorCode];
  if (codeField) return [{ field: codeField, message: getErrorMessage(error) }];

  return error.fieldErrors.flatMap(({ field: requestField, code }) => {
    const field = errorFields[requestField] ?? fieldNames.find((name) => name === requestField);
    return field ? [{ field, message: MESSAGES_BY_CODE[code] ?? UNKNOWN_CODE_MESSAGE }] : [];
  });
}
