import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Field, fieldStyles } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, sizes, spacing, typography } from '@/constants/theme';
import { useRecordActivity } from '@/context/ActivityContext';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** Draws the error border for an error that is shown elsewhere. */
  isInvalid?: boolean;
  isPassword?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  prefix,
  trailing,
  hint,
  error,
  isInvalid = Boolean(error),
  isPassword = false,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const recordActivity = useRecordActivity();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, isInvalid && fieldStyles.invalidBox]}
      >
        {icon ? <Icon name={icon} color={colors.secondary} /> : null}
        {prefix ? (
          <Text variant="strong" color={colors.secondary}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onChangeText={(text) => {
            // The keyboard is outside the app's view tree, so typing raises no touch event.
            recordActivity();
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
        {isPassword ? (
          <View style={styles.toggle}>
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
              color={colors.secondary}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  toggle: { marginRight: -spacing.md },
});
