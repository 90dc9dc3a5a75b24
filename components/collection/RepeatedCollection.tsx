import { useState } from 'react';

import { CollectionFlow } from '@/components/collection/CollectionFlow';
import { PAYMENT_TITLES } from '@/components/payment/PaymentScreen';
import { PrefillScreen } from '@/components/payment/PrefillScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRecollection } from '@/hooks/cash/useRecollection';
import { useCustomer } from '@/hooks/customers/useCustomer';
import type { Transaction } from '@/lib/api/types';
import { isVoid } from '@/lib/transactions/status';

function NothingToCollect({ message }: { message: string }) {
  return (
    <Screen title={PAYMENT_TITLES.collection}>
      <EmptyState icon="checkmark-done" title="Nothing to collect again" message={message} />
    </Screen>
  );
}

function PrefilledCollection(props: { original: Transaction; isAvailable: boolean }) {
  // Read once: the flow's own collection makes it unavailable, and its receipt has to stay.
  const [{ original, isAvailable }] = useState(props);
  const { customer, error, refetch } = useCustomer(original.customerId);

  if (!isAvailable) {
    return (
      <NothingToCollect message="Only its own agent can collect it again, once, and not after a cash return." />
    );
  }
  if (!customer) return <PrefillScreen type="collection" error={error} onRetry={refetch} />;
  return <CollectionFlow selection={{ customer, accountId: original.accountId }} original={original} />;
}

/** Collects the cash of a failed or reversed collection again, prefilled from it and linked to it. */
export function RepeatedCollection({ originalTransactionId }: { originalTransactionId: string }) {
  const { original, isAvailable, error, refetch } = useRecollection(originalTransactionId);

  if (!original) return <PrefillScreen type="collection" error={error} onRetry={refetch} />;
  if (original.type !== 'collection' || !isVoid(original)) {
    return <NothingToCollect message="Only a failed or reversed collection can be collected again." />;
  }
  return <PrefilledCollection original={original} isAvailable={isAvailable} />;
}
