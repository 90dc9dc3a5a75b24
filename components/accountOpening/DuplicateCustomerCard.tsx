import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { CustomerSummary } from '@/lib/api/types';
import { describeCustomer } from '@/lib/customers/accounts';
import { getFirstName } from '@/lib/formatting';

interface DuplicateCustomerCardProps {
  customer: CustomerSummary;
  onContinue(): void;
}

export function DuplicateCustomerCard({ customer, onContinue }: DuplicateCustomerCardProps) {
  return (
    <>
      <Banner
        tone="warning"
        icon="people-outline"
        title="Already a customer."
        message="The bank knows this ID, so no new customer is created."
      />
      <SelectedCustomerCard customer={customer} subtitle={describeCustomer(customer)} />
      <Button label={`Continue with ${getFirstName(customer.fullName)}`} onPress={onContinue} />
    </>
  );
}
