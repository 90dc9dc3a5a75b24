import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';

import type { CryptoAdapter } from '@/lib/adapters';

const createCipher = managedNonce(gcm);

/** Real AES-256-GCM in JavaScript, with the same sealed layout as the native adapter. */
export class FakeCrypto implements CryptoAdapter {
  createUuid = (): string => crypto.randomUUID();

  getRandomBytes = (byteCount: number): Uint8Array => randomBytes(byteCount);

  encrypt = async (key: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array> =>
    createCipher(key).encrypt(plaintext);

  decrypt = async (key: Uint8Array, sealed: Uint8Array): Promise<Uint8Array> =>
    createCipher(key).decrypt(sealed);
}
