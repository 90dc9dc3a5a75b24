import { useState } from 'react';

import { ReferenceButton, ReferenceField } from '@/components/collection/ReferenceInput';
import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { PaymentScreen } from '@/components/payment/PaymentScreen';
import { AmountField } from '@/components/ui/AmountField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAgent } from '@/context/SessionContext';
import { useCollectionBlocker } from '@/hooks/collection/useCollectionBlocker';
import type { CollectionFlowState } from '@/hooks/collection/useCollectionFlow';
import { useLimitMessage } from '@/hooks/payment/useLimitMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { AccountSummary, CustomerSummary } from '@/lib/api/types';
import { formatReceiptNumber } from '@/lib/formatting';

interface CollectionAmountStepProps {
  flow: CollectionFlowState;
  customer: CustomerSummary;
  account: AccountSummary;
}

export function CollectionAmountStep({ flow, customer, account }: CollectionAmountStepProps) {
  const { amountMinor, reference, original } = flow;
  const { transactionLimitMinor } = useAgent();
  const { formatAmount } = useFormatters();
  const { isShort } = useScreenSize();
  const blocker = useCollectionBlocker(account);
  const limitMessage = useLimitMessage('collection', amountMinor);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function reviewCollection(): void {
    setIsSubmitted(true);
    if (amountMinor) flow.reviewDraft({ customer, account, amountMinor, reference: reference.trim() });
  }

  const hint = original
    ? `Collecting again for receipt ${formatReceiptNumber(original.id)}`
    : `Up to ${formatAmount(transactionLimitMinor)} per collection`;
  const referenceProps = { value: reference, onChangeText: flow.setReference };
  const footer = (
    <>
      {blocker ? <Banner tone="danger" {...blocker} /> : null}
      <ButtonRow>
        {isShort ? <ReferenceButton {...referenceProps} /> : null}
        <Button label="Continue" isDisabled={Boolean(blocker ?? limitMessage)} onPress={reviewCollection} />
      </ButtonRow>
    </>
  );

  return (
    <PaymentScreen type="collection" stepLabel="Amount" onBack={flow.navigation.goBack} footer={footer}>
      <SelectedCustomerCard customer={customer} account={account} onChange={flow.selection.clearCustomer} />
      <AmountField
        variant="keypad"
        label="Amount"
        value={amountMinor}
        onChange={flow.setAmountMinor}
        hint={hint}
        error={isSubmitted && !amountMinor ? 'Enter the amount of cash.' : limitMessage}
      >
        {isShort ? null : <ReferenceField {...referenceProps} />}
      </AmountField>
    </PaymentScreen>
  );
}
