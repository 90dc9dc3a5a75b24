import { base64 } from '@scure/base';

import type { Adapters } from '@/lib/adapters';
import { createKeyring } from '@/lib/storage/keyring';

/** JSON values, each stored as `<key id>:<base64 of the AES-GCM output>`. */
export interface EncryptedStorage {
  /** Resolves to null when `storageKey` is absent; rejects when its value cannot be decrypted. */
  getItem<Value>(storageKey: string): Promise<Value | null>;
  setItem(storageKey: string, value: unknown): Promise<void>;
  removeItem(storageKey: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export function createEncryptedStorage(
  adapters: Pick<Adapters, 'keychain' | 'storage' | 'crypto'>,
): EncryptedStorage {
  const { storage, crypto } = adapters;
  const keyring = createKeyring(adapters);

  return {
    async getItem<Value>(storageKey: string) {
      const record = await storage.getItem(storageKey);
      if (record === null) return null;
      const [keyId = '', sealed = ''] = record.split(':');
      const key = await keyring.findKey(keyId);
      if (!key) throw new Error(`Encryption key ${keyId} for storageKey=${storageKey} is unavailable`);
      const plaintext = await crypto.decrypt(key.bytes, base64.decode(sealed));
      return JSON.parse(new TextDecoder().decode(plaintext)) as Value;
    },

    async setItem(storageKey, value) {
      const key = await keyring.getCurrentKey();
      const sealed = await crypto.encrypt(key.bytes, new TextEncoder().encode(JSON.stringify(value)));
      await storage.setItem(storageKey, `${key.id}:${base64.encode(sealed)}`);
    },

    removeItem: (storageKey) => storage.removeItem(storageKey),

    async listKeys(prefix) {
      return (await storage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
    },
  };
}
