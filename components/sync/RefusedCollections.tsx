import { TransactionRow } from '@/components/history/TransactionRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Transaction } from '@/lib/api/types';

/** A refused collection leaves the queue too, and must not pass for a posted one. */
export function RefusedCollections({ transactions }: { transactions: Transaction[] }) {
  if (transactions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Refused by the bank" />
      <ListGroup>
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} hasDate transaction={transaction} />
        ))}
      </ListGroup>
    </>
  );
}
