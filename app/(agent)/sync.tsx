import { EmptyQueue } from '@/components/sync/EmptyQueue';
import { QueueList } from '@/components/sync/QueueList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useQueue } from '@/hooks/queue/useQueue';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function SyncScreen() {
  const { items, unreadableCount, isSyncing, retryNow } = useQueue();
  const isOnline = useIsOnline();
  const goBack = useGoBack();

  if (items.length === 0) {
    return (
      <Screen title="Sync" footer={<Button label="Done" onPress={goBack} />}>
        <EmptyQueue unreadableCount={unreadableCount} />
      </Screen>
    );
  }

  const retryButton = (
    <Button
      label="Retry now"
      icon="refresh"
      isLoading={isSyncing}
      disabledReason={isOnline ? null : 'You are offline. Sending resumes when you reconnect.'}
      onPress={retryNow}
    />
  );
  return (
    <Screen title="Sync" isScrollable={false} footer={retryButton}>
      <QueueList items={items} unreadableCount={unreadableCount} isOnline={isOnline} />
    </Screen>
  );
}
