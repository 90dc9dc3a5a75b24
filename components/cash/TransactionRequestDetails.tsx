import { StyleSheet, View } from 'react-native';

import { TransactionRow } from '@/components/history/TransactionRow';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import type { CashReturnDetail, ReversalDetail } from '@/lib/api/cash';
import { CASH_RETURN_OUTCOME_LABELS } from '@/lib/cash/labels';
import { formatAccountNumber, formatReceiptNumber } from '@/lib/formatting';

type TransactionRequest = ReversalDetail | CashReturnDetail;

/** What the requester says happened. */
export function RequestStatement({ request }: { request: TransactionRequest }) {
  const isReversal = request.kind === 'reversal';
  return (
    <View accessible style={styles.statement}>
      <Text variant="small" color={colors.secondary}>
        {isReversal ? 'Why it should be reversed' : 'What happened to the cash'}
      </Text>
      <Text variant="strong">
        {isReversal ? request.requestReason : CASH_RETURN_OUTCOME_LABELS[request.outcome]}
      </Text>
      {!isReversal && request.note ? <Text>{request.note}</Text> : null}
    </View>
  );
}

function getApprovalEffect({ kind, transaction }: TransactionRequest): string {
  if (kind === 'cash_return') return 'this cash is no longer owed to the customer.';
  return transaction.type === 'transfer'
    ? 'the money goes back to the account it came from.'
    : 'the money leaves the account, and the cash is owed to the customer.';
}

export function TransactionRequestDetails({ request }: { request: TransactionRequest }) {
  const agent = useAgent();
  const { transaction } = request;
  // A covering supervisor decides another branch's requests but cannot read its history.
  const isReadable = request.agentId === agent.id || request.branchId === agent.branchId;

  return (
    <>
      {request.status === 'submitted' ? (
        <Banner tone="neutral" title="Once approved," message={getApprovalEffect(request)} />
      ) : null}
      <SectionHeader title={transaction.type === 'transfer' ? 'Transfer' : 'Collection'} />
      <ListGroup>
        <TransactionRow hasDate transaction={transaction} isPressable={isReadable} />
        {transaction.fromAccount ? (
          <DetailRow label="From account" value={formatAccountNumber(transaction.fromAccount)} />
        ) : null}
        {transaction.type === 'transfer' ? (
          <DetailRow label="Paid to" value={transaction.toCustomerName} />
        ) : null}
        <DetailRow label="To account" value={formatAccountNumber(transaction.toAccount)} />
        {transaction.reference ? <DetailRow label="Reference" value={transaction.reference} /> : null}
        <DetailRow label="Receipt no." value={formatReceiptNumber(transaction.id)} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  statement: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});
