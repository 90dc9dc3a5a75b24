import { useServices } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';
import { useIsEnrolled } from '@/hooks/session/usePin';
import type { CustomerSummary } from '@/lib/api/types';

export function useCachedCustomer(id: string | undefined): CustomerSummary | undefined {
  return useStore(useServices().customerCache.store)?.customers.find((customer) => customer.id === id);
}

export function useIsOfflineReady(): boolean {
  const cache = useStore(useServices().customerCache.store);
  return useIsEnrolled() && cache !== null && cache.customers.length > 0;
}
