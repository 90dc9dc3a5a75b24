import { useRouter } from 'expo-router';

import { TransactionRow } from '@/components/history/TransactionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useAgent } from '@/context/SessionContext';
import { type TransactionList, useTransactionList } from '@/hooks/history/useTransactionList';
import type { CustomerSummary } from '@/lib/api/types';

const ROW_COUNT = 5;

function ActivityList({ list }: { list: TransactionList }) {
  if (list.transactions.length > 0) {
    return (
      <ListGroup>
        {list.transactions.slice(0, ROW_COUNT).map((transaction) => (
          <TransactionRow key={transaction.id} hasDate transaction={transaction} />
        ))}
      </ListGroup>
    );
  }
  if (list.isLoading) return <SkeletonList rowCount={2} />;
  return (
    <ListGroup>
      {list.error ? (
        <ErrorState
          isCompact
          error={list.error}
          title="Activity could not be loaded"
          onRetry={list.refetch}
        />
      ) : (
        <EmptyState
          isCompact
          icon="receipt-outline"
          title="No activity yet"
          message="Your collections and transfers for this customer will appear here."
        />
      )}
    </ListGroup>
  );
}

export function CustomerActivity({ customer }: { customer: CustomerSummary }) {
  const router = useRouter();
  const scope = useAgent().role === 'supervisor' ? 'branch' : 'own';
  const list = useTransactionList({ customerId: customer.id, scope }, ROW_COUNT);
  const seeAllAction = {
    label: 'See all',
    'aria-label': 'See all activity',
    onPress: () =>
      router.push({
        pathname: '/history',
        params: { customerId: customer.id, scope },
      }),
  };

  return (
    <>
      <SectionHeader
        title="Recent activity"
        action={list.transactions.length > 0 ? seeAllAction : undefined}
      />
      <ActivityList list={list} />
    </>
  );
}
