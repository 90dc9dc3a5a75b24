import { View } from 'react-native';

import { ChipScroller } from '@/components/ui/ChipScroller';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { SubmissionStatus } from '@/lib/api/submissions';
import { SUBMISSION_STATUS_LABELS } from '@/lib/submissions/labels';

const STATUS_CHOICES = [
  { value: undefined, label: 'All' },
  ...(['submitted', 'rejected', 'approved'] as const).map((value) => ({
    value,
    label: SUBMISSION_STATUS_LABELS[value],
  })),
];

interface StatusFilterProps {
  status: SubmissionStatus | undefined;
  onChange(status: SubmissionStatus | undefined): void;
}

export function StatusFilter({ status, onChange }: StatusFilterProps) {
  return (
    <View>
      <ChipScroller>
        <ChoiceChips label="Status" choices={STATUS_CHOICES} value={status} onChange={onChange} />
      </ChipScroller>
    </View>
  );
}
