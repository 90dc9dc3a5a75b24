import { useLocalSearchParams } from 'expo-router';

import { RequestReversalButton, TransactionCashNotice } from '@/components/cash/TransactionCash';
import { PendingSyncBanner } from '@/components/history/PendingSyncBanner';
import { ReceiptSkeleton } from '@/components/history/ReceiptSkeleton';
import { TransactionDetails } from '@/components/history/TransactionDetails';
import { ShareReceiptButton } from '@/components/receipt/ShareReceiptButton';
import { ShareReceiptError } from '@/components/receipt/ShareReceiptError';
import { TransactionReceipt } from '@/components/receipt/TransactionReceipt';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useTransaction } from '@/hooks/queue/useTransaction';
import { useShareReceipt } from '@/hooks/receipts/useShareReceipt';

export default function TransactionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { transaction, error, refetch } = useTransaction(id);
  const { receiptRef, ...share } = useShareReceipt();

  if (!transaction) {
    return (
      <Screen title="Transaction">
        {error ? (
          <ErrorState error={error} title="This transaction could not be loaded" onRetry={refetch} />
        ) : (
          <ReceiptSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={transaction.type === 'transfer' ? 'Transfer' : 'Collection'}
      footer={
        <>
          <ShareReceiptError share={share} />
          <ShareReceiptButton share={share} variant="primary" />
        </>
      }
    >
      <PendingSyncBanner transaction={transaction} />
      <TransactionCashNotice transaction={transaction} />
      <TransactionReceipt ref={receiptRef} transaction={transaction} />
      <TransactionDetails transaction={transaction} />
      <RequestReversalButton transaction={transaction} />
    </Screen>
  );
}
