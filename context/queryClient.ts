import { focusManager, hashKey, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/lib/adapters';
import type { Topic } from '@/lib/live/topics';
import type { Services } from '@/lib/services';

export const CUSTOMER_CACHE_QUERY_KEY = ['customers', 'cache'] as const;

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

/** Invalidates every query of `topics` except the customer cache, which is a large download. */
export function invalidateTopics(queryClient: QueryClient, topics: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey, queryHash }) =>
      topics.some((topic) => topic === queryKey[0]) && queryHash !== hashKey(CUSTOMER_CACHE_QUERY_KEY),
  });
}

/** The live connection reports `transactions` and `cash` itself, which would fetch them twice. */
function invalidateAfterCollection(queryClient: QueryClient, isLive: boolean): void {
  void invalidateTopics(queryClient, isLive ? ['customers'] : ['customers', 'transactions', 'cash']);
}

/** Refetches on reconnect, on foreground and after a collection is stored; clears the cache at sign-out. */
export function connectQueryClient(queryClient: QueryClient, services: Services): Unsubscribe {
  const { isLive, isOnline, session, collections } = services;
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
      if (session.getSessionId() !== null) invalidateAfterCollection(queryClient, isLive.getState());
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
