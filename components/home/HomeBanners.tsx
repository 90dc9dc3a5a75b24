import { useRouter } from 'expo-router';

import { OwedCashBanners } from '@/components/cash/OwedCashBanners';
import { UnconfirmedTransferBanner } from '@/components/transfer/UnconfirmedTransferBanner';
import { Banner } from '@/components/ui/Banner';
import { useQueue } from '@/hooks/queue/useQueue';
import { useIsEnrolled } from '@/hooks/session/usePin';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount } from '@/lib/formatting';
import { hasStoppedRetrying } from '@/lib/queue/retry';

export function HomeBanners() {
  const router = useRouter();
  const { items, unreadableCount } = useQueue();
  const isEnrolled = useIsEnrolled();
  const isOnline = useIsOnline();
  const hasStoppedItem = items.some(hasStoppedRetrying);
  const openSync = () => router.navigate('/sync');

  return (
    <>
      <UnconfirmedTransferBanner />
      <OwedCashBanners />
      {items.length > 0 ? (
        <Banner
          tone={hasStoppedItem ? 'danger' : 'warning'}
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
          title={`${formatCount(items.length, 'collection')} waiting to sync`}
          message={hasStoppedItem ? '· Open to retry' : undefined}
          onPress={openSync}
        />
      ) : null}
      {unreadableCount > 0 ? (
        <Banner
          tone="danger"
          title={`${formatCount(unreadableCount, 'saved collection')} can’t be read`}
          onPress={openSync}
        />
      ) : null}
      {!isOnline && items.length === 0 ? (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title="You are offline."
          message="Transfers and forms need a connection."
        />
      ) : null}
      {isOnline && !isEnrolled ? (
        <Banner
          tone="info"
          icon="phone-portrait-outline"
          title="Confirm your PIN"
          message="once, to collect cash offline on this phone."
          onPress={() => router.navigate('/confirm-pin')}
        />
      ) : null}
    </>
  );
}
