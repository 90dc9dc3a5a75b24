import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useScreenSize } from '@/hooks/useScreenSize';

interface DetailRowProps {
  label: string;
  value?: ReactNode;
  valueColor?: string;
  onPress?(): void;
  /** Removes the padding, for a receipt. */
  isCompact?: boolean;
}

/** A label and its value. The value moves to its own line when both do not fit. */
export function DetailRow({ label, value, valueColor, onPress, isCompact = false }: DetailRowProps) {
  // A phone number or an amount is one word, and has to fit the line.
  const maxFontScale = useScreenSize().isNarrow ? 1.7 : 2;
  const content = (
    <View style={styles.pair}>
      <Text color={colors.secondary} style={styles.label}>
        {label}
      </Text>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text variant="strong" color={valueColor} maxFontSizeMultiplier={maxFontScale} style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
  const rowStyle = [styles.row, isCompact ? styles.compact : styles.padded];

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
      <Icon name="chevron-forward" size={18} color={colors.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  padded: { minHeight: sizes.touchTarget + 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compact: { paddingVertical: 6 },
  pair: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
  },
  label: { flexShrink: 1 },
  value: { maxWidth: '100%' },
});
