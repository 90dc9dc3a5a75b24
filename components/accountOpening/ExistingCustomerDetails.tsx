import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useCustomer } from '@/hooks/customers/useCustomer';
import { useFormatters } from '@/hooks/useFormatters';
import type { CustomerSummary } from '@/lib/api/types';
import { describeCustomer } from '@/lib/customers/accounts';

interface ExistingCustomerDetailsProps {
  customer: CustomerSummary;
  onChange?(): void;
}

export function ExistingCustomerDetails({ customer, onChange }: ExistingCustomerDetailsProps) {
  const { formatCalendarDate } = useFormatters();
  const details = useCustomer(customer.id).detail?.details;
  return (
    <>
      <SelectedCustomerCard customer={customer} subtitle={describeCustomer(customer)} onChange={onChange} />
      {details ? (
        <ListGroup>
          <DetailRow label="Date of birth" value={formatCalendarDate(details.dateOfBirth)} />
          <DetailRow label="Address" value={details.address} />
          {details.email ? <DetailRow label="E-mail" value={details.email} /> : null}
        </ListGroup>
      ) : null}
      <Text variant="small" color={colors.secondary}>
        The bank already has this customer’s details. Only the back office can change them.
      </Text>
    </>
  );
}
