import { useState } from 'react';

import { CashRequestSteps } from '@/components/cash/CashRequestSteps';
import { TransactionRow } from '@/components/history/TransactionRow';
import { ReasonField } from '@/components/submissions/ReasonField';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useAgent } from '@/context/SessionContext';
import { useCashRequestFlow } from '@/hooks/cash/useCashRequestFlow';
import { useTransaction } from '@/hooks/queue/useTransaction';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction } from '@/lib/api/types';
import { getDisplayStatus } from '@/lib/transactions/status';

const COMMON_REASONS = ['Wrong amount', 'Wrong account', 'Entered twice'];

export function ReversalRequest({ transactionId }: { transactionId: string }) {
  const agent = useAgent();
  const { formatMoney } = useFormatters();
  const { transaction, error, refetch } = useTransaction(transactionId);
  const [reason, setReason] = useState('');
  const [hasAttempted, setHasAttempted] = useState(false);
  const trimmedReason = reason.trim();
  const flow = useCashRequestFlow({ hasUnsavedInput: trimmedReason !== '' });
  const stepProps = { flow, title: 'Request reversal', stepLabel: 'Reason' };

  function reviewReversal({ amountMinor, agentId, customerName }: Transaction): void {
    setHasAttempted(true);
    if (!trimmedReason) return;
    flow.reviewDraft({
      request: { kind: 'reversal', fields: { transactionId, reason: trimmedReason } },
      amountMinor,
      isOwn: agentId === agent.id,
      purpose: `to request the reversal of ${formatMoney(amountMinor)} for ${customerName}`,
    });
  }

  if (!transaction) {
    return (
      <CashRequestSteps {...stepProps}>
        {error ? (
          <ErrorState title="This transaction could not be loaded" error={error} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={2} />
        )}
      </CashRequestSteps>
    );
  }
  if (getDisplayStatus(transaction) !== 'posted') {
    return (
      <CashRequestSteps {...stepProps}>
        <EmptyState
          icon="arrow-undo"
          title="Nothing to reverse"
          message="Only a posted transaction can be reversed, and only once."
        />
      </CashRequestSteps>
    );
  }
  return (
    <CashRequestSteps
      {...stepProps}
      action={{ label: 'Continue', onPress: () => reviewReversal(transaction) }}
    >
      <ListGroup>
        <TransactionRow hasDate transaction={transaction} isPressable={false} />
      </ListGroup>
      <ReasonField
        value={reason}
        onChange={setReason}
        suggestions={COMMON_REASONS}
        hint="The whole amount is reversed once a supervisor approves."
        error={hasAttempted && !trimmedReason ? 'Say why this should be reversed.' : undefined}
      />
    </CashRequestSteps>
  );
}
