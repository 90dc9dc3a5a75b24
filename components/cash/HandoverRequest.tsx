import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CashRequestSteps } from '@/components/cash/CashRequestSteps';
import { ConfirmSummary } from '@/components/payment/ConfirmSummary';
import { AmountField } from '@/components/ui/AmountField';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { WrapRow } from '@/components/ui/WrapRow';
import { useAgent } from '@/context/SessionContext';
import { useCashPosition } from '@/hooks/cash/useCashPosition';
import { useCashRequestFlow } from '@/hooks/cash/useCashRequestFlow';
import { useFormatters } from '@/hooks/useFormatters';
import type { CashPosition } from '@/lib/api/cash';

interface HandoverRequestProps {
  agentId: string;
  /** What the supervisor counted when they rejected the previous handover. */
  countedMinor: number | null;
}

function HandoverSummary({ position, amountMinor }: { position: CashPosition; amountMinor: number }) {
  const { formatMoney } = useFormatters();
  const { agentName, branchName, cashOnHandMinor } = position;
  const remainingMinor = cashOnHandMinor - amountMinor;
  return (
    <ConfirmSummary name={branchName} caption={`Hand over to ${branchName}`} amountMinor={amountMinor}>
      <ListGroup>
        <DetailRow label="Agent" value={agentName} />
        <DetailRow label="Cash on hand" value={formatMoney(cashOnHandMinor)} />
        <DetailRow label="Left after this" value={formatMoney(remainingMinor)} />
      </ListGroup>
      {remainingMinor > 0 ? (
        <Banner
          tone="warning"
          message={`${formatMoney(remainingMinor)} stays on the balance until it is handed over.`}
          emphasis={formatMoney(remainingMinor)}
        />
      ) : null}
    </ConfirmSummary>
  );
}

function NoHandoverPossible({ position }: { position: CashPosition }) {
  return position.openHandoverId ? (
    <EmptyState
      icon="time-outline"
      tone="info"
      title="A handover is waiting"
      message="A supervisor has to count it before the next one is declared."
    />
  ) : (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="No cash to hand over"
      message="Collections count here once the bank has posted them."
    />
  );
}

export function HandoverRequest({ agentId, countedMinor }: HandoverRequestProps) {
  const isOwn = agentId === useAgent().id;
  const { formatMoney } = useFormatters();
  const query = useCashPosition(agentId);
  const [amountMinor, setAmountMinor] = useState(countedMinor);
  const [hasAttempted, setHasAttempted] = useState(false);
  const flow = useCashRequestFlow({ hasUnsavedInput: amountMinor !== countedMinor, hasConfirmStep: true });
  const { step } = flow;
  const position = query.data;
  const stepProps = { flow, title: 'Hand over cash', stepLabel: 'Amount' };

  if (!position || position.openHandoverId || position.cashOnHandMinor <= 0) {
    return (
      <CashRequestSteps {...stepProps}>
        <QueryState query={query} errorTitle="The cash figures could not be loaded">
          {(loaded) => <NoHandoverPossible position={loaded} />}
        </QueryState>
      </CashRequestSteps>
    );
  }
  if (step.name === 'confirm') {
    return (
      <CashRequestSteps
        {...stepProps}
        stepLabel="Confirm"
        action={{ label: 'Confirm', onPress: () => flow.confirmDraft(step.draft) }}
      >
        <HandoverSummary position={position} amountMinor={step.draft.amountMinor} />
      </CashRequestSteps>
    );
  }

  const { agentName, cashOnHandMinor } = position;
  const cashOnHand = formatMoney(cashOnHandMinor);
  const isAboveCashOnHand = (amountMinor ?? 0) > cashOnHandMinor;

  function getError(): string | undefined {
    if (isAboveCashOnHand) return `This is more than the ${cashOnHand} on hand.`;
    return hasAttempted && !amountMinor ? 'Enter the amount to hand over.' : undefined;
  }

  function reviewHandover(): void {
    setHasAttempted(true);
    if (!amountMinor) return;
    const money = formatMoney(amountMinor);
    flow.reviewDraft({
      request: { kind: 'handover', fields: { agentId, amountMinor } },
      amountMinor,
      isOwn,
      purpose: isOwn ? `to hand over ${money}` : `to hand over ${money} for ${agentName}`,
    });
  }

  return (
    <CashRequestSteps
      {...stepProps}
      action={{ label: 'Continue', isDisabled: isAboveCashOnHand, onPress: reviewHandover }}
    >
      <AmountField
        variant="keypad"
        label="Amount"
        value={amountMinor}
        onChange={setAmountMinor}
        hint={
          countedMinor && amountMinor === countedMinor
            ? 'The amount that the supervisor counted'
            : 'Count the cash, then enter the amount'
        }
        error={getError()}
      >
        <WrapRow style={styles.shortcut}>
          <Chip
            icon="wallet-outline"
            label={`All on hand: ${cashOnHand}`}
            onPress={() => setAmountMinor(cashOnHandMinor)}
          />
        </WrapRow>
      </AmountField>
    </CashRequestSteps>
  );
}

const styles = StyleSheet.create({
  shortcut: { justifyContent: 'center' },
});
