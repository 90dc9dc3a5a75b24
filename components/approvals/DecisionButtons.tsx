import { useState } from 'react';

import { RejectSheet } from '@/components/approvals/RejectSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import type { DecisionFlow } from '@/hooks/approvals/useDecisionFlow';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Approval } from '@/lib/api/approvals';

export function DecisionButtons({ approval, flow }: { approval: Approval; flow: DecisionFlow }) {
  const isOnline = useIsOnline();
  const [isRejectSheetVisible, setIsRejectSheetVisible] = useState(false);
  const isOwnSubmission = approval.blockers.some(({ errorCode }) => errorCode === 'own_submission');

  return (
    <>
      <OfflineBanner message="Reconnect to decide." />
      <ButtonRow>
        <Button
          label="Reject"
          variant="danger"
          isDisabled={!isOnline || isOwnSubmission}
          onPress={() => setIsRejectSheetVisible(true)}
        />
        <Button
          label="Approve"
          isDisabled={!isOnline || approval.blockers.length > 0}
          onPress={() => flow.startDecision({ decision: 'approve' })}
        />
      </ButtonRow>
      <RejectSheet
        isVisible={isRejectSheetVisible}
        submission={approval.submission}
        reason={flow.rejectionReason}
        onChangeReason={flow.setRejectionReason}
        countedAmountMinor={flow.countedAmountMinor}
        onChangeCountedAmount={flow.setCountedAmountMinor}
        onConfirm={flow.startDecision}
        onClose={() => setIsRejectSheetVisible(false)}
      />
    </>
  );
}
