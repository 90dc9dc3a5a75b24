import { Banner } from '@/components/ui/Banner';
import { useQueue } from '@/hooks/queue/useQueue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount } from '@/lib/formatting';

/** Shows only a count, because nobody is signed in. */
export function WaitingCollectionsNotice() {
  const { waitingCount, isSyncing, retryNow } = useQueue();
  const isOnline = useIsOnline();
  if (waitingCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={`${formatCount(waitingCount, 'collection')} waiting to sync`}
      message={isOnline ? undefined : 'when you reconnect'}
      action={{
        label: isSyncing ? 'Sending…' : 'Retry now',
        isDisabled: isSyncing,
        onPress: () => void retryNow(),
      }}
    />
  );
}
