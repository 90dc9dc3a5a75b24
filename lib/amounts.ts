/** Amounts are integers in minor units. They convert to and from text by digits, never by division. */
import { replaceArabicDigits } from '@/lib/text';

/** Keeps every amount, and any realistic sum of amounts, a safe integer. */
const MAX_DIGIT_COUNT = 14;

export interface AmountFormat {
  minorUnits: number;
  decimalSeparator: string;
  groupSeparator: string;
  /** Replaces the locale's own digits, such as Arabic-Indic ones, with ASCII digits. */
  normaliseDigits(text: string): string;
  groupDigits(wholeDigits: string): string;
}

export type AmountParseFailure =
  'empty' | 'invalid_character' | 'ambiguous_separator' | 'too_many_decimals' | 'too_large';

export type AmountParseResult =
  { isValid: true; amountMinor: number } | { isValid: false; cause: AmountParseFailure };

/** Reads the separators from formatted samples, because Hermes lacks `formatToParts` on iOS. */
export function createAmountFormat(locale: string, minorUnits: number): AmountFormat {
  const numberFormat = new Intl.NumberFormat(locale);
  const localeDigits = Array.from({ length: 10 }, (_, digit) => numberFormat.format(digit));
  const normaliseDigits = (text: string) =>
    localeDigits.reduce((result, localeDigit, digit) => result.split(localeDigit).join(String(digit)), text);
  const findSeparator = (sample: number) =>
    /\d(\D+)\d/.exec(normaliseDigits(numberFormat.format(sample)))?.[1];

  return {
    minorUnits,
    decimalSeparator: findSeparator(1.5) ?? '.',
    groupSeparator: findSeparator(1_000_000) ?? ' ',
    normaliseDigits,
    groupDigits: (wholeDigits) => normaliseDigits(numberFormat.format(Number(wholeDigits))),
  };
}

function splitAmount(amountMinor: number, minorUnits: number): { whole: string; fraction: string } {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be a safe integer, got ${amountMinor}`);
  }
  const digits = String(Math.abs(amountMinor)).padStart(minorUnits + 1, '0');
  const fractionIndex = digits.length - minorUnits;
  return { whole: digits.slice(0, fractionIndex), fraction: digits.slice(fractionIndex) };
}

export function formatAmount(amountMinor: number, format: AmountFormat): string {
  const { whole, fraction } = splitAmount(amountMinor, format.minorUnits);
  const sign = amountMinor < 0 ? '−' : '';
  return sign + format.groupDigits(whole) + (fraction && format.decimalSeparator + fraction);
}

/** Returns the shortest text that a user would type for `amountMinor`: no grouping and no zero fraction. */
export function formatAmountInput(amountMinor: number, format: AmountFormat): string {
  const { whole, fraction } = splitAmount(amountMinor, format.minorUnits);
  return /[1-9]/.test(fraction) ? whole + format.decimalSeparator + fraction : whole;
}

/** Returns null unless every separator in `wholeText` is a correctly positioned group separator. */
function removeGrouping(wholeText: string, hasFraction: boolean, format: AmountFormat): string | null {
  if (/^\d*$/.test(wholeText)) return wholeText;
  const marked = wholeText
    .split(format.groupSeparator)
    .join('_')
    .replace(/[\s'’]/g, '_');
  if (!/^[1-9]\d{0,2}(_\d{2,3})*_\d{3}$/.test(marked)) return null;
  // With three decimals, "1,500" reads as 1500 and as 1.500 equally well.
  if (format.minorUnits === 3 && !hasFraction && /^\d+[.,]\d{3}$/.test(wholeText)) return null;
  return marked.replace(/_/g, '');
}

export function parseAmount(input: string, format: AmountFormat): AmountParseResult {
  const text = replaceArabicDigits(format.normaliseDigits(input)).trim();
  if (text === '' || text === format.decimalSeparator) return { isValid: false, cause: 'empty' };

  const isSeparator = (character: string) =>
    character === format.decimalSeparator ||
    character === format.groupSeparator ||
    /[.,\s'’]/.test(character);
  if (![...text.replace(/\d/g, '')].every(isSeparator)) return { isValid: false, cause: 'invalid_character' };

  const [wholeText = '', fraction = '', ...extraParts] = text.split(format.decimalSeparator);
  const whole = removeGrouping(wholeText, text.includes(format.decimalSeparator), format);
  if (whole === null || extraParts.length > 0 || /\D/.test(fraction)) {
    return { isValid: false, cause: 'ambiguous_separator' };
  }
  if (fraction.length > format.minorUnits) return { isValid: false, cause: 'too_many_decimals' };

  const digits = (whole + fraction.padEnd(format.minorUnits, '0')).replace(/^0+/, '');
  if (digits.length > MAX_DIGIT_COUNT) return { isValid: false, cause: 'too_large' };
  return { isValid: true, amountMinor: Number(digits) };
}

export function getAmountFailureMessage(cause: AmountParseFailure, format: AmountFormat): string {
  const example = formatAmountInput(
    15 * 10 ** (format.minorUnits + 2) + (format.minorUnits > 0 ? 5 : 0),
    format,
  );
  switch (cause) {
    case 'empty':
      return 'Enter an amount.';
    case 'invalid_character':
      return `Use digits only, like ${example}.`;
    case 'ambiguous_separator':
      return `This could mean two different amounts. Write it like ${example}.`;
    case 'too_many_decimals':
      return format.minorUnits === 0 ? 'Enter a whole amount.' : `Use at most ${format.minorUnits} decimals.`;
    case 'too_large':
      return 'This amount is too large.';
  }
}

/** Appends a digit or the decimal separator, and ignores a key that would make `text` invalid. */
export function appendAmountKey(text: string, key: string, format: AmountFormat): string {
  if (key === format.decimalSeparator) {
    return format.minorUnits === 0 || text.includes(key) ? text : (text || '0') + key;
  }
  const nextText = text === '0' ? key : text + key;
  return parseAmount(nextText, format).isValid ? nextText : text;
}

/** Splits keypad `text` for display: the typed part, grouped, and the zeros that complete it. */
export function formatAmountEntry(text: string, format: AmountFormat): { typed: string; padding: string } {
  const { decimalSeparator, minorUnits } = format;
  if (text === '') return { typed: '', padding: formatAmount(0, format) };
  const [whole = '', fraction] = text.split(decimalSeparator);
  const grouped = format.groupDigits(whole);
  if (fraction === undefined) {
    return { typed: grouped, padding: minorUnits > 0 ? decimalSeparator + '0'.repeat(minorUnits) : '' };
  }
  return { typed: grouped + decimalSeparator + fraction, padding: '0'.repeat(minorUnits - fraction.length) };
}
