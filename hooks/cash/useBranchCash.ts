import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { listAgentCash } from '@/lib/api/cash';

/** The cash of every agent whom the signed-in user supervises. Loads nothing for an agent. */
export function useBranchCash() {
  const api = useApi();
  return useQuery({
    queryKey: ['cash', 'agents'],
    queryFn: async () => (await listAgentCash(api)).items,
    enabled: useAgent().role === 'supervisor',
  });
}
