import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/lib/formatting';

export function UnreadableItemsNotice({ unreadableCount }: { unreadableCount: number }) {
  if (unreadableCount === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="key-outline"
      title={`${formatCount(unreadableCount, 'saved collection')} can’t be read.`}
      message="This phone’s security key is missing. Tell your supervisor, and don’t reinstall the app. Scanning the code on a customer’s receipt still records that payment."
    />
  );
}
