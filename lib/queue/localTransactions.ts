import type { Transaction } from '@/lib/api/types';
import { deduplicateById } from '@/lib/arrays';
import type { QueueItem } from '@/lib/queue/types';

export function sortNewestFirst(transactions: readonly Transaction[]): Transaction[] {
  return [...transactions].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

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
  return sortNewestFirst(deduplicateById([...queued, ...storedTransactions]));
}
