import { useState } from 'react';

import { CashRequestSteps } from '@/components/cash/CashRequestSteps';
import { TransactionRow } from '@/components/history/TransactionRow';
import { MAX_REASON_LENGTH } from '@/components/submissions/ReasonField';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { OptionCards } from '@/components/ui/OptionCards';
import { QueryState } from '@/components/ui/QueryState';
import { TextField } from '@/components/ui/TextField';
import { useAgent } from '@/context/SessionContext';
import { useCashPosition } from '@/hooks/cash/useCashPosition';
import { useCashRequestFlow } from '@/hooks/cash/useCashRequestFlow';
import { useFormatters } from '@/hooks/useFormatters';
import type { CashReturnOutcome, OwedCollection } from '@/lib/api/cash';
import { CASH_RETURN_OUTCOME_LABELS } from '@/lib/cash/labels';

const OUTCOME_OPTIONS = [
  {
    value: 'returned',
    label: CASH_RETURN_OUTCOME_LABELS.returned,
    description: 'The customer has the cash back',
    icon: 'cash',
  },
  {
    value: 'never_taken',
    label: CASH_RETURN_OUTCOME_LABELS.never_taken,
    description: 'No cash changed hands',
    icon: 'ban',
  },
] as const;

export function CashReturnRequest({ transactionId, agentId }: { transactionId: string; agentId: string }) {
  const isOwn = agentId === useAgent().id;
  const { formatMoney } = useFormatters();
  const query = useCashPosition(agentId);
  const [outcome, setOutcome] = useState<CashReturnOutcome | null>(null);
  const [note, setNote] = useState('');
  const [hasAttempted, setHasAttempted] = useState(false);
  const flow = useCashRequestFlow({ hasUnsavedInput: note.trim() !== '' });
  const owed = query.data?.owedCollections.find(({ transaction }) => transaction.id === transactionId);
  const stepProps = { flow, title: 'Cash return', stepLabel: 'Details' };

  function reviewCashReturn({ owedMinor, transaction }: OwedCollection): void {
    setHasAttempted(true);
    if (!outcome) return;
    const result = outcome === 'returned' ? 'returned to' : 'never taken from';
    flow.reviewDraft({
      request: { kind: 'cash_return', fields: { transactionId, outcome, note: note.trim() || undefined } },
      amountMinor: owedMinor,
      isOwn,
      purpose: `to confirm that ${formatMoney(owedMinor)} was ${result} ${transaction.customerName}`,
    });
  }

  if (!owed) {
    // A cached position may predate this collection's failure, so it proves nothing.
    const currentQuery = query.isFetching || query.isError ? { ...query, data: undefined } : query;
    return (
      <CashRequestSteps {...stepProps}>
        <QueryState query={currentQuery} errorTitle="This collection could not be loaded">
          {() => (
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title="No cash is owed"
              message="It was already collected again or returned."
            />
          )}
        </QueryState>
      </CashRequestSteps>
    );
  }
  return (
    <CashRequestSteps {...stepProps} action={{ label: 'Continue', onPress: () => reviewCashReturn(owed) }}>
      <ListGroup>
        <TransactionRow hasDate transaction={owed.transaction} isPressable={false} />
        {owed.owedMinor < owed.transaction.amountMinor ? (
          <DetailRow label="Still owed" value={formatMoney(owed.owedMinor)} />
        ) : null}
      </ListGroup>
      <OptionCards<CashReturnOutcome>
        label="What happened to the cash?"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={setOutcome}
        error={hasAttempted && !outcome ? 'Choose what happened.' : undefined}
      />
      <TextField
        multiline
        label="Note (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={MAX_REASON_LENGTH}
      />
    </CashRequestSteps>
  );
}
