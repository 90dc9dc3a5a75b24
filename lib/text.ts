const DASHES = /[\u2010-\u2015\u2212]/g;
// Phones wrap a number copied from Contacts in invisible text-direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function replaceArabicDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Replaces the digits, dashes and spaces of a keyboard or clipboard with ASCII, and drops invisible marks. */
export function normaliseInput(text: string): string {
  return replaceArabicDigits(text.normalize('NFKC')).replace(FORMAT_CHARACTERS, '').replace(DASHES, '-');
}

export function extractDigits(text: string): string {
  return normaliseInput(text).replace(/\D/g, '');
}

export function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '');
}
