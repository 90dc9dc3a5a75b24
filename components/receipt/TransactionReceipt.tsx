import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { QrCode } from '@/components/receipt/QrCode';
import { ReceiptFrame, type ReceiptRow, type ReceiptStatus } from '@/components/receipt/ReceiptFrame';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { type Formatters, useFormatters } from '@/hooks/useFormatters';
import { getFailureMessage } from '@/lib/api/errorMessages';
import type { Transaction } from '@/lib/api/types';
import { formatReceiptNumber, maskAccountNumber } from '@/lib/formatting';
import { getReceiptUrl } from '@/lib/receipts/receiptCode';
import { type DisplayStatus, getDisplayStatus, isVoid } from '@/lib/transactions/status';

const RECEIPT_STATUSES: Record<DisplayStatus, ReceiptStatus> = {
  pending_sync: { label: 'Provisional', tone: 'warning', icon: 'time' },
  posted: { label: 'Posted', tone: 'success', icon: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'close-circle' },
  reversed: { label: 'Reversed', tone: 'neutral', icon: 'arrow-undo' },
};

function listPartyRows({ customerName, fromAccount, toCustomerName, toAccount }: Transaction): ReceiptRow[] {
  if (fromAccount === null) {
    return [
      { label: 'Customer', value: customerName },
      { label: 'Account', value: maskAccountNumber(toAccount) },
    ];
  }
  return [
    { label: 'From', value: `${customerName} ${maskAccountNumber(fromAccount)}` },
    { label: 'To', value: `${toCustomerName} ${maskAccountNumber(toAccount)}` },
  ];
}

function listRows(transaction: Transaction, { formatDateTime }: Formatters): ReceiptRow[] {
  const { type, reference, createdAt, agentName, id } = transaction;
  return [
    ...listPartyRows(transaction),
    ...(reference ? [{ label: type === 'transfer' ? 'Note' : 'Reference', value: reference }] : []),
    { label: 'Date', value: formatDateTime(createdAt) },
    { label: 'Agent', value: agentName },
    { label: 'Receipt no.', value: formatReceiptNumber(id) },
  ];
}

function getNotice(
  { status, failureReason, reversedAt }: Transaction,
  { formatDateTime }: Formatters,
): string | undefined {
  if (reversedAt) return `Reversed on ${formatDateTime(reversedAt)}`;
  return status === 'failed' ? getFailureMessage(failureReason) : undefined;
}

/** The customer's receipt. It is shared outside the bank, so it holds no ID, balance or full account number. */
export function TransactionReceipt({ ref, transaction }: { ref?: Ref<View>; transaction: Transaction }) {
  const { apiUrl } = useServices();
  const formatters = useFormatters();

  return (
    <ReceiptFrame
      ref={ref}
      title={transaction.type === 'transfer' ? 'Transfer' : 'Cash collection'}
      amountMinor={transaction.amountMinor}
      status={RECEIPT_STATUSES[getDisplayStatus(transaction)]}
      isVoid={isVoid(transaction)}
      notice={getNotice(transaction, formatters)}
      rows={listRows(transaction, formatters)}
      footer={
        <View style={styles.check}>
          <QrCode text={getReceiptUrl(apiUrl, transaction.receiptCode)} label="Receipt QR code" />
          <Text variant="small" color={colors.secondary} style={styles.caption}>
            {isVoid(transaction)
              ? 'Scan to see the bank’s record of this payment.'
              : 'Scan to check that the bank has received this payment.'}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  check: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
});
