import { crypto } from '@/adapters/crypto';
import { FakeCrypto } from '@/dev/fakes/FakeCrypto';

// The documented API of expo-crypto on Node's Web Crypto: combined data is IV, ciphertext and tag.
jest.mock('expo-crypto', () => {
  const { webcrypto } = require('node:crypto');
  const { subtle } = webcrypto;
  const fromCombined = (bytes) => ({
    iv: bytes.slice(0, 12),
    ciphertextWithTag: bytes.slice(12),
    combined: async () => bytes,
  });
  return {
    randomUUID: () => webcrypto.randomUUID().toUpperCase(),
    getRandomValues: (array) => array.fill(7),
    AESEncryptionKey: {
      import: (bytes) => subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']),
    },
    AESSealedData: { fromCombined },
    async aesEncryptAsync(plaintext, key) {
      const iv = webcrypto.getRandomValues(new Uint8Array(12));
      const ciphertext = new Uint8Array(await subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext));
      return fromCombined(Uint8Array.of(...iv, ...ciphertext));
    },
    aesDecryptAsync: async ({ iv, ciphertextWithTag }, key) =>
      new Uint8Array(await subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertextWithTag)),
  };
});

const KEY = new Uint8Array(32).fill(1);
const PLAINTEXT = Uint8Array.of(10, 20, 30);

it('encrypts in the layout that the fake adapter decrypts', async () => {
  const sealed = await crypto.encrypt(KEY, PLAINTEXT);

  await expect(new FakeCrypto().decrypt(KEY, sealed)).resolves.toEqual(PLAINTEXT);
});

it('decrypts the layout that the fake adapter encrypts', async () => {
  const sealed = await new FakeCrypto().encrypt(KEY, PLAINTEXT);

  await expect(crypto.decrypt(KEY, sealed)).resolves.toEqual(PLAINTEXT);
});

it('rejects data sealed under another key', async () => {
  const sealed = await crypto.encrypt(new Uint8Array(32).fill(2), PLAINTEXT);

  await expect(crypto.decrypt(KEY, sealed)).rejects.toMatchObject({ name: 'OperationError' });
});

it('takes random bytes from the native generator', () => {
  expect(crypto.getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

it('creates lowercase UUIDs', () => {
  expect(crypto.createUuid()).toMatch(/^[0-9a-f-]{36}$/);
});
