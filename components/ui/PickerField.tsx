import { Keyboard, StyleSheet } from 'react-native';

import { Field, fieldStyles } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';

export interface PickerFieldProps {
  label: string;
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  onPress(): void;
}

/** Looks like a text field, and opens a picker that the caller provides. */
export function PickerField({
  label,
  valueLabel,
  placeholder = 'Choose',
  icon,
  hint,
  error,
  onPress,
}: PickerFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${valueLabel ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalidBox]}
      >
        {icon ? <Icon name={icon} color={colors.secondary} /> : null}
        <Text color={valueLabel ? colors.text : colors.secondary} style={styles.value}>
          {valueLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.secondary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
