import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { getCustomerBusiness } from '@/lib/api/submissions';

export function useCustomerBusiness(customerId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['merchants', 'customer', customerId],
    queryFn: () => getCustomerBusiness(api, customerId),
  });
}
