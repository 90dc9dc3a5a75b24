import type { AgentCash, CashPosition, CashState } from '@/lib/api/cash';
import type { Transaction } from '@/lib/api/types';

export interface PositionSnapshot {
  position: CashPosition;
  /** The device's collections that the server had stored before `position` was requested. */
  storedIds: string[];
}

export interface CashOverview extends CashPosition {
  queuedMinor: number;
}

function sumAmounts(transactions: readonly Transaction[]): number {
  return transactions.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** Finds the device's collection that repeats `originalId` and that `state` does not reflect yet. */
export function findUnsyncedRecollection(
  originalId: string,
  state: CashState | undefined,
  localTransactions: readonly Transaction[],
): Transaction | undefined {
  if (state?.recollectionId) return undefined;
  return localTransactions.find(({ originalTransactionId }) => originalTransactionId === originalId);
}

/**
 * Adds to the server's position each local collection that it does not include, so that any cash is
 * in exactly one of the three figures: on hand, queued or owed to customers.
 */
export function calculateCashOverview(
  { position, storedIds }: PositionSnapshot,
  localTransactions: readonly Transaction[],
): CashOverview {
  const countedIds = new Set([...storedIds, ...position.storedQueuedIds]);
  const uncounted = localTransactions.filter(
    ({ id, agentId }) => agentId === position.agentId && !countedIds.has(id),
  );
  const sumByStatus = (status: Transaction['status']) =>
    sumAmounts(uncounted.filter((transaction) => transaction.status === status));
  const recollectedMinor = position.owedCollections.reduce((sum, owed) => {
    const recollection = findUnsyncedRecollection(owed.transaction.id, owed, uncounted);
    return sum + Math.min(owed.owedMinor, recollection?.amountMinor ?? 0);
  }, 0);

  return {
    ...position,
    cashOnHandMinor: position.cashOnHandMinor + sumByStatus('posted'),
    queuedMinor: sumByStatus('pending_sync'),
    owedToCustomersMinor: position.owedToCustomersMinor + sumByStatus('failed') - recollectedMinor,
  };
}

/** What a branch owes one agent does not offset what another holds. */
export function summariseAgentCash(agents: readonly AgentCash[]) {
  const holders = agents.filter(({ cashOnHandMinor }) => cashOnHandMinor > 0);
  return {
    heldMinor: holders.reduce((sum, agent) => sum + agent.cashOnHandMinor, 0),
    holderCount: holders.length,
    owedToCustomersMinor: agents.reduce((sum, agent) => sum + agent.owedToCustomersMinor, 0),
    openHandoverCount: agents.filter(({ openHandoverId }) => openHandoverId).length,
  };
}

/** Omits deactivated agents with nothing to settle. The branch `firstBranchId` comes first. */
export function groupAgentsByBranch(agents: readonly AgentCash[], firstBranchId: string) {
  const listed = agents.filter(
    (agent) =>
      agent.isActive || agent.cashOnHandMinor !== 0 || agent.owedToCustomersMinor > 0 || agent.openHandoverId,
  );
  const namesById = new Map(listed.map(({ branchId, branchName }) => [branchId, branchName]));
  return [...namesById]
    .map(([id, name]) => ({ id, name, agents: listed.filter(({ branchId }) => branchId === id) }))
    .sort(
      (a, b) =>
        Number(b.id === firstBranchId) - Number(a.id === firstBranchId) || a.name.localeCompare(b.name),
    );
}
