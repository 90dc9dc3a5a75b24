import type { Transaction } from '@/lib/api/types';
import type { QueueItem } from '@/lib/queue/types';
import { keepLatestCopies } from '@/lib/transactions/copies';
import { compareNewestFirst } from '@/lib/transactions/order';

export function filterAgentItems(items: readonly QueueItem[], agentId: string | null): QueueItem[] {
  return items.filter((item) => item.transaction.agentId === agentId);
}

/** Lists one agent's queued and just-stored collections, each once and with its latest status. */
export function mergeLocalTransactions(
  items: readonly QueueItem[],
  storedTransactions: readonly Transaction[],
  agentId: string | null,
): Transaction[] {
  const queued = filterAgentItems(items, agentId).map((item) => item.transaction);
  return keepLatestCopies([...queued, ...storedTransactions]).sort(compareNewestFirst);
}
