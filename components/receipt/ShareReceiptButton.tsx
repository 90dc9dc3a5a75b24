import { Button, type ButtonVariant } from '@/components/ui/Button';
import type { ReceiptShare } from '@/hooks/receipts/useShareReceipt';

interface ShareReceiptButtonProps {
  share: Pick<ReceiptShare, 'shareReceipt' | 'isSharing'>;
  variant?: ButtonVariant;
}

export function ShareReceiptButton({ share, variant = 'secondary' }: ShareReceiptButtonProps) {
  return (
    <Button
      label="Share"
      icon="share-outline"
      variant={variant}
      isLoading={share.isSharing}
      onPress={share.shareReceipt}
    />
  );
}
