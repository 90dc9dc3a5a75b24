import { Mutex } from 'async-mutex';

import type { Adapters } from '@/lib/adapters';
import { ignoreError } from '@/lib/errors';
import type { SessionRecord } from '@/lib/session/types';
import type { EncryptedStorage } from '@/lib/storage/encryptedStorage';

const RECORD_KEYCHAIN_KEY = 'session';
const LAST_EMAIL_STORAGE_KEY = 'last-email';
const SESSION_PREFIX = 'session/';
const LAST_ACTIVITY_NAME = 'last-activity';

type SessionAdapters = Pick<Adapters, 'keychain' | 'storage'> & {
  files: Pick<Adapters['files'], 'clearTemporaryFiles'>;
};

export type SessionStorage = ReturnType<typeof createSessionStorage>;

/**
 * Everything on the device that sign-out deletes. Writes are best-effort, because a session also
 * works from memory. They share one mutex with `clear`, so none lands after the sign-out.
 */
export function createSessionStorage(
  { keychain, storage, files }: SessionAdapters,
  encryptedStorage: EncryptedStorage,
) {
  const mutex = new Mutex();
  let openSessionId: string | null = null;

  const getValueKey = (name: string): string => `${SESSION_PREFIX}${openSessionId}/${name}`;

  async function writeWhileOpen(write: () => Promise<void>): Promise<void> {
    const sessionId = openSessionId;
    if (sessionId === null) return;
    await mutex.runExclusive(() => (openSessionId === sessionId ? write() : undefined)).catch(ignoreError);
  }

  async function removeSessionKeys(): Promise<void> {
    const storageKeys = await encryptedStorage.listKeys(SESSION_PREFIX);
    await Promise.all(storageKeys.map((storageKey) => storage.removeItem(storageKey)));
  }

  return {
    open(sessionId: string): void {
      openSessionId = sessionId;
    },

    clear(): Promise<void> {
      const lastActivityKey = getValueKey(LAST_ACTIVITY_NAME);
      openSessionId = null;
      return mutex.runExclusive(async () => {
        // Without the timestamp, a session whose deletion is interrupted counts as expired at launch.
        await storage.removeItem(lastActivityKey).catch(ignoreError);
        await Promise.allSettled([
          keychain.removeItem(RECORD_KEYCHAIN_KEY),
          removeSessionKeys(),
          files.clearTemporaryFiles(),
        ]);
      });
    },

    async readRecord(): Promise<SessionRecord | null> {
      const json = await keychain.getItem(RECORD_KEYCHAIN_KEY);
      return json === null ? null : (JSON.parse(json) as SessionRecord);
    },
    writeRecord: (record: SessionRecord): Promise<void> =>
      writeWhileOpen(() => keychain.setItem(RECORD_KEYCHAIN_KEY, JSON.stringify(record))),

    async readLastActivityMs(): Promise<number | null> {
      const value = await storage.getItem(getValueKey(LAST_ACTIVITY_NAME));
      return value === null ? null : Number(value);
    },
    writeLastActivityMs: (timeMs: number): Promise<void> =>
      writeWhileOpen(() => storage.setItem(getValueKey(LAST_ACTIVITY_NAME), String(timeMs))),

    /** Resolves to null when the value is absent or unreadable. */
    readValue: <Value>(name: string): Promise<Value | null> =>
      encryptedStorage.getItem<Value>(getValueKey(name)).catch(() => null),
    writeValue: (name: string, value: unknown): Promise<void> =>
      writeWhileOpen(() => encryptedStorage.setItem(getValueKey(name), value)),

    readLastEmail: (): Promise<string | null> => storage.getItem(LAST_EMAIL_STORAGE_KEY).catch(() => null),
    writeLastEmail: (email: string): Promise<void> =>
      storage.setItem(LAST_EMAIL_STORAGE_KEY, email).catch(ignoreError),
  };
}
