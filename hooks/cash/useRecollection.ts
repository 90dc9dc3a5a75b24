import { useAgent } from '@/context/SessionContext';
import { useCashPosition } from '@/hooks/cash/useCashPosition';
import { useCashState } from '@/hooks/cash/useCashState';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { useTransaction } from '@/hooks/queue/useTransaction';
import { findUnsyncedRecollection } from '@/lib/cash/position';
import { keepLatestCopies } from '@/lib/transactions/copies';

/** The collection to repeat. Offline it comes from the cash position that Home loaded. */
export function useRecollection(originalId: string) {
  const agentId = useAgent().id;
  const { transaction, error, refetch } = useTransaction(originalId);
  const owed = useCashPosition(agentId).data?.owedCollections.find(
    (item) => item.transaction.id === originalId,
  );
  const [original] = keepLatestCopies([transaction, owed?.transaction].filter((copy) => copy !== undefined));
  const stateQuery = useCashState(original);
  const state = stateQuery.data ?? owed;
  const unsyncedRecollection = findUnsyncedRecollection(originalId, state, useLocalTransactions());

  return {
    /** Undefined until the server has answered, or has failed to. */
    original: state || !stateQuery.isPending ? original : undefined,
    /** An unknown `state` does not block it: the server stores a second attempt as failed. */
    isAvailable: original?.agentId === agentId && state?.canCollectAgain !== false && !unsyncedRecollection,
    error: original ? null : error,
    refetch,
  };
}
