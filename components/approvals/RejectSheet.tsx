import { useState } from 'react';

import { CountedAmountField } from '@/components/cash/CountedAmountField';
import { getKindView } from '@/components/submissions/kinds';
import { ReasonField } from '@/components/submissions/ReasonField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { DecisionFields } from '@/lib/api/approvals';
import type { SubmissionDetail } from '@/lib/api/submissions';
import { getFirstName } from '@/lib/formatting';

export interface RejectSheetProps {
  isVisible: boolean;
  submission: SubmissionDetail;
  reason: string;
  onChangeReason(reason: string): void;
  /** Required to reject a handover, and unused for other kinds. */
  countedAmountMinor: number | null;
  onChangeCountedAmount(countedAmountMinor: number | null): void;
  onConfirm(decision: DecisionFields): void;
  onClose(): void;
}

export function RejectSheet({
  isVisible,
  submission,
  reason,
  onChangeReason,
  countedAmountMinor,
  onChangeCountedAmount,
  onConfirm,
  onClose,
}: RejectSheetProps) {
  const { noun, commonRejectionReasons } = getKindView(submission.kind);
  const [hasAttempted, setHasAttempted] = useState(false);
  const trimmedReason = reason.trim();
  const isCountMissing = submission.kind === 'handover' && countedAmountMinor === null;

  function confirmRejection(): void {
    setHasAttempted(true);
    if (!trimmedReason || isCountMissing) return;
    onConfirm({
      decision: 'reject',
      reason: trimmedReason,
      countedAmountMinor: countedAmountMinor ?? undefined,
    });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Reject this ${noun}`}
      onClose={onClose}
      footer={<Button label="Continue" onPress={confirmRejection} />}
    >
      {submission.kind === 'handover' ? (
        <CountedAmountField
          declaredMinor={submission.amountMinor}
          value={countedAmountMinor}
          onChange={onChangeCountedAmount}
          error={hasAttempted && isCountMissing ? 'Enter the amount that you counted.' : undefined}
        />
      ) : null}
      <ReasonField
        value={reason}
        onChange={onChangeReason}
        suggestions={commonRejectionReasons}
        hint={`${getFirstName(submission.agentName)} will read this, so say what to correct.`}
        error={hasAttempted && !trimmedReason ? 'Give a reason for the rejection.' : undefined}
      />
    </BottomSheet>
  );
}
