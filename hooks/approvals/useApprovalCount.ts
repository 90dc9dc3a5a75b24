import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { getApprovalCounts } from '@/lib/api/approvals';

export function useApprovalCounts() {
  const api = useApi();
  const { role } = useAgent();
  return useQuery({
    queryKey: ['approvals', 'counts'],
    queryFn: () => getApprovalCounts(api),
    enabled: role === 'supervisor',
  });
}

/** For a badge, which is hidden at 0: so 0 for an agent, and until the count has loaded. */
export function useApprovalCount(): number {
  return useApprovalCounts().data?.totalCount ?? 0;
}
