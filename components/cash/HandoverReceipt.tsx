import type { Ref } from 'react';
import type { View } from 'react-native';

import { HANDOVER_STATUSES } from '@/components/cash/HandoverRow';
import { ReceiptFrame, type ReceiptRow } from '@/components/receipt/ReceiptFrame';
import { type Formatters, useFormatters } from '@/hooks/useFormatters';
import type { HandoverDetail } from '@/lib/api/cash';
import { getCountDifference } from '@/lib/cash/labels';
import { formatReceiptNumber } from '@/lib/formatting';

function listRows(handover: HandoverDetail, { formatDateTime, formatMoney }: Formatters): ReceiptRow[] {
  const { amountMinor, countedAmountMinor, decidedAt, decidedByName } = handover;
  const rows: ReceiptRow[] = [];
  if (countedAmountMinor !== null) {
    const difference = getCountDifference(amountMinor, countedAmountMinor);
    rows.push({ label: 'Amount counted', value: formatMoney(countedAmountMinor) });
    if (difference) rows.push({ label: difference.label, value: formatMoney(difference.amountMinor) });
  }
  rows.push({ label: 'Agent', value: handover.agentName }, { label: 'Branch', value: handover.branchName });
  if (handover.requesterId !== handover.agentId)
    rows.push({ label: 'Declared by', value: handover.requesterName });
  rows.push({ label: 'Declared on', value: formatDateTime(handover.createdAt) });
  if (decidedAt && decidedByName) {
    rows.push(
      { label: 'Counted by', value: decidedByName },
      { label: 'Counted on', value: formatDateTime(decidedAt) },
    );
  }
  return [...rows, { label: 'Receipt no.', value: formatReceiptNumber(handover.id) }];
}

export function HandoverReceipt({ ref, handover }: { ref?: Ref<View>; handover: HandoverDetail }) {
  const { status, reason } = handover;
  return (
    <ReceiptFrame
      ref={ref}
      title="Cash handover"
      amountMinor={handover.amountMinor}
      status={HANDOVER_STATUSES[status]}
      isVoid={status === 'rejected'}
      notice={status === 'submitted' ? 'Not counted by the branch yet.' : (reason ?? undefined)}
      rows={listRows(handover, useFormatters())}
    />
  );
}
