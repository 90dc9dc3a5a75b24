import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getKindView } from '@/components/submissions/kinds';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { WrapRow } from '@/components/ui/WrapRow';
import type { DecisionFields } from '@/lib/api/approvals';
import type { SubmissionDetail } from '@/lib/api/submissions';
import { getFirstName } from '@/lib/formatting';

const MAX_REASON_LENGTH = 500;

export interface RejectSheetProps {
  isVisible: boolean;
  submission: SubmissionDetail;
  reason: string;
  onChangeReason(reason: string): void;
  onConfirm(decision: DecisionFields): void;
  onClose(): void;
}

export function RejectSheet({
  isVisible,
  submission,
  reason,
  onChangeReason,
  onConfirm,
  onClose,
}: RejectSheetProps) {
  const { noun, commonRejectionReasons } = getKindView(submission.kind);
  const [hasAttempted, setHasAttempted] = useState(false);
  const trimmedReason = reason.trim();

  function confirmRejection(): void {
    setHasAttempted(true);
    if (trimmedReason) onConfirm({ decision: 'reject', reason: trimmedReason });
  }

  function appendReason(sentence: string): void {
    onChangeReason(`${trimmedReason} ${sentence}.`.trimStart().slice(0, MAX_REASON_LENGTH));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Reject this ${noun}`}
      onClose={onClose}
      footer={<Button label="Continue" onPress={confirmRejection} />}
    >
      <TextField
        multiline
        label="Reason"
        value={reason}
        onChangeText={onChangeReason}
        maxLength={MAX_REASON_LENGTH}
        hint={`${getFirstName(submission.agentName)} will read this, so say what to correct.`}
        error={hasAttempted && !trimmedReason ? 'Give a reason for the rejection.' : undefined}
      />
      <WrapRow style={styles.suggestions}>
        {commonRejectionReasons
          .filter((sentence) => !reason.includes(sentence))
          .map((sentence) => (
            <Chip key={sentence} icon="add" label={sentence} onPress={() => appendReason(sentence)} />
          ))}
      </WrapRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { rowGap: 0 },
});
