export const NO_BREAK_SPACE = '\u00A0';

const PRODUCT_LABELS: Record<string, string> = {
  savings: 'Savings',
  current: 'Current',
  business: 'Business',
};

/** `1000482917` becomes `1000 482 917`. */
export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/^(\d{4})(\d{3})(\d{3})$/, ['$1', '$2', '$3'].join(NO_BREAK_SPACE));
}

export function maskAccountNumber(accountNumber: string): string {
  return `••••${NO_BREAK_SPACE}${accountNumber.slice(-4)}`;
}

/** The server stores digits only. A country code follows 00, or starts a number of 12 or more digits. */
export function restorePlusSign(phoneNumber: string): string {
  return phoneNumber.replace(/^00(?=[1-9])|^(?=[1-9]\d{11,}$)/, '+');
}

/** Groups digits in threes from the right. A single leading digit joins the first group: `0700 000 123`. */
export function formatPhoneNumber(phoneNumber: string): string {
  const dialledNumber = restorePlusSign(phoneNumber.trim());
  const grouped = dialledNumber
    .replace(/\D/g, '')
    .replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE)
    .replace(/^(\d)\s/, '$1');
  return dialledNumber.startsWith('+') ? `+${grouped}` : grouped;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** The first letters of the first and last words. */
export function getInitials(fullName: string): string {
  const letters = fullName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return (
    letters.length > 1 ? `${letters[0]}${letters[letters.length - 1]}` : letters.join('')
  ).toUpperCase();
}

/** The last 12 hexadecimal digits of the record's UUID, which are random: `7F3A-91C2-4BD0`. */
export function formatReceiptNumber(id: string): string {
  const digits = id.slice(-12).toUpperCase();
  return [digits.slice(0, 4), digits.slice(4, 8), digits.slice(8, 12)].join('-');
}

export function getProductLabel(product: string): string {
  return PRODUCT_LABELS[product] ?? product;
}

/** `Business · 1000 482 917`. */
export function formatAccountLabel(account: { product: string; accountNumber: string }): string {
  return `${getProductLabel(account.product)} · ${formatAccountNumber(account.accountNumber)}`;
}

/** `1 collection`, `2 collections`. */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}
