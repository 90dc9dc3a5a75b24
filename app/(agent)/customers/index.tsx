import { useRouter } from 'expo-router';

import { CustomerPicker } from '@/components/customers/CustomerPicker';
import { Screen } from '@/components/ui/Screen';

export default function CustomersScreen() {
  const router = useRouter();
  return (
    <Screen title="Customers">
      <CustomerPicker
        onSelect={({ id }) => router.navigate({ pathname: '/customers/[id]', params: { id } })}
        onNewCustomer={() => router.navigate('/open-account')}
      />
    </Screen>
  );
}
