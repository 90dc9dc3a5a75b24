import { hex } from '@scure/base';
import { Mutex } from 'async-mutex';

import type { Adapters } from '@/lib/adapters';

const CURRENT_KEY_ID_STORAGE_KEY = 'keys/current';
const KEY_BYTE_COUNT = 32;

interface EncryptionKey {
  id: string;
  bytes: Uint8Array;
}

const getKeychainKey = (keyId: string): string => `encryption-key.${keyId}`;

/** Every key has its own keychain entry under a new id, so that none is ever overwritten or deleted. */
export function createKeyring({
  keychain,
  storage,
  crypto,
}: Pick<Adapters, 'keychain' | 'storage' | 'crypto'>) {
  const keysById = new Map<string, EncryptionKey>();
  const mutex = new Mutex();
  let currentKey: EncryptionKey | null = null;

  /** Resolves to null when the key is lost or the keychain is unavailable. */
  async function readKey(id: string): Promise<EncryptionKey | null> {
    if (!keysById.has(id)) {
      const encoded = await keychain.getItem(getKeychainKey(id)).catch(() => null);
      if (encoded !== null) keysById.set(id, { id, bytes: hex.decode(encoded) });
    }
    return keysById.get(id) ?? null;
  }

  async function readCurrentKey(): Promise<EncryptionKey | null> {
    const id = await storage.getItem(CURRENT_KEY_ID_STORAGE_KEY);
    return id === null ? null : readKey(id);
  }

  async function createKey(): Promise<EncryptionKey> {
    const key = { id: crypto.createUuid(), bytes: crypto.getRandomBytes(KEY_BYTE_COUNT) };
    await keychain.setItem(getKeychainKey(key.id), hex.encode(key.bytes));
    await storage.setItem(CURRENT_KEY_ID_STORAGE_KEY, key.id);
    keysById.set(key.id, key);
    return key;
  }

  return {
    findKey: (id: string): Promise<EncryptionKey | null> => mutex.runExclusive(() => readKey(id)),
    /** Resolves only to a key that is already durable in the keychain. */
    getCurrentKey: (): Promise<EncryptionKey> =>
      mutex.runExclusive(async () => (currentKey ??= (await readCurrentKey()) ?? (await createKey()))),
  };
}
