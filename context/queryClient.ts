import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/lib/adapters';
import type { Services } from '@/lib/services';

/** The customer cache is a large download, so a posted collection does not invalidate it. */
export const CUSTOMER_CACHE_QUERY_KEY = ['customers', 'cache'] as const;
const TOPICS_CHANGED_BY_COLLECTION: unknown[] = ['transactions', 'customers', 'cash'];

/** With `networkMode: 'always'` an offline query fails at once instead of pausing behind a spinner. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      // A mutation's variables can hold a PIN or a password.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

function invalidateAfterCollection(queryClient: QueryClient): void {
  const customerCacheQuery = queryClient.getQueryCache().find({ queryKey: CUSTOMER_CACHE_QUERY_KEY });
  void queryClient.invalidateQueries({
    predicate: (query) =>
      TOPICS_CHANGED_BY_COLLECTION.includes(query.queryKey[0]) && query !== customerCacheQuery,
  });
}

/** Refetches on reconnect, on foreground and after a collection is stored; clears the cache at sign-out. */
export function connectQueryClient(queryClient: QueryClient, services: Services): Unsubscribe {
  const { isOnline, session, collections } = services;
  onlineManager.setOnline(isOnline.getState());

  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const unsubscribers = [
    () => appStateSubscription.remove(),
    isOnline.subscribe(() => onlineManager.setOnline(isOnline.getState())),
    session.store.subscribe(() => {
      if (session.getSessionId() === null) queryClient.clear();
    }),
    collections.storedTransactions.subscribe(() => {
      if (session.getSessionId() !== null) invalidateAfterCollection(queryClient);
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
