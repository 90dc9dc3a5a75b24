import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { listBranchAgents } from '@/lib/api/agents';

const STALE_TIME_MS = 60_000;

/** Only a supervisor may enable it. */
export function useBranchAgents(isEnabled: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: ['profile', 'branchAgents'],
    queryFn: async () => (await listBranchAgents(api)).items,
    enabled: isEnabled,
    staleTime: STALE_TIME_MS,
  });
}
