import type { RetryState } from '@/lib/queue/types';

export const MAX_ATTEMPT_COUNT = 10;
const FIRST_RETRY_DELAY_MS = 2_000;

export const INITIAL_RETRY_STATE: RetryState = { attempts: 0, lastError: null };

export function hasStoppedRetrying({ attempts }: RetryState): boolean {
  return attempts >= MAX_ATTEMPT_COUNT;
}

/** Doubles with each attempt; `jitter`, in [0, 1), adds up to as much again. */
export function getRetryDelayMs(attempts: number, jitter: number): number {
  return Math.round(FIRST_RETRY_DELAY_MS * 2 ** (attempts - 1) * (1 + jitter));
}
