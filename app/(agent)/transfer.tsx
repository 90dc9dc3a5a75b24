import { useLocalSearchParams } from 'expo-router';

import { PrefillScreen } from '@/components/payment/PrefillScreen';
import { TransferFlow } from '@/components/transfer/TransferFlow';
import { useCustomer } from '@/hooks/customers/useCustomer';

export default function TransferScreen() {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  const { customer, error, refetch } = useCustomer(customerId);

  if (customerId && !customer) return <PrefillScreen type="transfer" error={error} onRetry={refetch} />;
  return <TransferFlow selection={customer && { customer }} />;
}
