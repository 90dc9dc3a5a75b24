import type { Profile } from '@/lib/api/types';

export type SignOutReason = 'manual' | 'inactivity' | 'sessionExpired' | 'pinLocked';

export interface ActiveSession {
  sessionId: string;
  agent: Profile;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: SignOutReason | null; lastEmail: string | null }
  | ({ status: 'signedIn' } & ActiveSession);

/** What the keychain holds for the duration of a session. */
export interface SessionRecord extends ActiveSession {
  accessToken: string;
  refreshToken: string;
  /** On the device's clock. */
  refreshAtMs: number;
  /** Server time minus device time, measured at sign-in. */
  clockOffsetMs: number;
}

/** State that belongs to one session: loaded before its screens render, and cleared when it ends. */
export interface SessionScope {
  load(session: ActiveSession): Promise<void>;
  clear(): void;
}
