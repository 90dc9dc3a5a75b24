import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { useHandoverList } from '@/hooks/submissions/useSubmissionList';
import type { HandoverDetail } from '@/lib/api/cash';
import { getCashRequest } from '@/lib/cash/requests';

export function useHandover(id: string | undefined, agentId: string) {
  const api = useApi();
  const isOwn = agentId === useAgent().id;

  async function getHandover(handoverId: string): Promise<HandoverDetail> {
    const submission = await getCashRequest(api, handoverId, isOwn);
    if (submission.kind === 'handover') return submission;
    throw new Error(`submission ${handoverId} has kind=${submission.kind}, expected handover`);
  }

  return useQuery({ queryKey: ['cash', 'handover', id], queryFn: id ? () => getHandover(id) : skipToken });
}

/** The agent's latest handover, if it was rejected and so has to be declared again. */
export function useRejectedHandover(agentId: string): HandoverDetail | undefined {
  const latest = useHandoverList(agentId).data?.[0];
  return useHandover(latest?.status === 'rejected' ? latest.id : undefined, agentId).data;
}
