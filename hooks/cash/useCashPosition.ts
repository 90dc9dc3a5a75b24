import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { getCashPosition } from '@/lib/api/cash';
import { calculateCashOverview, type PositionSnapshot } from '@/lib/cash/position';
import { filterAgentItems } from '@/lib/queue/localTransactions';

/** Keeps the URL under the 8 kB that proxies accept. The queue sends its oldest items first. */
const MAX_QUEUED_ID_COUNT = 150;

/** One agent's cash, with the collections that this device has queued for them. */
export function useCashPosition(agentId: string) {
  const { api, queue, collections } = useServices();
  const localTransactions = useLocalTransactions();

  return useQuery({
    queryKey: ['cash', 'position', agentId],
    async queryFn(): Promise<PositionSnapshot> {
      const storedIds = collections.storedTransactions.getState().map(({ id }) => id);
      const queuedIds = filterAgentItems(queue.contents.getState().items, agentId)
        .slice(0, MAX_QUEUED_ID_COUNT)
        .map(({ id }) => id);
      return { position: await getCashPosition(api, agentId, queuedIds), storedIds };
    },
    select: (snapshot) => calculateCashOverview(snapshot, localTransactions),
  });
}
