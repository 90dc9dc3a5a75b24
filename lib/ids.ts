import type { CryptoAdapter } from '@/lib/adapters';

/**
 * Returns a version 7 UUID: `nowMs`, then 74 random bits. The server's index appends such ids,
 * where a random id costs it a page write.
 */
export function createPaymentId(crypto: Pick<CryptoAdapter, 'createUuid'>, nowMs: number): string {
  const timeDigits = Math.max(Math.floor(nowMs), 0).toString(16).padStart(12, '0');
  return `${timeDigits.slice(0, 8)}-${timeDigits.slice(8)}-7${crypto.createUuid().slice(15)}`;
}
