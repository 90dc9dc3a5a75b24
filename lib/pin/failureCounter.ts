import { Mutex } from 'async-mutex';

import type { StorageAdapter } from '@/lib/adapters';
import { reportPinFailures } from '@/lib/api/auth';
import type { ApiClient } from '@/lib/api/client';
import { DeviceError, ignoreError } from '@/lib/errors';
import type { SessionService } from '@/lib/session/sessionService';

const STORAGE_KEY = 'pin/failures';

interface StoredFailures {
  sessionId: string;
  failureCount: number;
  /** Whether the server may hold a different count for this session. */
  isReportDue: boolean;
}

/** The count of consecutive wrong PINs, online and offline. A full sign-in starts it at 0. */
export function createFailureCounter(storage: StorageAdapter, api: ApiClient, session: SessionService) {
  const reportMutex = new Mutex();
  let failures: StoredFailures = { sessionId: '', failureCount: 0, isReportDue: false };

  const writeFailures = (value: StoredFailures): Promise<void> =>
    storage.setItem(STORAGE_KEY, JSON.stringify(value));

  return {
    getCount: (): number => failures.failureCount,

    async load(sessionId: string): Promise<void> {
      const json = await storage.getItem(STORAGE_KEY);
      const stored = json === null ? null : (JSON.parse(json) as StoredFailures);
      failures =
        stored?.sessionId === sessionId ? stored : { sessionId, failureCount: 0, isReportDue: false };
    },

    /** Stores the attempt as a failure, so that killing the app during the check gains no attempt. */
    async beginAttempt(): Promise<void> {
      try {
        await writeFailures({ ...failures, failureCount: failures.failureCount + 1, isReportDue: true });
      } catch (error) {
        throw new DeviceError('storageFailed', { cause: error });
      }
    },

    /** A failed write leaves the stored count too high, never too low. */
    async finishAttempt(failureCount: number, checkedBy: 'device' | 'server'): Promise<void> {
      const hasChanged = failureCount !== failures.failureCount;
      const isReportDue = checkedBy === 'device' && (hasChanged || failures.isReportDue);
      failures = { ...failures, failureCount, isReportDue };
      await writeFailures(failures).catch(ignoreError);
    },

    /** Sends the absolute count, one report at a time so that the latest arrives last. */
    report(): Promise<void> {
      return reportMutex.runExclusive(async () => {
        const reported = failures;
        if (!reported.isReportDue || reported.sessionId !== session.getSessionId()) return;
        await reportPinFailures(api, reported.failureCount);
        if (failures === reported) failures = { ...reported, isReportDue: false };
      });
    },
  };
}
