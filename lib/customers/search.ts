import type { CustomerSummary } from '@/lib/api/types';
import { removeDiacritics } from '@/lib/text';

const MIN_NUMBER_LENGTH = 3;
const MIN_PHONE_LENGTH = 7;
const APOSTROPHES = /['’ʼ`]/g;
const PHONE_QUERY = /^[\d\s+().-]+$/;

/** Letters that Unicode normalisation does not decompose. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ɗ: 'd',
  ɖ: 'd',
  ɓ: 'b',
  ƙ: 'k',
  ƴ: 'y',
  ł: 'l',
  ø: 'o',
  ɔ: 'o',
  ɛ: 'e',
  ı: 'i',
  ħ: 'h',
  ŋ: 'ng',
  ɲ: 'n',
};

interface SearchEntry {
  customer: CustomerSummary;
  /** Each term is preceded by a space, so that `includes(' ' + query)` is a prefix match. */
  nameTerms: string;
  numberTerms: string;
  phoneDigits: string;
}

export type SearchIndex = readonly SearchEntry[];

function foldText(text: string): string {
  return removeDiacritics(text.toLowerCase()).replace(
    /[^ -~]/g,
    (letter) => ASCII_EQUIVALENTS[letter] ?? letter,
  );
}

const splitWords = (text: string): string[] => text.split(/[^\p{L}\p{N}]+/u).filter(Boolean);
const normaliseNumber = (text: string): string => text.toLowerCase().replace(/[\s-]/g, '');
const getPhoneDigits = (text: string): string => text.replace(/\D/g, '').replace(/^0+/, '');
const joinTerms = (terms: string[]): string => terms.map((term) => ` ${term}`).join('');

/** An apostrophe both joins and separates: N'Diaye gives `ndiaye`, `n` and `diaye`. */
function getNameTerms(fullName: string): string[] {
  const folded = foldText(fullName);
  return [...splitWords(folded.replace(APOSTROPHES, '')), ...splitWords(folded.replace(APOSTROPHES, ' '))];
}

export function createSearchIndex(customers: readonly CustomerSummary[]): SearchIndex {
  return customers.map((customer) => ({
    customer,
    nameTerms: joinTerms(getNameTerms(customer.fullName)),
    numberTerms: joinTerms(
      [customer.idNumber ?? '', ...customer.accounts.map((account) => account.accountNumber)].map(
        normaliseNumber,
      ),
    ),
    phoneDigits: getPhoneDigits(customer.phone ?? ''),
  }));
}

/** Either number may lack the country code. */
function isPhoneMatch(storedDigits: string, queryDigits: string): boolean {
  if (queryDigits.length < MIN_NUMBER_LENGTH) return false;
  return (
    storedDigits.includes(queryDigits) ||
    (storedDigits.length >= MIN_PHONE_LENGTH && queryDigits.endsWith(storedDigits))
  );
}

/** Matches by name, phone, ID or account number, in the order of the index. */
export function searchIndex(index: SearchIndex, query: string, maxCount: number): CustomerSummary[] {
  const namePrefixes = splitWords(foldText(query).replace(APOSTROPHES, '')).map((word) => ` ${word}`);
  const number = normaliseNumber(query);
  const numberPrefix = number.length >= MIN_NUMBER_LENGTH ? ` ${number}` : null;
  const phoneDigits = PHONE_QUERY.test(query) ? getPhoneDigits(query) : '';

  const matches: CustomerSummary[] = [];
  for (const entry of index) {
    const isMatch =
      (namePrefixes.length > 0 && namePrefixes.every((prefix) => entry.nameTerms.includes(prefix))) ||
      (numberPrefix !== null && entry.numberTerms.includes(numberPrefix)) ||
      isPhoneMatch(entry.phoneDigits, phoneDigits);
    if (isMatch) matches.push(entry.customer);
    if (matches.length === maxCount) break;
  }
  return matches;
}
