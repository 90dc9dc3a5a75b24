import { useRouter } from 'expo-router';
import { memo } from 'react';

import { TransactionStatusPill } from '@/components/history/TransactionStatusPill';
import { AmountText } from '@/components/ui/AmountText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { colors, type Tone } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import { getFailureMessage } from '@/lib/api/errorMessages';
import type { Transaction } from '@/lib/api/types';
import { maskAccountNumber, NO_BREAK_SPACE } from '@/lib/formatting';
import { getDisplayStatus, STATUS_LABELS } from '@/lib/transactions/status';

interface TransactionRowProps {
  transaction: Transaction;
  position?: RowPosition;
  /** For a list with no day headings: names the day of a transaction that is not today's. */
  hasDate?: boolean;
  /** False for a transaction whose detail the signed-in agent may not read. */
  isPressable?: boolean;
}

function getIcon({ type, status, reversedAt }: Transaction): { icon: IconName; tone: Tone } {
  if (status === 'failed') return { icon: 'alert', tone: 'danger' };
  if (reversedAt) return { icon: 'arrow-undo', tone: 'neutral' };
  return type === 'transfer'
    ? { icon: 'swap-horizontal', tone: 'info' }
    : { icon: 'arrow-down', tone: 'success' };
}

function getDescription({ type, status, failureReason, toAccount }: Transaction, time: string): string {
  if (status === 'failed') return getFailureMessage(failureReason);
  return `${type === 'transfer' ? `Transfer to ${maskAccountNumber(toAccount)}` : 'Collection'} · ${time}`;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  position,
  hasDate = false,
  isPressable = true,
}: TransactionRowProps) {
  const router = useRouter();
  const { isNarrow } = useScreenSize();
  const { formatDayAndTime, formatMoney, formatTime, getToday } = useFormatters();
  const { id, customerName, amountMinor, createdAt, businessDate, agentId, agentName } = transaction;
  const isOwn = agentId === useAgent().id;

  const status = getDisplayStatus(transaction);
  const time = hasDate && businessDate !== getToday() ? formatDayAndTime(createdAt) : formatTime(createdAt);
  const subtitleLines = [
    getDescription(transaction, time.replaceAll(' ', NO_BREAK_SPACE)),
    ...(isOwn ? [] : [`By ${agentName}`]),
  ];

  return (
    <ListRow
      title={customerName}
      subtitle={subtitleLines.join('\n')}
      subtitleColor={status === 'failed' ? colors.danger : undefined}
      leading={isNarrow ? null : <IconTile {...getIcon(transaction)} />}
      trailing={
        <>
          <AmountText
            amountMinor={amountMinor}
            hasCurrency={false}
            isStruckThrough={status === 'reversed'}
            color={status === 'reversed' ? colors.secondary : undefined}
          />
          <TransactionStatusPill transaction={transaction} />
        </>
      }
      position={position}
      aria-label={[customerName, formatMoney(amountMinor), STATUS_LABELS[status], ...subtitleLines].join(
        ', ',
      )}
      onPress={isPressable ? () => router.push(`/history/${id}`) : undefined}
    />
  );
});
