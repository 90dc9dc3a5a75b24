import {
  formatAccountLabel,
  formatCount,
  formatPhoneNumber,
  formatReceiptNumber,
  getInitials,
  maskAccountNumber,
  restorePlusSign,
} from '@/lib/formatting';

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

it('labels an account with its product and grouped number', () => {
  const label = formatAccountLabel({ product: 'business', accountNumber: '1000482917' });
  expect(normalizeSpaces(label)).toBe('Business · 1000 482 917');
});

it('masks all but the last four digits of an account number', () => {
  expect(normalizeSpaces(maskAccountNumber('1000482917'))).toBe('•••• 2917');
});

it.each([
  ['0700000123', '0700 000 123'],
  ['+254700000123', '+254 700 000 123'],
  ['0035799123456', '+35 799 123 456'],
  ['5550123', '5550 123'],
  ['254700000123', '+254 700 000 123'],
])('formats the phone number %s as %s', (phoneNumber, expected) => {
  expect(normalizeSpaces(formatPhoneNumber(phoneNumber))).toBe(expected);
});

it.each([
  ["Zoë N'Diaye-Okoro", 'ZN'],
  ['Wanjiru', 'W'],
  [' émile de la tour ', 'ÉT'],
])('abbreviates "%s" as %s', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

it('derives the receipt number from the UUID', () => {
  expect(formatReceiptNumber('7f3a91c2-4bd0-4e11-8a55-0123456789ab')).toBe('0123-4567-89AB');
});

it.each([
  [1, '1 collection'],
  [0, '0 collections'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'collection')).toBe(expected);
});

it.each([
  ['0014155550123', '+14155550123'],
  ['254700000123', '+254700000123'],
  ['0700000123', '0700000123'],
  ['14155550123', '14155550123'],
])('dials the stored number %s as %s', (storedNumber, expected) => {
  expect(restorePlusSign(storedNumber)).toBe(expected);
});
