import { type QueryKey, useQuery } from '@tanstack/react-query';

import { CUSTOMER_CACHE_QUERY_KEY } from '@/context/queryClient';
import { useServices } from '@/context/ServicesContext';

function useRefreshOnInvalidation(queryKey: QueryKey, refresh: () => Promise<void>): void {
  useQuery({
    queryKey,
    queryFn: () => refresh().then(() => null),
    initialData: null,
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
}

/** Refreshes the state that lives outside react-query whenever its topic is invalidated. */
export function useSessionTopics(): void {
  const { branding, customerCache, refreshProfile } = useServices();
  useRefreshOnInvalidation(['branding'], branding.refresh);
  useRefreshOnInvalidation(['profile'], refreshProfile);
  useRefreshOnInvalidation(CUSTOMER_CACHE_QUERY_KEY, customerCache.refresh);
}
