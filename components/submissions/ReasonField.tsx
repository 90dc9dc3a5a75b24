import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { WrapRow } from '@/components/ui/WrapRow';

export const MAX_REASON_LENGTH = 500;

interface ReasonFieldProps {
  value: string;
  onChange(reason: string): void;
  /** Sentences that one tap appends, without their full stop. */
  suggestions: string[];
  hint: string;
  error?: string;
}

export function ReasonField({ value, onChange, suggestions, hint, error }: ReasonFieldProps) {
  function appendSentence(sentence: string): void {
    onChange(`${value.trim()} ${sentence}.`.trimStart().slice(0, MAX_REASON_LENGTH));
  }

  return (
    <>
      <TextField
        multiline
        label="Reason"
        value={value}
        onChangeText={onChange}
        maxLength={MAX_REASON_LENGTH}
        hint={hint}
        error={error}
      />
      <WrapRow style={styles.suggestions}>
        {suggestions
          .filter((sentence) => !value.includes(sentence))
          .map((sentence) => (
            <Chip key={sentence} icon="add" label={sentence} onPress={() => appendSentence(sentence)} />
          ))}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { rowGap: 0 },
});
