import { Banner } from '@/components/ui/Banner';
import type { ReceiptShare } from '@/hooks/receipts/useShareReceipt';

export function ShareReceiptError({ share }: { share: Pick<ReceiptShare, 'error'> }) {
  if (!share.error) return null;
  return (
    <Banner
      tone="danger"
      title="The receipt could not be shared."
      message="Try again, or show this screen."
    />
  );
}
