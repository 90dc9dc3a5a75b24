import {
  getDateOfBirthError,
  normaliseIdentifier,
  optionalEmailSchema,
  phoneSchema,
} from '@/lib/forms/fields';
import { parseTermMonths } from '@/lib/forms/loanApplication';
import { extractDigits } from '@/lib/text';

const UNDER_AGE = 'The customer must be 18 or older.';

describe('getDateOfBirthError', () => {
  it.each([
    ['2009-01-10', '2027-01-10', null],
    ['2009-01-11', '2027-01-10', UNDER_AGE],
    ['2008-02-29', '2026-02-28', UNDER_AGE],
    ['2008-02-29', '2026-03-01', null],
    ['2010-02-28', '2028-02-29', null],
    ['2010-03-01', '2028-02-29', UNDER_AGE],
    ['1907-01-10', '2027-01-10', null],
    ['1907-01-09', '2027-01-10', 'Check the year of birth.'],
    ['2030-01-01', '2027-01-10', 'This date is in the future.'],
    ['1990-02-29', '2027-01-10', 'This date doesn’t exist. Check the day and month.'],
    ['90-05-17', '2027-01-10', 'Enter the day, the month and a four-digit year.'],
  ])('for a birth on %s, on %s, returns %s', (dateOfBirth, today, expected) => {
    expect(getDateOfBirthError(dateOfBirth, today)).toBe(expected);
  });
});

it('extracts Arabic-Indic digits as ASCII', () => {
  expect(extractDigits('٤٨٢ 913')).toBe('482913');
});

describe('phoneSchema', () => {
  it('keeps the plus sign of a short international number as 00', () => {
    expect(phoneSchema.parse('+1 415 555 0123')).toBe('0014155550123');
  });

  it.each(['+254 700 000 123', '(254) 700-000.123', '٢٥٤٧٠٠٠٠٠١٢٣', '\u202A+254\u00A0700\u2011000123\u202C'])(
    'reduces %j to digits',
    (phone) => expect(phoneSchema.parse(phone)).toBe('254700000123'),
  );

  it.each(['', '123456', '1234567890123456', '0700 OOO 1234'])('rejects %j', (phone) => {
    expect(phoneSchema.safeParse(phone).success).toBe(false);
  });
});

describe('optionalEmailSchema', () => {
  it.each(['', ' ', 'zoë@example.com', 'a.b+shop@mail.example.co.ke'])('accepts %j', (email) => {
    expect(optionalEmailSchema.safeParse(email).success).toBe(true);
  });

  it.each(['mercy', 'mercy@example', 'mercy @example.com'])('rejects %j', (email) => {
    expect(optionalEmailSchema.safeParse(email).success).toBe(false);
  });
});

it.each([' p1234567 ', 'P-123 4567', 'P\u2013123\u00A04567'])(
  'normaliseIdentifier reduces %j',
  (identifier) => {
    expect(normaliseIdentifier(identifier)).toBe('P1234567');
  },
);

it.each([
  ['3', 3],
  [' 60 ', 60],
  ['2', null],
  ['61', null],
  ['12.5', null],
  ['', null],
])('parseTermMonths(%j) returns %s', (text, expected) => {
  expect(parseTermMonths(text)).toBe(expected);
});
