import { useLocalSearchParams } from 'expo-router';

import { HandoverReceipt } from '@/components/cash/HandoverReceipt';
import { ReceiptSkeleton } from '@/components/history/ReceiptSkeleton';
import { ShareReceiptButton } from '@/components/receipt/ShareReceiptButton';
import { ShareReceiptError } from '@/components/receipt/ShareReceiptError';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCashAgentId } from '@/hooks/cash/useCashAgentId';
import { useHandover } from '@/hooks/cash/useHandover';
import { useShareReceipt } from '@/hooks/receipts/useShareReceipt';

export default function HandoverReceiptScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useHandover(id, useCashAgentId());
  const { receiptRef, ...share } = useShareReceipt();

  const footer = (
    <>
      <ShareReceiptError share={share} />
      <ShareReceiptButton share={share} variant="primary" />
    </>
  );

  return (
    <Screen title="Handover receipt" footer={query.data && footer}>
      <QueryState query={query} skeleton={<ReceiptSkeleton />} errorTitle="This receipt could not be loaded">
        {(handover) => <HandoverReceipt ref={receiptRef} handover={handover} />}
      </QueryState>
    </Screen>
  );
}
