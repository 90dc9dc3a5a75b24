import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { CustomerSummary } from '@/lib/api/types';
import { isOtherBranchCustomer, listActiveAccounts } from '@/lib/customers/accounts';

export function CustomerActions({ customer }: { customer: CustomerSummary }) {
  const router = useRouter();
  const params = { customerId: customer.id };
  const openCollection = () => router.navigate({ pathname: '/collect', params });

  if (listActiveAccounts(customer).length === 0) {
    return (
      <Button
        label="Collect cash"
        disabledReason="This customer has no active account."
        onPress={openCollection}
      />
    );
  }
  return (
    <ButtonRow weights={[2, 3]}>
      {isOtherBranchCustomer(customer) ? null : (
        <Button
          label="Transfer"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/transfer', params })}
        />
      )}
      <Button label="Collect cash" onPress={openCollection} />
    </ButtonRow>
  );
}
