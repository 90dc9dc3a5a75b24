import type { SessionService } from '@/lib/session/sessionService';
import type { SessionStorage } from '@/lib/session/sessionStorage';
import { createStore, type ReadonlyStore } from '@/lib/store';

export interface SessionValue<Value> extends ReadonlyStore<Value> {
  /** Updates subscribers synchronously, and resolves after the best-effort write. */
  save(value: Value): Promise<void>;
}

/** An observable value that is stored encrypted, survives a restart and is deleted at sign-out. */
export function createSessionValue<Value>(
  session: SessionService,
  storage: SessionStorage,
  name: string,
  emptyValue: Value,
): SessionValue<Value> {
  const { getState, setState, subscribe } = createStore(emptyValue);

  session.registerScope({
    load: async () => setState((await storage.readValue<Value>(name)) ?? emptyValue),
    clear: () => setState(emptyValue),
  });

  return {
    getState,
    subscribe,
    async save(value) {
      if (session.getSessionId() === null) return;
      setState(value);
      await storage.writeValue(name, value);
    },
  };
}
