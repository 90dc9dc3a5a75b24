import { useRouter } from 'expo-router';

import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction } from '@/lib/api/types';
import { formatAccountNumber, formatReceiptNumber } from '@/lib/formatting';
import { formatCoordinates } from '@/lib/submissions/labels';

function formatLocation({ lat, lng }: Transaction): string {
  return lat === null || lng === null ? 'Not recorded' : formatCoordinates({ lat, lng });
}

/** What the agent may see and the customer's receipt omits. */
export function TransactionDetails({ transaction }: { transaction: Transaction }) {
  const router = useRouter();
  const { formatCalendarDate, formatDateTime } = useFormatters();
  const { type, status, customerId, fromAccount, toAccount, postedAt, originalTransactionId } = transaction;

  return (
    <>
      <SectionHeader title="Not on the receipt" />
      <ListGroup>
        {fromAccount ? <DetailRow label="From account" value={formatAccountNumber(fromAccount)} /> : null}
        <DetailRow label="To account" value={formatAccountNumber(toAccount)} />
        {status === 'failed' ? null : (
          <DetailRow label="Received" value={postedAt ? formatDateTime(postedAt) : 'Not yet'} />
        )}
        <DetailRow label="Business day" value={formatCalendarDate(transaction.businessDate)} />
        {type === 'collection' ? <DetailRow label="Location" value={formatLocation(transaction)} /> : null}
        {originalTransactionId ? (
          <DetailRow
            label="Replaces receipt"
            value={formatReceiptNumber(originalTransactionId)}
            onPress={() => router.push(`/history/${originalTransactionId}`)}
          />
        ) : null}
        <DetailRow label="View customer" onPress={() => router.push(`/customers/${customerId}`)} />
      </ListGroup>
    </>
  );
}
