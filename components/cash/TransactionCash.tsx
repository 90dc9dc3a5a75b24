import { router } from 'expo-router';

import { OwedCashActions } from '@/components/cash/OwedCashActions';
import { getRequestHref } from '@/components/cash/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useCashState } from '@/hooks/cash/useCashState';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction } from '@/lib/api/types';
import { getDisplayStatus, isVoid } from '@/lib/transactions/status';

interface TransactionProps {
  transaction: Transaction;
}

function OwedCashNotice({ transaction }: TransactionProps) {
  const { formatMoney } = useFormatters();
  const { data: state, isError, refetch } = useCashState(transaction);

  if (!state) {
    if (!isError) return null;
    return (
      <Banner
        tone="warning"
        message="We couldn’t check whether this cash is still owed."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (state.owedMinor > 0) {
    return (
      <Card>
        <Text variant="strong" color={colors.danger}>
          {formatMoney(state.owedMinor)} is owed to {transaction.customerName}
        </Text>
        <OwedCashActions transaction={transaction} state={state} />
      </Card>
    );
  }
  const { recollectionId } = state;
  return recollectionId ? (
    <Banner
      tone="success"
      title="Collected again."
      message="See the new receipt."
      onPress={() => router.push(`/history/${recollectionId}`)}
    />
  ) : (
    <Banner tone="success" title="No cash is owed." message="It was returned or never taken." />
  );
}

function OpenReversalNotice({ transaction }: TransactionProps) {
  const isOwn = transaction.agentId === useAgent().id;
  const requestId = useCashState(transaction).data?.openRequestId;
  if (!requestId) return null;
  return (
    <Banner
      icon="time-outline"
      title="Reversal requested."
      message="Waiting for a supervisor."
      onPress={() => router.push(getRequestHref(requestId, isOwn))}
    />
  );
}

function ReversalButton({ transaction }: TransactionProps) {
  if (useCashState(transaction).data?.openRequestId) return null;
  return (
    <Button
      label="Request reversal"
      variant="danger"
      icon="arrow-undo"
      onPress={() => router.push(`/cash/reversal?transactionId=${transaction.id}`)}
    />
  );
}

/** The cash that is owed for a transaction, or the reversal that awaits its decision. */
export function TransactionCashNotice({ transaction }: TransactionProps) {
  if (getDisplayStatus(transaction) === 'posted') return <OpenReversalNotice transaction={transaction} />;
  return transaction.type === 'collection' && isVoid(transaction) ? (
    <OwedCashNotice transaction={transaction} />
  ) : null;
}

export function RequestReversalButton({ transaction }: TransactionProps) {
  return getDisplayStatus(transaction) === 'posted' ? <ReversalButton transaction={transaction} /> : null;
}
