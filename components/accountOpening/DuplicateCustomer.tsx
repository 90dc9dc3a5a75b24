import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { Banner } from '@/components/ui/Banner';
import type { CustomerSummary } from '@/lib/api/types';
import { describeCustomer } from '@/lib/customers/accounts';

export function DuplicateCustomer({ customer }: { customer: CustomerSummary }) {
  return (
    <>
      <Banner
        tone="warning"
        icon="people-outline"
        title="Already a customer."
        message="Continue to open an account for them. If this is someone else, check the number."
      />
      <SelectedCustomerCard customer={customer} subtitle={describeCustomer(customer)} />
    </>
  );
}
