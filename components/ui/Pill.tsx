import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useToneColors } from '@/hooks/useBrandColors';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'neutral', icon, style }: PillProps) {
  const { color, tint } = useToneColors(tone);
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon ? <Icon name={icon} size={13} color={color} /> : null}
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content's width in a column without overriding the parent's alignment.
  container: { flexDirection: 'row' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
