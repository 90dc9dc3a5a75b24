import { useRouter } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useUnconfirmedTransfer } from '@/hooks/transfer/useUnconfirmedTransfer';
import { useFormatters } from '@/hooks/useFormatters';

export function UnconfirmedTransferBanner() {
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const transfer = useUnconfirmedTransfer();
  if (!transfer) return null;

  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title="A transfer is not confirmed."
      message={`Check the ${formatMoney(transfer.draft.amountMinor)} to ${transfer.draft.holderName}.`}
      onPress={() => router.navigate('/transfer')}
    />
  );
}
