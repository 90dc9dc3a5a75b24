import fc from 'fast-check';

import {
  appendAmountKey,
  createAmountFormat,
  formatAmount,
  formatAmountEntry,
  formatAmountInput,
  getAmountFailureMessage,
  parseAmount,
} from '@/lib/amounts';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const LOCALES = ['en-KE', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'en-IN', 'ar-EG', 'bn-BD', 'fa-IR', 'pt-BR'];
const formatArbitrary = fc.constantFrom(
  ...LOCALES.flatMap((locale) => [0, 2, 3].map((minorUnits) => createAmountFormat(locale, minorUnits))),
);
const amountArbitrary = fc.integer({ min: 0, max: 10 ** 14 - 1 });
const english = createAmountFormat('en-KE', 2);

describe('formatAmount', () => {
  it.each([
    ['en-KE', 2, 68425000, '684,250.00'],
    ['en-KE', 2, 5, '0.05'],
    ['en-KE', 2, -5000, '−50.00'],
    ['en-UG', 0, 1500, '1,500'],
    ['en-KE', 3, 1500, '1.500'],
    ['de-DE', 2, 1505000, '15.050,00'],
    ['en-IN', 2, 123456700, '12,34,567.00'],
    ['en-KE', 2, Number.MAX_SAFE_INTEGER, '90,071,992,547,409.91'],
  ])('formats in %s with %i decimals: %i as %s', (locale, minorUnits, amountMinor, expected) => {
    expect(formatAmount(amountMinor, createAmountFormat(locale, minorUnits))).toBe(expected);
  });

  it('throws for a fractional amount', () => {
    expect(() => formatAmount(1.5, english)).toThrow('amountMinor must be a safe integer, got 1.5');
  });
});

describe('parseAmount', () => {
  it.each([
    ['de-DE', 2, '150,50', 15050],
    ['de-DE', 2, '1.500', 150000],
    ['en-KE', 2, ' 1,500.5 ', 150050],
    ['en-KE', 2, '.29', 29],
    ['en-KE', 2, '150.', 15000],
    ['fr-FR', 2, '1 500,25', 150025],
    ['ar-EG', 2, '١٥٠٫٥', 15050],
    ['en-UG', 0, '1,500', 1500],
    ['en-KE', 3, '1.005', 1005],
  ])('parses in %s with %i decimals: "%s" as %i', (locale, minorUnits, text, amountMinor) => {
    expect(parseAmount(text, createAmountFormat(locale, minorUnits))).toEqual({ isValid: true, amountMinor });
  });

  it.each([
    ['en-KE', 2, '', 'empty'],
    ['en-KE', 2, '-5', 'invalid_character'],
    ['en-KE', 2, '1e3', 'invalid_character'],
    ['en-KE', 2, '150,50', 'ambiguous_separator'],
    ['en-KE', 2, '0,500', 'ambiguous_separator'],
    ['en-KE', 2, '1.2.3', 'ambiguous_separator'],
    ['de-DE', 2, '150.50', 'ambiguous_separator'],
    ['de-DE', 3, '1.500', 'ambiguous_separator'],
    ['en-KE', 2, '1.005', 'too_many_decimals'],
    ['en-UG', 0, '1.5', 'too_many_decimals'],
    ['en-KE', 2, '1000000000000', 'too_large'],
  ])('rejects in %s with %i decimals: "%s" as %s', (locale, minorUnits, text, cause) => {
    expect(parseAmount(text, createAmountFormat(locale, minorUnits))).toEqual({ isValid: false, cause });
  });

  it.each([
    ['formatAmount', formatAmount],
    ['formatAmountInput', formatAmountInput],
  ])('inverts %s in every locale', (_name, formatText) => {
    fc.assert(
      fc.property(amountArbitrary, formatArbitrary, (amountMinor, format) => {
        expect(parseAmount(formatText(amountMinor, format), format)).toEqual({ isValid: true, amountMinor });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives an example in the locale for an ambiguous amount', () => {
    expect(getAmountFailureMessage('ambiguous_separator', createAmountFormat('de-DE', 2))).toContain(
      '1500,05',
    );
  });
});

describe('keypad entry', () => {
  it.each([
    ['007', '7'],
    ['.5', '0.5'],
    ['1..5', '1.5'],
    ['1.999', '1.99'],
  ])('turns the keys "%s" into "%s"', (keys, expected) => {
    expect([...keys].reduce((text, key) => appendAmountKey(text, key, english), '')).toBe(expected);
  });

  it('displays exactly the amount that it parses, for any key sequence', () => {
    const keysArbitrary = fc.array(fc.constantFrom(...'0123456789.'), { minLength: 1, maxLength: 20 });
    fc.assert(
      fc.property(keysArbitrary, formatArbitrary, (keys, format) => {
        const text = keys.reduce(
          (current, key) => appendAmountKey(current, key === '.' ? format.decimalSeparator : key, format),
          '0',
        );
        const result = parseAmount(text, format);
        const { typed, padding } = formatAmountEntry(text, format);
        expect(typed + padding).toBe(result.isValid && formatAmount(result.amountMinor, format));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
