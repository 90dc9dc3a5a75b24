import { useRouter } from 'expo-router';

import { TransactionRow } from '@/components/history/TransactionRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { type TransactionList, useTransactionList } from '@/hooks/history/useTransactionList';

const ROW_COUNT = 3;

function LatestRows({ transactions, isLoading, error, refetch }: TransactionList) {
  if (transactions.length > 0) {
    return (
      <ListGroup>
        {transactions.slice(0, ROW_COUNT).map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasDate />
        ))}
      </ListGroup>
    );
  }
  if (isLoading) return <SkeletonList rowCount={ROW_COUNT} />;
  return (
    <Card>
      {error ? (
        <ErrorState
          isCompact
          title="Your latest activity could not be loaded"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <EmptyState
          isCompact
          icon="receipt-outline"
          title="Nothing here yet"
          message="Start with Collect cash. Each payment you take shows here."
        />
      )}
    </Card>
  );
}

export function LatestTransactions() {
  const router = useRouter();
  const list = useTransactionList({}, ROW_COUNT);
  return (
    <>
      <SectionHeader
        title="Latest"
        action={{ label: 'See all', onPress: () => router.navigate('/history') }}
      />
      <LatestRows {...list} />
    </>
  );
}
