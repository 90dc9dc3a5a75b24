import { type ComponentProps, useEffect } from 'react';

import { ShareReceiptButton } from '@/components/receipt/ShareReceiptButton';
import { ShareReceiptError } from '@/components/receipt/ShareReceiptError';
import { TransactionReceipt } from '@/components/receipt/TransactionReceipt';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RepeatTapGuard } from '@/components/ui/RepeatTapGuard';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Screen } from '@/components/ui/Screen';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import { useShareReceipt } from '@/hooks/receipts/useShareReceipt';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Transaction } from '@/lib/api/types';
import { getDisplayStatus } from '@/lib/transactions/status';

function describeResult(transaction: Transaction, isOnline: boolean): ComponentProps<typeof ResultHeader> {
  switch (getDisplayStatus(transaction)) {
    case 'pending_sync':
      return {
        icon: 'cloud-upload',
        tone: 'warning',
        title: 'Saved on this phone',
        subtitle: isOnline
          ? 'It is on its way to the bank. No need to wait.'
          : 'It will be sent when you reconnect.',
      };
    case 'posted':
      return {
        icon: 'checkmark-circle',
        title: transaction.type === 'transfer' ? 'Transfer sent' : 'Cash collected',
        subtitle: 'The money is in the account.',
      };
    case 'failed':
      return {
        icon: 'close-circle',
        tone: 'danger',
        title: 'The bank refused this',
        subtitle: 'The cash is still the customer’s. Return it and tell your supervisor.',
      };
    case 'reversed':
      return { icon: 'arrow-undo', tone: 'neutral', title: 'This was reversed' };
  }
}

/** Follows `submitted`, so that a provisional receipt turns final by itself. */
export function ReceiptStep({ submitted, onDone }: { submitted: Transaction; onDone(): void }) {
  const transaction = useLocalTransactions().find(({ id }) => id === submitted.id) ?? submitted;
  const isOnline = useIsOnline();
  const { receiptRef, ...share } = useShareReceipt();
  const { haptics } = useAdapters();
  const isFailed = transaction.status === 'failed';

  useEffect(() => haptics.playFeedback(isFailed ? 'error' : 'success'), [haptics, isFailed]);

  const footer = (
    <>
      <ShareReceiptError share={share} />
      <ButtonRow>
        <ShareReceiptButton share={share} />
        <Button label="Done" onPress={onDone} />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Screen footer={footer}>
        <ResultHeader {...describeResult(transaction, isOnline)} />
        <TransactionReceipt ref={receiptRef} transaction={transaction} />
      </Screen>
      <RepeatTapGuard />
    </>
  );
}
