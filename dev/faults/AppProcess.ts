import { setImmediate } from 'node:timers/promises';

import {
  createFakeAdapters,
  type FakeAdapterOptions,
  type FakeAdapters,
} from '@/dev/fakes/createFakeAdapters';
import type { KeychainAdapter } from '@/lib/adapters';
import { createServices, type Services } from '@/lib/services';

import type { FaultInjector } from './FaultInjector';
import type { Random } from './Random';

const WRITE_FAULTS = {
  appKilledBeforeWrite: 0.003,
  appKilledAfterWrite: 0.003,
  signedOutBeforeWrite: 0.003,
  writeFailed: 0.003,
};

export class AppKilledError extends Error {}

const neverSettle = (): Promise<never> => new Promise(() => {});

/** One launch of the app's real services. Once killed, none of its calls reaches the disk or the network. */
export class AppProcess {
  readonly services: Services;
  readonly adapters: FakeAdapters;
  isAlive = true;
  private readonly killListeners = new Set<(error: AppKilledError) => void>();

  constructor(
    apiUrl: string,
    hardware: FakeAdapterOptions,
    private readonly injector: FaultInjector,
    private readonly random: Random,
  ) {
    this.adapters = createFakeAdapters(hardware);
    const { storage, keychain, fetch } = this.adapters;
    this.services = createServices({
      apiUrl,
      adapters: {
        ...this.adapters,
        storage: { ...this.wrapStore(storage), getAllKeys: () => this.runOperation(storage.getAllKeys) },
        keychain: this.wrapStore(keychain),
        fetch: (input, init) => this.runOperation(() => fetch(input, init)),
      },
    });
  }

  /** Settles as `action` does, or rejects with `AppKilledError` when the process dies first. */
  run<Result>(action: (services: Services) => Promise<Result>): Promise<Result> {
    if (!this.isAlive) return Promise.reject(new AppKilledError());
    return new Promise((resolve, reject) => {
      this.killListeners.add(reject);
      void action(this.services)
        .then(resolve, reject)
        .finally(() => this.killListeners.delete(reject));
    });
  }

  kill(): void {
    this.isAlive = false;
    this.services.stop();
    this.killListeners.forEach((listener) => listener(new AppKilledError()));
  }

  private wrapStore(store: KeychainAdapter): KeychainAdapter {
    return {
      getItem: (key) => this.runOperation(() => store.getItem(key)),
      setItem: (key, value) => this.runOperation(() => this.writeWithFaults(() => store.setItem(key, value))),
      removeItem: (key) => this.runOperation(() => this.writeWithFaults(() => store.removeItem(key))),
    };
  }

  /** Yields to the event loop first, as a native call does, so that concurrent operations interleave. */
  private async runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    await setImmediate();
    if (!this.isAlive) return neverSettle();
    const result = await operation();
    return this.isAlive ? result : neverSettle();
  }

  private async writeWithFaults(write: () => Promise<void>): Promise<void> {
    const fault = this.injector.drawFault(this.random, WRITE_FAULTS);
    if (fault === 'writeFailed') throw new Error('The disk is full');
    if (fault === 'appKilledBeforeWrite') return this.kill();
    if (fault === 'signedOutBeforeWrite') void this.services.session.signOut('manual');
    await write();
    if (fault === 'appKilledAfterWrite') this.kill();
  }
}
