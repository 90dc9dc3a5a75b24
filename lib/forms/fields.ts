/** Input rules that the forms share. They mirror the server's, which validates every request again. */
import * as v from 'valibot';

import { isValidCalendarDate, subtractCalendarYears } from '@/lib/dates';
import { extractDigits, normaliseInput, removeDiacritics } from '@/lib/text';

const MIN_AGE_YEARS = 18;
const MAX_AGE_YEARS = 120;
const MIN_IMPLIED_INTERNATIONAL_LENGTH = 12;

const PHONE_CHARACTERS = /^[\d+()./\s-]*$/;
const EMAIL = /^[^\s@,]+@([^\s@,.]+\.)+[^\s@,.]{2,}$/;
const IDENTIFIER = /^[A-Z0-9/.]{4,34}$/;

export const FIELD_MESSAGES = {
  invalid_name: 'Enter the name in letters.',
  invalid_phone: 'Enter a phone number of 7 to 15 digits.',
  invalid_identifier: 'Enter 4 to 34 letters or digits, as printed on the document.',
  under_age: `The customer must be ${MIN_AGE_YEARS} or older.`,
  too_old: 'Check the year of birth.',
};

/** Returns an ID or registration number in upper case, without spaces or hyphens. */
export function normaliseIdentifier(identifier: string): string {
  return removeDiacritics(normaliseInput(identifier)).replace(/[\s-]/g, '').toUpperCase();
}

export function isValidIdentifier(identifier: string): boolean {
  return IDENTIFIER.test(normaliseIdentifier(identifier));
}

function isValidPhone(phone: string): boolean {
  const digitCount = phone.replace(/\D/g, '').length;
  return PHONE_CHARACTERS.test(phone) && digitCount >= 7 && digitCount <= 15;
}

/** A stored number is digits only. One too short to imply a country code keeps its plus sign as 00. */
function normalisePhone(phone: string): string {
  const digits = extractDigits(phone);
  return /^\(?\+[1-9]/.test(phone) && digits.length < MIN_IMPLIED_INTERNATIONAL_LENGTH
    ? `00${digits}`
    : digits;
}

/** `today` is the bank's date. Someone born on 29 February comes of age on 1 March in a common year. */
export function getDateOfBirthError(dateOfBirth: string, today: string): string | null {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(dateOfBirth)) return 'Enter the day, the month and a four-digit year.';
  if (!isValidCalendarDate(dateOfBirth)) return 'This date doesn’t exist. Check the day and month.';
  if (dateOfBirth > today) return 'This date is in the future.';
  if (dateOfBirth > subtractCalendarYears(today, MIN_AGE_YEARS)) return FIELD_MESSAGES.under_age;
  return dateOfBirth < subtractCalendarYears(today, MAX_AGE_YEARS) ? FIELD_MESSAGES.too_old : null;
}

export function createTextSchema(emptyMessage: string, maxLength: number) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s+/g, ' ').trim()),
    v.nonEmpty(emptyMessage),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );
}

export function createIdentifierSchema(emptyMessage: string) {
  return v.pipe(
    v.string(),
    v.transform(normaliseIdentifier),
    v.nonEmpty(emptyMessage),
    v.regex(IDENTIFIER, FIELD_MESSAGES.invalid_identifier),
  );
}

export function createDateOfBirthSchema(getToday: () => string) {
  return v.pipe(
    v.string(),
    v.rawCheck(({ dataset, addIssue }) => {
      const message = dataset.typed && getDateOfBirthError(dataset.value, getToday());
      if (message) addIssue({ message });
    }),
  );
}

/** An amount in minor units that is null until the agent enters it, and must be above zero. */
export function createAmountSchema(emptyMessage: string) {
  return v.pipe(v.nullable(v.number()), v.number(emptyMessage), v.gtValue(0, 'Enter an amount above zero.'));
}

/** A value that is null until the agent chooses it, and is required. */
export function createChoiceSchema<Value extends NonNullable<unknown>>(emptyMessage: string) {
  return v.pipe(
    v.custom<Value | null>((value) => value !== null, emptyMessage),
    v.transform((value) => value as Value),
  );
}

export const phoneSchema = v.pipe(
  v.string(),
  v.transform((phone) => normaliseInput(phone).trim()),
  v.check(isValidPhone, FIELD_MESSAGES.invalid_phone),
  v.transform(normalisePhone),
);

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter your e-mail address.'),
  v.regex(EMAIL, 'This does not look like an e-mail address.'),
);

export const optionalEmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.check((email) => email === '' || EMAIL.test(email), 'This doesn’t look like an e-mail address.'),
);

/** The id of an entry in the form's upload queue. */
export const photoIdSchema = v.pipe(v.string(), v.nonEmpty('Take this photo.'));
