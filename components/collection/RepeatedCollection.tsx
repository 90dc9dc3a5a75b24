import { CollectionFlow } from '@/components/collection/CollectionFlow';
import { PAYMENT_TITLES } from '@/components/payment/PaymentScreen';
import { PrefillScreen } from '@/components/payment/PrefillScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCustomer } from '@/hooks/customers/useCustomer';
import { useTransaction } from '@/hooks/queue/useTransaction';
import { isVoid } from '@/lib/transactions/status';

/** Collects the cash of a failed or reversed collection again, prefilled from it and linked to it. */
export function RepeatedCollection({ originalTransactionId }: { originalTransactionId: string }) {
  const { transaction: original, ...originalQuery } = useTransaction(originalTransactionId);
  const { customer, ...customerQuery } = useCustomer(original?.customerId);

  if (!original)
    return <PrefillScreen type="collection" error={originalQuery.error} onRetry={originalQuery.refetch} />;
  if (original.type !== 'collection' || !isVoid(original)) {
    return (
      <Screen title={PAYMENT_TITLES.collection}>
        <EmptyState
          icon="checkmark-done"
          title="Nothing to collect again"
          message="Only a failed or reversed collection can be collected again."
        />
      </Screen>
    );
  }
  if (!customer)
    return <PrefillScreen type="collection" error={customerQuery.error} onRetry={customerQuery.refetch} />;
  return <CollectionFlow selection={{ customer, accountId: original.accountId }} original={original} />;
}
