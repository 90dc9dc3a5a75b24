import { PAYMENT_TITLES } from '@/components/payment/PaymentScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { Transaction } from '@/lib/api/types';

interface PrefillScreenProps {
  type: Transaction['type'];
  error: Error | null;
  onRetry(): void;
}

/** Shown until the record that the route's parameters name has loaded. */
export function PrefillScreen({ type, error, onRetry }: PrefillScreenProps) {
  return (
    <Screen title={PAYMENT_TITLES[type]}>
      {error ? (
        <ErrorState error={error} title="The customer’s details could not be loaded" onRetry={onRetry} />
      ) : (
        <SkeletonList rowCount={2} />
      )}
    </Screen>
  );
}
