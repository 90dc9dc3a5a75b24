import { useLimitCheck } from '@/hooks/queue/useLimitCheck';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction } from '@/lib/api/types';
import { getLimitMessage } from '@/lib/payments/messages';

/** Says which of the agent's limits `amountMinor` exceeds; undefined when it is within both. */
export function useLimitMessage(type: Transaction['type'], amountMinor: number | null): string | undefined {
  const findViolation = useLimitCheck(type);
  const { formatMoney } = useFormatters();
  const violation = amountMinor ? findViolation(amountMinor) : null;
  return violation ? getLimitMessage(violation, formatMoney) : undefined;
}
