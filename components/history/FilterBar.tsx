import { StyleSheet, View } from 'react-native';

import { TYPE_CHOICES } from '@/components/history/filterChoices';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { History } from '@/hooks/history/useHistory';

const SCOPE_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'branch', label: 'Branch' },
] as const;

export function FilterBar({ history }: { history: History }) {
  const { canSwitchScope, scope, setScope, filters, chips, changeFilters, isEmpty } = history;
  return (
    <View>
      {canSwitchScope ? (
        <View style={styles.scope}>
          <SegmentedControl label="Whose history" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
        </View>
      ) : null}
      {isEmpty ? null : (
        <ChipScroller>
          <ChoiceChips
            label="Type"
            choices={TYPE_CHOICES}
            value={filters.type}
            onChange={(type) => changeFilters({ type })}
          />
        </ChipScroller>
      )}
      {chips.length > 0 ? (
        <ChipScroller>
          {chips.map(({ key, label, reset }) => (
            <Chip key={key} isRemovable label={label} onPress={() => changeFilters(reset)} />
          ))}
        </ChipScroller>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
