import { createStore } from '@/lib/store';

export const INACTIVITY_TIMEOUT_MS = 5 * 60_000;
const INACTIVITY_WARNING_MS = INACTIVITY_TIMEOUT_MS - 30_000;
const MAX_CLOCK_REGRESSION_MS = 60_000;
const PERSIST_INTERVAL_MS = 5_000;

export function isActivityExpired(lastActivityMs: number, nowMs: number): boolean {
  const idleMs = nowMs - lastActivityMs;
  // Written as a negation so that a NaN timestamp counts as expired.
  return !(idleMs >= -MAX_CLOCK_REGRESSION_MS && idleMs < INACTIVITY_TIMEOUT_MS);
}

interface InactivityCallbacks {
  persistActivity(timeMs: number): Promise<void>;
  onWarning(): void;
  onExpiry(): void;
}

export function createInactivityMonitor({ persistActivity, onWarning, onExpiry }: InactivityCallbacks) {
  const isWarningVisible = createStore(false);
  let lastActivityMs: number | null = null;
  let persistedActivityMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Timers do not run while the app is suspended, so every decision compares timestamps. */
  function checkExpiry(): void {
    if (lastActivityMs === null) return;
    const nowMs = Date.now();
    if (isActivityExpired(lastActivityMs, nowMs)) return onExpiry();

    const idleMs = nowMs - lastActivityMs;
    const isWarningDue = idleMs >= INACTIVITY_WARNING_MS;
    if (isWarningDue && !isWarningVisible.getState()) onWarning();
    isWarningVisible.setState(isWarningDue);

    clearTimeout(timer);
    timer = setTimeout(checkExpiry, (isWarningDue ? INACTIVITY_TIMEOUT_MS : INACTIVITY_WARNING_MS) - idleMs);
  }

  async function flushActivity(): Promise<void> {
    if (lastActivityMs === null) return;
    persistedActivityMs = lastActivityMs;
    await persistActivity(lastActivityMs);
  }

  function recordActivity(): void {
    if (lastActivityMs === null) return;
    const nowMs = Date.now();
    if (isActivityExpired(lastActivityMs, nowMs)) return onExpiry();

    lastActivityMs = nowMs;
    checkExpiry();
    if (Math.abs(nowMs - persistedActivityMs) >= PERSIST_INTERVAL_MS) void flushActivity();
  }

  return {
    isWarningVisible,
    checkExpiry,
    recordActivity,
    /** Persists the latest activity, which `recordActivity` does only at intervals. */
    flush: flushActivity,
    start(activityMs: number): void {
      lastActivityMs = persistedActivityMs = activityMs;
      checkExpiry();
    },
    stop(): void {
      lastActivityMs = null;
      clearTimeout(timer);
      isWarningVisible.setState(false);
    },
  };
}
