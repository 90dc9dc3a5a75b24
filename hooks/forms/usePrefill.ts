import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useApi } from '@/context/ServicesContext';
import type { ApiClient } from '@/lib/api/client';
import type { PrefillParams } from '@/lib/forms/prefill';

/** Loads what the route's parameters name, once. Every member of `Prefill` must be optional. */
export function usePrefill<Prefill extends object>(
  loadPrefill: (api: ApiClient, params: PrefillParams) => Promise<Prefill>,
): UseQueryResult<Prefill> {
  const api = useApi();
  const { correctionOf, customerId, merchantId } = useLocalSearchParams<Record<string, string>>();
  const params = { correctionOf, customerId, merchantId };

  return useQuery({
    // Under no topic, so that an invalidation never changes what an open form started from.
    queryKey: ['prefill', params],
    queryFn: () => loadPrefill(api, params),
    initialData: Object.values(params).some(Boolean) ? undefined : ({} as Prefill),
    staleTime: Infinity,
    gcTime: 0,
  });
}
