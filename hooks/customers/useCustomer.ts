import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { useCachedCustomer } from '@/hooks/customers/useCustomerCache';
import { getCustomer } from '@/lib/api/customers';
import type { CustomerSummary } from '@/lib/api/types';

/** `customer` comes from the offline cache until the server's `detail` arrives. */
export function useCustomer(id: string | undefined) {
  const api = useApi();
  const cachedCustomer = useCachedCustomer(id);
  const {
    data: detail,
    error,
    refetch,
  } = useQuery({
    queryKey: ['customers', 'detail', id],
    queryFn: id ? () => getCustomer(api, id) : skipToken,
  });
  const customer: CustomerSummary | undefined = detail ?? cachedCustomer;

  return { customer, detail, error, refetch };
}
