import type { KeychainAdapter } from '@/lib/adapters';

import type { KeyValueEntries } from './FakeStorage';

export class FakeKeychain implements KeychainAdapter {
  /** When false, every call rejects, as it does before a phone's first unlock. */
  isAvailable = true;

  constructor(readonly entries: KeyValueEntries = new Map()) {}

  getItem = async (key: string): Promise<string | null> => {
    this.assertAvailable(key);
    return this.entries.get(key) ?? null;
  };

  setItem = async (key: string, value: string): Promise<void> => {
    this.assertAvailable(key);
    this.entries.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.assertAvailable(key);
    this.entries.delete(key);
  };

  private assertAvailable(key: string): void {
    if (!this.isAvailable) throw new Error(`keychain is unavailable; cannot access key ${key}`);
  }
}
