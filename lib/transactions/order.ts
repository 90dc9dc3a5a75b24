import type { Transaction } from '@/lib/api/types';

/** On Hermes, each `localeCompare` call constructs a collator in the platform's ICU. */
function compareCodeUnits(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** The server's order. */
export function compareNewestFirst(a: Transaction, b: Transaction): number {
  return (
    compareCodeUnits(b.businessDate, a.businessDate) ||
    Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
    compareCodeUnits(b.id, a.id)
  );
}
