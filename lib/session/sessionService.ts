import { Mutex } from 'async-mutex';

import type { HapticsAdapter } from '@/lib/adapters';
import * as authApi from '@/lib/api/auth';
import { isUnauthorisedError, RequestError } from '@/lib/api/errors';
import type { Transport } from '@/lib/api/transport';
import type { Profile } from '@/lib/api/types';
import { ignoreError } from '@/lib/errors';
import { MAX_PIN_FAILURE_COUNT } from '@/lib/pin/rules';
import { createInactivityMonitor, isActivityExpired } from '@/lib/session/inactivity';
import type { SessionStorage } from '@/lib/session/sessionStorage';
import type {
  ActiveSession,
  SessionRecord,
  SessionScope,
  SessionState,
  SignOutReason,
} from '@/lib/session/types';
import { createStore } from '@/lib/store';

/** The remaining third of a token's lifetime covers the slowest request that starts with it. */
const REFRESH_AT_LIFETIME_FRACTION = 2 / 3;

type AccessToken = Pick<SessionRecord, 'accessToken' | 'refreshAtMs'>;

function parseAccessToken(response: { accessToken: string; expiresInSeconds: number }): AccessToken {
  if (typeof response.accessToken !== 'string') throw new RequestError('invalidResponse');
  return {
    accessToken: response.accessToken,
    refreshAtMs: Date.now() + response.expiresInSeconds * 1000 * REFRESH_AT_LIFETIME_FRACTION,
  };
}

export type SessionService = ReturnType<typeof createSessionService>;

export function createSessionService(transport: Transport, storage: SessionStorage, haptics: HapticsAdapter) {
  const store = createStore<SessionState>({ status: 'restoring' });
  const scopes: SessionScope[] = [];
  const signInMutex = new Mutex();
  let record: SessionRecord | null = null;
  let lastEmail: string | null = null;
  let pendingRefresh: Promise<string> | null = null;

  const inactivity = createInactivityMonitor({
    persistActivity: storage.writeLastActivityMs,
    onWarning: () => haptics.playFeedback('warning'),
    onExpiry: () => void signOut('inactivity'),
  });

  async function activateSession(nextRecord: SessionRecord, lastActivityMs: number): Promise<void> {
    const { sessionId, agent } = nextRecord;
    await Promise.all(scopes.map((scope) => scope.load({ sessionId, agent })));
    record = nextRecord;
    store.setState({ status: 'signedIn', sessionId, agent });
    inactivity.start(lastActivityMs);
  }

  async function endServerSession(endedRecord: SessionRecord, reason: SignOutReason): Promise<void> {
    if (reason === 'sessionExpired') return;
    const { accessToken } =
      Date.now() < endedRecord.refreshAtMs
        ? endedRecord
        : await authApi.refreshAccessToken(transport, endedRecord.refreshToken);
    if (reason === 'pinLocked')
      await authApi.reportPinFailures(transport, MAX_PIN_FAILURE_COUNT, accessToken);
    else await authApi.postLogout(transport, accessToken);
  }

  /** Takes effect synchronously, with or without a connection; resolves once the device is cleared. */
  async function endSession(endedRecord: SessionRecord | null, reason: SignOutReason | null): Promise<void> {
    record = null;
    pendingRefresh = null;
    const cleared = storage.clear();
    inactivity.stop();
    scopes.forEach((scope) => scope.clear());
    store.setState({ status: 'signedOut', reason, lastEmail });
    if (endedRecord && reason) endServerSession(endedRecord, reason).catch(ignoreError);
    await cleared;
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    if (record) await endSession(record, reason);
  }

  async function restoreStoredSession(): Promise<void> {
    const storedRecord = await storage.readRecord();
    if (!storedRecord) return endSession(null, null);
    storage.open(storedRecord.sessionId);
    const lastActivityMs = await storage.readLastActivityMs();
    if (lastActivityMs === null || isActivityExpired(lastActivityMs, Date.now())) {
      return endSession(storedRecord, 'inactivity');
    }
    await activateSession(storedRecord, lastActivityMs);
  }

  /** Needs no connection. A session that cannot be read counts as signed out. */
  async function restore(): Promise<void> {
    lastEmail = await storage.readLastEmail();
    await restoreStoredSession().catch(() => endSession(null, null));
  }

  /** Resolves to the challenge id. */
  async function requestCode(credentials: { email: string; password: string }): Promise<string> {
    const { challengeId } = await authApi.postLogin(transport, credentials);
    lastEmail = credentials.email;
    if (!record) store.setState({ status: 'signedOut', reason: null, lastEmail });
    await storage.writeLastEmail(lastEmail);
    return challengeId;
  }

  function verifyCode(challenge: { challengeId: string; code: string }): Promise<void> {
    return signInMutex.runExclusive(async () => {
      if (record) return;
      const response = await authApi.verifyCode(transport, challenge);
      const nowMs = Date.now();
      const nextRecord: SessionRecord = {
        ...parseAccessToken(response),
        refreshToken: response.refreshToken,
        sessionId: response.sessionId,
        agent: response.agent,
        clockOffsetMs: Date.parse(response.serverTime) - nowMs,
      };
      storage.open(nextRecord.sessionId);
      await storage.writeRecord(nextRecord);
      await storage.writeLastActivityMs(nowMs);
      await activateSession(nextRecord, nowMs);
    });
  }

  async function refreshAccessToken({ sessionId, refreshToken }: SessionRecord): Promise<string> {
    try {
      const token = parseAccessToken(await authApi.refreshAccessToken(transport, refreshToken));
      if (record?.sessionId === sessionId) {
        record = { ...record, ...token };
        void storage.writeRecord(record);
        return token.accessToken;
      }
    } catch (error) {
      if (record?.sessionId === sessionId) {
        if (!isUnauthorisedError(error)) throw error;
        void signOut('sessionExpired');
      }
    } finally {
      if (record?.sessionId === sessionId) pendingRefresh = null;
    }
    throw new RequestError('signedOut');
  }

  async function getAccessToken(): Promise<string> {
    if (!record) throw new RequestError('signedOut');
    if (Date.now() < record.refreshAtMs) return record.accessToken;
    return (pendingRefresh ??= refreshAccessToken(record));
  }

  function getActiveSession(): ActiveSession {
    if (!record) throw new RequestError('signedOut');
    return { sessionId: record.sessionId, agent: record.agent };
  }

  /** Ignores a profile that was read before the latest PIN change. */
  async function updateProfile(agent: Profile): Promise<void> {
    if (!record || record.agent.id !== agent.id || agent.pinVersion < record.agent.pinVersion) return;
    if (JSON.stringify(agent) === JSON.stringify(record.agent)) return;
    record = { ...record, agent };
    store.setState({ status: 'signedIn', sessionId: record.sessionId, agent });
    await storage.writeRecord(record);
  }

  return {
    store,
    inactivity,
    restore,
    requestCode,
    resendCode: (challengeId: string): Promise<void> => authApi.resendCode(transport, challengeId),
    verifyCode,
    signOut,
    getAccessToken,
    getActiveSession,
    getSessionId: (): string | null => record?.sessionId ?? null,
    getAgentId: (): string | null => record?.agent.id ?? null,
    getServerTimeMs: (): number => Date.now() + (record?.clockOffsetMs ?? 0),
    updateProfile,
    registerScope: (scope: SessionScope): void => void scopes.push(scope),
  };
}
