import { useRouter } from 'expo-router';
import { useState } from 'react';

import { AccountSelectionStep } from '@/components/payment/AccountSelectionStep';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useCollectionBlocker } from '@/hooks/collection/useCollectionBlocker';
import type { CollectionFlowState } from '@/hooks/collection/useCollectionFlow';
import { useFormatters } from '@/hooks/useFormatters';

export function CollectionCustomerStep({ flow }: { flow: CollectionFlowState }) {
  const router = useRouter();
  const { formatMoney } = useFormatters();
  const blocker = useCollectionBlocker(undefined);
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const { original } = flow;

  function openAccountForm(): void {
    setIsWarningVisible(false);
    router.navigate('/open-account');
  }

  return (
    <>
      <AccountSelectionStep
        type="collection"
        selection={flow.selection}
        onBack={flow.navigation.goBack}
        onNewCustomer={() => setIsWarningVisible(true)}
      >
        {blocker ? <Banner tone="danger" {...blocker} /> : null}
        {original ? (
          <Banner
            icon="refresh"
            title="Collecting again."
            message={`Choose where the ${formatMoney(original.amountMinor)} from ${original.customerName} should go.`}
          />
        ) : null}
      </AccountSelectionStep>
      <ConfirmSheet
        isVisible={isWarningVisible}
        title="Don’t take any cash yet"
        message="A new customer needs an account first. No cash can be taken until a supervisor has approved it."
        confirmLabel="Open an account"
        onConfirm={openAccountForm}
        onClose={() => setIsWarningVisible(false)}
      />
    </>
  );
}
