import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface ChipProps {
  label: string;
  onPress(): void;
  /** When given, the chip is one choice of a set and has the radio role. */
  isSelected?: boolean;
  /** Shows a cross and labels the chip "Remove {label}". */
  isRemovable?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, isRemovable = false, icon }: ChipProps) {
  const color = isSelected ? colors.white : colors.text;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={isRemovable ? `Remove ${label}` : label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} size={16} color={color} /> : null}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {isRemovable ? <Icon name="close" size={16} color={color} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
