import type { ConnectivityAdapter } from '@/lib/adapters';
import { ignoreError } from '@/lib/errors';
import { createStore } from '@/lib/store';

export type Connectivity = ReturnType<typeof createConnectivity>;

export function createConnectivity(adapter: ConnectivityAdapter) {
  const isOnline = createStore(true);
  const unsubscribe = adapter.subscribe(isOnline.setState);

  return {
    isOnline,
    /** Queries the adapter, whose events are not delivered while the app is suspended. */
    refresh: (): Promise<void> => adapter.getIsOnline().then(isOnline.setState, ignoreError),
    stop: unsubscribe,
  };
}
