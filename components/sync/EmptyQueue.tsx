import { RefusedCollections } from '@/components/sync/RefusedCollections';
import { UnreadableItemsNotice } from '@/components/sync/UnreadableItemsNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';

export function EmptyQueue({ unreadableCount }: { unreadableCount: number }) {
  const refused = useLocalTransactions().filter(({ status }) => status === 'failed');
  if (unreadableCount === 0 && refused.length === 0) {
    return (
      <EmptyState
        icon="cloud-done-outline"
        tone="success"
        title="Everything is synced"
        message="The bank has received all your collections."
      />
    );
  }
  return (
    <>
      <UnreadableItemsNotice unreadableCount={unreadableCount} />
      <RefusedCollections transactions={refused} />
      <EmptyState icon="cloud-done-outline" title="Nothing else is waiting" />
    </>
  );
}
