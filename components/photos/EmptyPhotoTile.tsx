import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';

interface EmptyPhotoTileProps {
  icon: IconName;
  title: string;
  hint?: string;
  onPress(): void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** The dashed button that adds a photo. */
export function EmptyPhotoTile({ icon, title, hint, onPress, style, ...ariaProps }: EmptyPhotoTileProps) {
  return (
    <Touchable {...ariaProps} accessibilityHint={hint} onPress={() => onPress()} style={[styles.tile, style]}>
      <IconTile icon={icon} size={42} />
      <Text variant="strong" align="center">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" color={colors.secondary} align="center">
          {hint}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
});
