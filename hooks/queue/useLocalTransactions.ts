import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { useStore } from '@/context/useStore';
import type { Transaction } from '@/lib/api/types';
import { mergeLocalTransactions } from '@/lib/queue/localTransactions';

/** The agent's queued collections and those that left the queue in this session, newest first. */
export function useLocalTransactions(): Transaction[] {
  const { queue, collections } = useServices();
  const agentId = useAgent().id;
  const { items } = useStore(queue.contents);
  const stored = useStore(collections.storedTransactions);
  return useMemo(() => mergeLocalTransactions(items, stored, agentId), [items, stored, agentId]);
}
