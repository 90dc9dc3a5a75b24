import { StyleSheet, View } from 'react-native';

import { getKindView, SUBMISSION_KINDS } from '@/components/submissions/kinds';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useApprovalCounts } from '@/hooks/approvals/useApprovalCount';
import type { SubmissionKind } from '@/lib/api/submissions';

export interface ApprovalFilterValues {
  isDecided: boolean;
  kind?: SubmissionKind;
}

interface ApprovalFiltersProps {
  filters: ApprovalFilterValues;
  onChange(filters: ApprovalFilterValues): void;
}

const STAGE_OPTIONS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'decided', label: 'Decided' },
] as const;

export function ApprovalFilters({ filters, onChange }: ApprovalFiltersProps) {
  const { data: counts } = useApprovalCounts();
  const appendCount = (label: string, count?: number) =>
    count && !filters.isDecided ? `${label} · ${count}` : label;
  const kindChoices = [
    { value: undefined, label: appendCount('All', counts?.totalCount) },
    ...SUBMISSION_KINDS.map((kind) => ({
      value: kind,
      label: appendCount(getKindView(kind).pluralLabel, counts?.countsByKind[kind]),
    })),
  ];

  return (
    <View>
      <View style={styles.stage}>
        <SegmentedControl
          label="Stage"
          options={STAGE_OPTIONS}
          value={filters.isDecided ? 'decided' : 'waiting'}
          onChange={(stage) => onChange({ ...filters, isDecided: stage === 'decided' })}
        />
      </View>
      <ChipScroller>
        <ChoiceChips
          label="Kind"
          choices={kindChoices}
          value={filters.kind}
          onChange={(kind) => onChange({ ...filters, kind })}
        />
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
