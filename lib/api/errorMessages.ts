import { RequestError, type RequestErrorKind } from '@/lib/api/errors';
import type { ErrorCode, FailureReason } from '@/lib/api/types';
import { DeviceError, type DeviceErrorCode } from '@/lib/errors';
import { WrongPinError } from '@/lib/pin/errors';
import { PIN_RULE_MESSAGES } from '@/lib/pin/rules';
import type { SyncError } from '@/lib/queue/types';
import type { SignOutReason } from '@/lib/session/types';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'Some details aren’t valid. Check them and try again.',
  not_found: 'We can’t find that record.',
  forbidden: 'You don’t have access to this.',
  id_conflict: 'This was already sent with different details. Check it before you try again.',
  payload_too_large: 'That is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  service_unavailable: 'The bank’s system is unavailable. Try again shortly.',

  invalid_credentials: 'Wrong e-mail or password.',
  wrong_code: 'That code isn’t right. Check the e-mail and try again.',
  code_expired: 'That code has expired. Sign in again to get a new one.',
  code_not_sent: 'We couldn’t e-mail your code. Try again shortly.',
  session_ended: 'Your session has ended. Sign in again.',
  wrong_password: 'That isn’t your current password.',

  ...PIN_RULE_MESSAGES,
  pin_not_set: 'Your PIN was reset. Sign in again to choose a new one.',
  wrong_pin: 'Wrong PIN.',
  pin_locked: 'Your account was locked after 5 wrong PINs. Sign in again to unlock it.',
  invalid_pin_proof: 'Your PIN approval has expired. Enter your PIN again.',

  invalid_signature: 'The bank couldn’t verify this collection. Tell your supervisor.',
  enrolment_revoked: 'The agent’s PIN was reset before this reached the bank.',
  agent_deactivated: 'The agent’s access was turned off before this reached the bank.',
  account_not_found: 'There is no account with this number.',
  account_frozen: 'This account is frozen.',
  source_account_not_found: 'The account to pay from isn’t at your branch.',
  source_account_frozen: 'The account to pay from is frozen.',
  same_account: 'Choose a different account to pay into.',
  insufficient_funds: 'There isn’t enough money in the account.',
  transaction_limit_exceeded: 'This is above the limit for one transaction.',
  daily_limit_exceeded: 'This is above the daily limit.',

  duplicate_customer: 'A customer with this ID already exists.',
  duplicate_merchant: 'A merchant with this registration number already exists.',
  customer_not_correctable: 'Only the back office can change this customer’s details now.',
  already_corrected: 'This was already corrected. Find it in My submissions.',
  invalid_image: 'That file isn’t a JPEG or PNG photo.',
  image_too_large: 'That photo is too large. The limit is 10 MB and 40 megapixels.',

  already_decided: 'This has already been decided.',
  own_submission: 'This is your own submission, so another supervisor has to decide it.',
  approval_limit_exceeded: 'This is above your approval limit.',
  request_already_open: 'An earlier request is still waiting for a supervisor.',
  exceeds_cash_on_hand: 'This is more than the cash on hand.',
  not_reversible: 'This transaction has failed or was already reversed.',
  reversal_would_overdraw: 'The account no longer holds enough money to reverse this.',
  cash_already_settled: 'This cash was already collected again or returned.',
  merchant_not_approved: 'The merchant has to be approved before its loan.',
};

const REQUEST_ERROR_MESSAGES: Record<RequestErrorKind, string> = {
  offline: 'No connection. Check your signal and try again.',
  timeout: 'The bank took too long to answer. Try again.',
  invalidResponse: 'No connection to the bank. If you’re on Wi-Fi, it may need you to sign in.',
  api: UNKNOWN_ERROR_MESSAGE,
  signedOut: ERROR_MESSAGES.session_ended,
};

const DEVICE_ERROR_MESSAGES: Record<DeviceErrorCode, string> = {
  storageFailed: 'This phone couldn’t save, so nothing was recorded. Free up some storage and try again.',
  notEnrolled:
    'Connection needed to confirm your PIN on this phone for the first time. Nothing was recorded.',
  currencyUnknown:
    'Your bank’s currency hasn’t loaded, so nothing was recorded. Connect, then check the amount.',
};

export const SIGN_OUT_MESSAGES: Record<SignOutReason, string | null> = {
  manual: null,
  inactivity: 'You were signed out after 5 minutes without activity.',
  sessionExpired: ERROR_MESSAGES.session_ended,
  pinLocked: ERROR_MESSAGES.pin_locked,
};

/** A newer server may send a code that this version of the app does not know. */
function findCodeMessage(errorCode: ErrorCode | null): string | undefined {
  return errorCode ? ERROR_MESSAGES[errorCode] : undefined;
}

function getWrongPinMessage({ attemptsLeft }: WrongPinError): string {
  if (attemptsLeft <= 0) return ERROR_MESSAGES.pin_locked;
  return `Wrong PIN. ${attemptsLeft} ${attemptsLeft === 1 ? 'attempt' : 'attempts'} left.`;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof RequestError)
    return findCodeMessage(error.errorCode) ?? REQUEST_ERROR_MESSAGES[error.kind];
  if (error instanceof WrongPinError) return getWrongPinMessage(error);
  if (error instanceof DeviceError) return DEVICE_ERROR_MESSAGES[error.code];
  return UNKNOWN_ERROR_MESSAGE;
}

export function getFailureMessage(failureReason: FailureReason | null): string {
  return findCodeMessage(failureReason) ?? 'The bank refused this transaction.';
}

export function getSyncErrorMessage({ kind, errorCode }: SyncError): string {
  return findCodeMessage(errorCode) ?? REQUEST_ERROR_MESSAGES[kind];
}
