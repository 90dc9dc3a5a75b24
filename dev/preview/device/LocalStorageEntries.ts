import type { KeyValueEntries } from '@/dev/fakes/FakeStorage';

/** Keeps a fake's entries in `localStorage`, under `prefix`, so that they survive a reload. */
export class LocalStorageEntries implements KeyValueEntries {
  constructor(private readonly prefix: string) {}

  get(key: string): string | undefined {
    return localStorage.getItem(this.prefix + key) ?? undefined;
  }

  set(key: string, value: string): void {
    localStorage.setItem(this.prefix + key, value);
  }

  delete(key: string): void {
    localStorage.removeItem(this.prefix + key);
  }

  keys(): string[] {
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }
}
