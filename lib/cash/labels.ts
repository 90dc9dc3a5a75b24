import type { CashReturnOutcome } from '@/lib/api/cash';
import { formatCount } from '@/lib/formatting';

const HOUR_MS = 60 * 60_000;
const HOURS_PER_DAY = 24;

export const CASH_RETURN_OUTCOME_LABELS: Record<CashReturnOutcome, string> = {
  returned: 'Returned to the customer',
  never_taken: 'Never taken',
};

/** A negative balance is cash that the agent handed over and that a reversal then took back. */
export function getBalanceLabel(cashOnHandMinor: number): string {
  return cashOnHandMinor < 0 ? 'Owed by the branch' : 'Cash on hand';
}

/** `Held under an hour`, `Held 5 hours`, `Held 2 days`. */
export function formatHoldingTime(heldSince: string, nowMs: number): string {
  const hourCount = Math.floor((nowMs - Date.parse(heldSince)) / HOUR_MS);
  if (hourCount < 1) return 'Held under an hour';
  if (hourCount < HOURS_PER_DAY) return `Held ${formatCount(hourCount, 'hour')}`;
  return `Held ${formatCount(Math.floor(hourCount / HOURS_PER_DAY), 'day')}`;
}

export function isHeldOverOneDay(heldSince: string, nowMs: number): boolean {
  return nowMs - Date.parse(heldSince) >= HOURS_PER_DAY * HOUR_MS;
}

/** Returns null when the two amounts are equal. */
export function getCountDifference(declaredMinor: number, countedMinor: number) {
  if (countedMinor === declaredMinor) return null;
  return {
    label: countedMinor < declaredMinor ? 'Short by' : 'Over by',
    amountMinor: Math.abs(declaredMinor - countedMinor),
  };
}
