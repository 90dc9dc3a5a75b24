import { AccountSelectionStep } from '@/components/payment/AccountSelectionStep';
import { ConfirmStep } from '@/components/payment/ConfirmStep';
import { PinStep } from '@/components/payment/PinStep';
import { ReceiptStep } from '@/components/payment/ReceiptStep';
import { PinApproval } from '@/components/pin/PinApproval';
import { RefusedTransferStep } from '@/components/transfer/RefusedTransferStep';
import { TransferDetailsStep } from '@/components/transfer/TransferDetailsStep';
import { TransferSummary } from '@/components/transfer/TransferSummary';
import { UnknownOutcomeStep } from '@/components/transfer/UnknownOutcomeStep';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import type { Selection } from '@/hooks/payment/useAccountSelection';
import { type TransferFlowState, useTransferFlow } from '@/hooks/transfer/useTransferFlow';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';

function TransferEntryStep({ flow }: { flow: TransferFlowState }) {
  const { customer, account } = flow.selection;
  if (customer && account) return <TransferDetailsStep flow={flow} customer={customer} account={account} />;
  return (
    <AccountSelectionStep type="transfer" selection={flow.selection} onBack={flow.navigation.goBack}>
      <OfflineBanner message="A transfer can only be sent online." />
      <Text role="heading" variant="heading">
        Who is sending the money?
      </Text>
    </AccountSelectionStep>
  );
}

function TransferStep({ flow }: { flow: TransferFlowState }) {
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { step, navigation } = flow;

  switch (step.name) {
    case 'entry':
      return <TransferEntryStep flow={flow} />;
    case 'confirm':
      return (
        <ConfirmStep
          payment={{ type: 'transfer', toAccount: step.draft.toAccount, amountMinor: step.draft.amountMinor }}
          name={step.draft.holderName}
          caption={`Send to ${step.draft.holderName}`}
          notice={<OfflineBanner message="Your details are kept." />}
          isBlocked={!isOnline}
          onBack={navigation.goBack}
          onConfirm={() => flow.confirmDraft(step.draft)}
        >
          <TransferSummary draft={step.draft} />
        </ConfirmStep>
      );
    case 'pin': {
      const { id, draft } = step;
      const money = formatMoney(draft.amountMinor);
      return (
        <PinStep type="transfer" onBack={navigation.goBack}>
          <PinApproval
            mode="online"
            purpose={`to send ${money} to ${draft.holderName}`}
            emphasis={money}
            onApproved={(pinProof) => flow.sendTransfer({ id, pinProof, draft })}
          />
        </PinStep>
      );
    }
    case 'unknown':
      return (
        <UnknownOutcomeStep
          draft={step.transfer.draft}
          isChecking={flow.isSending}
          isRechecked={step.isRechecked}
          onCheck={() => void flow.sendTransfer(step.transfer)}
          onLeave={navigation.leaveFlow}
        />
      );
    case 'refused':
      return (
        <RefusedTransferStep
          draft={step.draft}
          error={step.error}
          onApproveAgain={() => flow.confirmDraft(step.draft)}
          onEdit={flow.editTransfer}
          onLeave={navigation.leaveFlow}
        />
      );
    case 'receipt':
      return <ReceiptStep submitted={step.transaction} onDone={navigation.leaveFlow} />;
  }
}

export function TransferFlow({ selection }: { selection?: Selection }) {
  const flow = useTransferFlow(selection);
  return (
    <>
      <TransferStep flow={flow} />
      <DiscardSheet {...flow.navigation.discardSheet} title="Discard this transfer?" />
    </>
  );
}
