import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

export interface SummaryFigure {
  label: string;
  value: string;
  icon: IconName;
  /** Marks a figure that needs attention. */
  color?: string;
}

export function SummaryCards({ figures }: { figures: SummaryFigure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, icon, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={[cardStyles.surface, styles.card]}
        >
          <View style={[styles.accent, { backgroundColor: color ?? colors.inputBorder }]} />
          <Icon name={icon} size={20} color={color ?? colors.secondary} />
          <Text variant="heading" color={color} maxFontSizeMultiplier={1.5}>
            {value}
          </Text>
          <Text variant="small" color={colors.secondary} align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  // A card moves to its own line rather than break an amount.
  card: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  accent: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
});
