import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useServices } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { searchCustomers } from '@/lib/api/customers';
import { isConnectionError } from '@/lib/api/errors';
import type { CustomerSummary } from '@/lib/api/types';
import { deduplicateById } from '@/lib/arrays';
import { listRecentCustomers } from '@/lib/customers/recentCustomers';
import { searchIndex } from '@/lib/customers/search';
import { normaliseInput } from '@/lib/text';

const DEBOUNCE_MS = 300;
const MIN_SERVER_QUERY_LENGTH = 2;
const MAX_CACHE_MATCH_COUNT = 50;

interface CustomerSearch {
  customers: CustomerSummary[];
  /** Whether more customers may still arrive from the server. */
  isSearching: boolean;
  error: Error | null;
  isOffline: boolean;
  refetch(): Promise<unknown>;
}

function useRecentCustomers(isEnabled: boolean): CustomerSearch {
  const { customerCache } = useServices();
  const cache = useStore(customerCache.store);
  const local = useLocalTransactions();
  const fill = useQuery({
    queryKey: ['customers', 'cache-fill'],
    queryFn: () => customerCache.fill().then(() => null),
    enabled: isEnabled && cache === null,
  });

  return {
    customers: useMemo(() => (cache ? listRecentCustomers(cache, local) : []), [cache, local]),
    isSearching: cache === null && fill.isPending,
    error: cache === null ? fill.error : null,
    isOffline: !useIsOnline(),
    refetch: fill.refetch,
  };
}

function useMatchingCustomers(query: string): CustomerSearch {
  const { api, customerCache } = useServices();
  const cache = useStore(customerCache.store);
  const isOnline = useIsOnline();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const isServerQuery = isOnline && query.length >= MIN_SERVER_QUERY_LENGTH;

  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['customers', 'search', query],
    queryFn: ({ signal }) => searchCustomers(api, query, signal),
    enabled: isServerQuery && query === debouncedQuery,
  });
  const customers = useMemo(() => {
    const cacheMatches = searchIndex(cache?.index ?? [], query, MAX_CACHE_MATCH_COUNT);
    return deduplicateById([...cacheMatches, ...(data?.items ?? [])]);
  }, [cache, query, data]);

  return {
    customers,
    isSearching: isServerQuery && isPending,
    error,
    isOffline: !isOnline || isConnectionError(error),
    refetch,
  };
}

/** Shows the cache's matches at once and merges the server's in. An empty query lists recent customers. */
export function useCustomerSearch(query: string): CustomerSearch {
  const normalisedQuery = normaliseInput(query).trim();
  const recent = useRecentCustomers(normalisedQuery === '');
  const matching = useMatchingCustomers(normalisedQuery);
  return normalisedQuery === '' ? recent : matching;
}
