import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import type { CryptoAdapter } from '@/lib/adapters';

export const crypto: CryptoAdapter = {
  createUuid: () => randomUUID().toLowerCase(),
  // expo-crypto's getRandomBytes falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async encrypt(key, plaintext) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealedData.combined();
  },
  async decrypt(key, sealed) {
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key));
  },
};
