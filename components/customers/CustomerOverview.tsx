import { CustomerAccounts } from '@/components/customers/CustomerAccounts';
import { CustomerActivity } from '@/components/customers/CustomerActivity';
import { CustomerIdentity } from '@/components/customers/CustomerIdentity';
import { CustomerPersonalDetails } from '@/components/customers/CustomerPersonalDetails';
import { CustomerBusiness } from '@/components/submissions/CustomerBusiness';
import { Banner } from '@/components/ui/Banner';
import { isConnectionError } from '@/lib/api/errors';
import type { CustomerDetail, CustomerSummary } from '@/lib/api/types';
import { isOtherBranchCustomer } from '@/lib/customers/accounts';

interface CustomerOverviewProps {
  customer: CustomerSummary;
  /** Undefined while only the offline cache's copy is available. */
  detail: CustomerDetail | undefined;
  error: Error | null;
  onRetry(): void;
}

function RefreshNotice({ detail, error, onRetry }: Omit<CustomerOverviewProps, 'customer'>) {
  if (!error) return null;
  const isUnreachable = isConnectionError(error);
  return (
    <Banner
      tone="warning"
      icon={isUnreachable ? 'cloud-offline-outline' : undefined}
      title={isUnreachable ? 'You are offline.' : 'The bank didn’t answer.'}
      message={detail ? 'Balances may be out of date.' : 'This is the copy on your phone, without balances.'}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function CustomerOverview({ customer, detail, error, onRetry }: CustomerOverviewProps) {
  return (
    <>
      <CustomerIdentity
        customer={customer}
        branchName={detail?.branchName}
        photoUrl={detail?.details?.photoUrl}
      />
      <RefreshNotice detail={detail} error={error} onRetry={onRetry} />
      {isOtherBranchCustomer(customer) ? (
        <Banner
          icon="business-outline"
          title="Another branch’s customer."
          message="You can collect cash, but not see their details or balances."
        />
      ) : null}
      <CustomerAccounts customer={customer} balancesMinor={detail?.details?.balancesMinor} />
      {detail?.details ? <CustomerBusiness customerId={customer.id} /> : null}
      <CustomerActivity customer={customer} />
      {detail?.details ? (
        <CustomerPersonalDetails idNumber={detail.idNumber} details={detail.details} />
      ) : null}
    </>
  );
}
