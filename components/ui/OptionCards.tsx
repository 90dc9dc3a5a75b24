import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useBrandColors } from '@/hooks/useBrandColors';
import { useScreenSize } from '@/hooks/useScreenSize';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Say why in `description`. */
  isDisabled?: boolean;
}

interface OptionCardsProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  error?: string;
}

export function OptionCards<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  error,
}: OptionCardsProps<Value>) {
  const { color } = useBrandColors();
  const { hasShortLines } = useScreenSize();
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                cardStyles.surface,
                styles.option,
                isSelected && { borderColor: color, boxShadow: `0 0 0 1px ${color}` },
                option.isDisabled && styles.disabled,
              ]}
            >
              {option.icon && !hasShortLines ? (
                <IconTile icon={option.icon} tone={option.isDisabled ? 'neutral' : 'brand'} />
              ) : null}
              <View style={styles.text}>
                <Text variant="strong" color={option.isDisabled ? colors.secondary : colors.text}>
                  {option.label}
                </Text>
                {option.description ? (
                  <Text variant="small" color={colors.secondary}>
                    {option.description}
                  </Text>
                ) : null}
              </View>
              {option.isDisabled ? null : (
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? color : colors.muted}
                />
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  disabled: { backgroundColor: colors.background },
  text: { flex: 1, gap: 1 },
});
