import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import type { Transaction } from '@/lib/api/types';

/** Leads from a queued collection to the sync screen, which shows its last error. */
export function PendingSyncBanner({ transaction }: { transaction: Transaction }) {
  const router = useRouter();
  if (transaction.status !== 'pending_sync') return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title="Saved on this phone."
      message="Waiting to sync."
      onPress={() => router.push('/sync')}
    />
  );
}
