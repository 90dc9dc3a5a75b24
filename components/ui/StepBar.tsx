import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBrandColors } from '@/hooks/useBrandColors';

export interface StepBarProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  label: string;
}

export function StepBar({ stepNumber, stepCount, label }: StepBarProps) {
  const { color } = useBrandColors();
  const caption = `Step ${stepNumber} of ${stepCount} · ${label}`;
  useAnnouncement(caption);
  return (
    <View style={styles.container}>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && { backgroundColor: color }]} />
        ))}
      </View>
      <Text variant="small" color={colors.secondary} maxFontSizeMultiplier={1.5}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.disabled },
});
