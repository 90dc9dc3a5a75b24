import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { WrapRow } from '@/components/ui/WrapRow';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceChips<Value>({ label, choices, value, onChange }: ChoiceChipsProps<Value>) {
  return (
    <WrapRow role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already spaces the lines.
  row: { rowGap: 0 },
});
