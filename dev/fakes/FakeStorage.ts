import type { StorageAdapter } from '@/lib/adapters';

/** The part of `Map` that the fakes need, so that the preview can keep entries in `localStorage`. */
export interface KeyValueEntries {
  get(key: string): string | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string>;
}

export class FakeStorage implements StorageAdapter {
  /** When true, `setItem` rejects, as it does on a full disk. */
  isFull = false;

  constructor(readonly entries: KeyValueEntries = new Map()) {}

  getItem = async (key: string): Promise<string | null> => this.entries.get(key) ?? null;

  setItem = async (key: string, value: string): Promise<void> => {
    if (this.isFull) throw new Error(`storage is full; cannot write key ${key}`);
    this.entries.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.entries.delete(key);
  };

  getAllKeys = async (): Promise<string[]> => [...this.entries.keys()];
}
