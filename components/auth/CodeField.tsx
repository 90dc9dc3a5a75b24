import { StyleSheet, TextInput, View } from 'react-native';

import { Field, fieldStyles } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { CODE_LENGTH } from '@/lib/session/forms';
import { extractDigits } from '@/lib/text';

interface CodeFieldProps {
  value: string;
  onChange(code: string): void;
  error?: string;
}

/** One input over a box per digit, so that paste and one-time-code autofill work. */
export function CodeField({ value, onChange, error }: CodeFieldProps) {
  return (
    <Field hint="The code works for 5 minutes." error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                index === value.length && fieldStyles.focusedBox,
                Boolean(error) && fieldStyles.invalidBox,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={`${CODE_LENGTH}-digit code`}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor="transparent"
          value={value}
          onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, height: 60, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS does not deliver touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.card },
});
