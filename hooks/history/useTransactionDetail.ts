import { useKnownTransactions } from '@/hooks/history/useKnownTransactions';
import { useTransaction } from '@/hooks/queue/useTransaction';

/** Falls back to the row that a list loaded, so that any listed item opens at once, also offline. */
export function useTransactionDetail(id: string) {
  const { transaction, error, refetch } = useTransaction(id);
  const listKnownTransactions = useKnownTransactions();
  const isQueuedOrMissing = !transaction || transaction.status === 'pending_sync';

  return {
    transaction: isQueuedOrMissing ? listKnownTransactions().find((row) => row.id === id) : transaction,
    error,
    refetch: (): void => void refetch(),
  };
}
