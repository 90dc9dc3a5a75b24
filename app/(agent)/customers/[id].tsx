import { useLocalSearchParams } from 'expo-router';

import { CustomerActions } from '@/components/customers/CustomerActions';
import { CustomerOverview } from '@/components/customers/CustomerOverview';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useCustomer } from '@/hooks/customers/useCustomer';
import { useRefreshCustomer } from '@/hooks/customers/useRefreshCustomer';

export default function CustomerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { customer, detail, error } = useCustomer(id);
  const refreshCustomer = useRefreshCustomer(id);

  if (!customer) {
    return (
      <Screen title="Customer">
        {error ? (
          <ErrorState error={error} title="This customer could not be loaded" onRetry={refreshCustomer} />
        ) : (
          <SkeletonList rowCount={4} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Customer" onRefresh={refreshCustomer} footer={<CustomerActions customer={customer} />}>
      <CustomerOverview customer={customer} detail={detail} error={error} onRetry={refreshCustomer} />
    </Screen>
  );
}
