import { useEffect, useState } from 'react';

export interface Countdown {
  remainingSeconds: number;
  restart(): void;
}

/** Counts down against the clock, so that time spent in another app counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAtMs, setStartedAtMs] = useState(() => Date.now());
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startedAtMs) / 1000));
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restart: () => setStartedAtMs(Date.now()),
  };
}
