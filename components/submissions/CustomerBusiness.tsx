import { router } from 'expo-router';

import { SubmissionRow } from '@/components/submissions/SubmissionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAgent } from '@/context/SessionContext';
import { useCustomerBusiness } from '@/hooks/submissions/useCustomerBusiness';
import type { Schemas } from '@/lib/api/types';
import { formatCount } from '@/lib/formatting';
import { MERCHANT_CATEGORY_LABELS } from '@/lib/submissions/labels';

function BusinessRows({ business: { merchants, loans } }: { business: Schemas['CustomerBusiness'] }) {
  const agent = useAgent();

  /** An agent may open only their own submissions. */
  function getPressHandler({ id, agentId }: { id: string; agentId: string }) {
    if (agent.role === 'supervisor') return () => router.push(`/approvals/${id}`);
    return agentId === agent.id ? () => router.push(`/submissions/${id}`) : undefined;
  }

  return (
    <ListGroup>
      {merchants.length + loans.length === 0 ? (
        <EmptyState
          isCompact
          icon="storefront-outline"
          title="No merchants or loans yet"
          message="A business that this customer owns appears here once it is onboarded."
        />
      ) : null}
      {merchants.map((merchant) => (
        <SubmissionRow
          key={merchant.id}
          submission={{ kind: 'merchant', status: merchant.status, title: merchant.businessName }}
          description={MERCHANT_CATEGORY_LABELS[merchant.category]}
          onPress={getPressHandler(merchant)}
        />
      ))}
      {loans.map((loan) => (
        <SubmissionRow
          key={loan.id}
          submission={{ ...loan, kind: 'loan', title: loan.businessName }}
          description={formatCount(loan.termMonths, 'month')}
          onPress={getPressHandler(loan)}
        />
      ))}
    </ListGroup>
  );
}

/** The section of a customer's detail that lists their merchants and loans. */
export function CustomerBusiness({ customerId }: { customerId: string }) {
  const query = useCustomerBusiness(customerId);
  return (
    <>
      <SectionHeader title="Merchants and loans" />
      <QueryState isCompact query={query} errorTitle="Merchants and loans could not be loaded">
        {(business) => <BusinessRows business={business} />}
      </QueryState>
    </>
  );
}
