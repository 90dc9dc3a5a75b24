import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useStore } from '@/context/useStore';
import { filterAgentItems } from '@/lib/queue/localTransactions';

export function useQueue() {
  const { queue } = useServices();
  const session = useSession();
  const agentId = session.status === 'signedIn' ? session.agent.id : null;
  const { items: deviceItems, unreadableCount } = useStore(queue.contents);

  return {
    /** The signed-in agent's items, newest first. */
    items: useMemo(() => filterAgentItems(deviceItems, agentId).reverse(), [deviceItems, agentId]),
    /** Every agent's items on this device. */
    waitingCount: deviceItems.length,
    unreadableCount,
    isSyncing: useStore(queue.isSyncing),
    retryNow: queue.retryNow,
  };
}
