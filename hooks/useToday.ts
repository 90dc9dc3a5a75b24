import { useSyncExternalStore } from 'react';

import { useFormatters } from '@/hooks/useFormatters';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** The current business date. The caller renders again after the bank's midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, useFormatters().getToday);
}
