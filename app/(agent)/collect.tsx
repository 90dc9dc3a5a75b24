import { useLocalSearchParams } from 'expo-router';

import { CollectionFlow } from '@/components/collection/CollectionFlow';
import { RepeatedCollection } from '@/components/collection/RepeatedCollection';
import { PrefillScreen } from '@/components/payment/PrefillScreen';
import { useCustomer } from '@/hooks/customers/useCustomer';

export default function CollectScreen() {
  const { customerId, originalTransactionId } = useLocalSearchParams<{
    customerId?: string;
    originalTransactionId?: string;
  }>();
  const { customer, error, refetch } = useCustomer(customerId);

  if (originalTransactionId) return <RepeatedCollection originalTransactionId={originalTransactionId} />;
  if (customerId && !customer) return <PrefillScreen type="collection" error={error} onRetry={refetch} />;
  return <CollectionFlow selection={customer && { customer }} />;
}
