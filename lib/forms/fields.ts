/** Input rules that the forms share. They mirror the server's, which validates every request again. */
import * as z from 'zod/mini';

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
  return z.string().check(
    z.overwrite((text) => text.replace(/\s+/g, ' ').trim()),
    z.minLength(1, emptyMessage),
    z.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );
}

export function createIdentifierSchema(emptyMessage: string) {
  return z
    .string()
    .check(
      z.overwrite(normaliseIdentifier),
      z.minLength(1, emptyMessage),
      z.regex(IDENTIFIER, FIELD_MESSAGES.invalid_identifier),
    );
}

export function createDateOfBirthSchema(getToday: () => string) {
  return z.string().check((payload) => {
    const message = getDateOfBirthError(payload.value, getToday());
    if (message) payload.issues.push({ code: 'custom', message, input: payload.value, continue: true });
  });
}

/** An amount in minor units that is null until the agent enters it, and must be above zero. */
export function createAmountSchema(emptyMessage: string) {
  return z.pipe(
    z.nullable(z.number()),
    z.number(emptyMessage).check(z.positive('Enter an amount above zero.')),
  );
}

/** A value that is null until the agent chooses it, and is required. */
export function createChoiceSchema<Value extends NonNullable<unknown>>(emptyMessage: string) {
  return z.pipe(
    z.custom<Value | null>(),
    z.custom<Value>((value) => value !== null, emptyMessage),
  );
}

export const phoneSchema = z.string().check(
  z.overwrite((phone) => normaliseInput(phone).trim()),
  z.refine(isValidPhone, FIELD_MESSAGES.invalid_phone),
  z.overwrite(normalisePhone),
);

export const optionalEmailSchema = z.string().check(
  z.trim(),
  z.toLowerCase(),
  z.refine((email) => email === '' || EMAIL.test(email), 'This doesn’t look like an e-mail address.'),
);

/** The id of an entry in the form's upload queue. */
export const photoIdSchema = z.string().check(z.minLength(1, 'Take this photo.'));
