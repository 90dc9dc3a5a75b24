import { CollectionAmountStep } from '@/components/collection/CollectionAmountStep';
import { CollectionConfirmStep } from '@/components/collection/CollectionConfirmStep';
import { CollectionCustomerStep } from '@/components/collection/CollectionCustomerStep';
import { PinStep } from '@/components/payment/PinStep';
import { ReceiptStep } from '@/components/payment/ReceiptStep';
import { PinApproval } from '@/components/pin/PinApproval';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import {
  type CollectionFlowState,
  type CollectionPrefill,
  useCollectionFlow,
} from '@/hooks/collection/useCollectionFlow';
import { useFormatters } from '@/hooks/useFormatters';

function CollectionStep({ flow }: { flow: CollectionFlowState }) {
  const { formatMoney } = useFormatters();
  const { step, navigation } = flow;

  switch (step.name) {
    case 'entry': {
      const { customer, account } = flow.selection;
      if (!customer || !account) return <CollectionCustomerStep flow={flow} />;
      return <CollectionAmountStep flow={flow} customer={customer} account={account} />;
    }
    case 'confirm':
      return <CollectionConfirmStep flow={flow} draft={step.draft} />;
    case 'pin': {
      const money = formatMoney(step.draft.amountMinor);
      return (
        <PinStep type="collection" onBack={navigation.goBack}>
          <PinApproval
            mode="device"
            purpose={`to collect ${money} from ${step.draft.customer.fullName}`}
            emphasis={money}
            onPinEntered={(pin) => flow.submitWithPin(step.id, step.draft, pin)}
          />
        </PinStep>
      );
    }
    case 'receipt':
      return <ReceiptStep submitted={step.transaction} onDone={navigation.leaveFlow} />;
  }
}

export function CollectionFlow(prefill: CollectionPrefill) {
  const flow = useCollectionFlow(prefill);
  return (
    <>
      <CollectionStep flow={flow} />
      <DiscardSheet {...flow.navigation.discardSheet} title="Discard this collection?" />
    </>
  );
}
