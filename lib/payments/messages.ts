import { getErrorMessage } from '@/lib/api/errorMessages';
import { RequestError } from '@/lib/api/errors';
import type { LimitViolation } from '@/lib/totals/limits';

export function getLimitMessage(
  { kind, limitMinor, remainingMinor }: LimitViolation,
  formatMoney: (amountMinor: number) => string,
): string {
  if (kind === 'transaction') return `This is above your limit of ${formatMoney(limitMinor)}.`;
  if (remainingMinor === 0) return `You have reached your daily limit of ${formatMoney(limitMinor)}.`;
  return `This is above your daily limit. You have ${formatMoney(remainingMinor)} left today.`;
}

/** Like `getErrorMessage`, with the figures of a limit that the server applied. */
export function getRefusalMessage(error: unknown, formatMoney: (amountMinor: number) => string): string {
  const body = error instanceof RequestError ? error.body : null;
  if (typeof body?.limitMinor !== 'number') return getErrorMessage(error);
  const kind = body.errorCode === 'daily_limit_exceeded' ? 'daily' : 'transaction';
  const { limitMinor, remainingMinor } = body;
  return getLimitMessage({ kind, limitMinor, remainingMinor: remainingMinor ?? limitMinor }, formatMoney);
}
