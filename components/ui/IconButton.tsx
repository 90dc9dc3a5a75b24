import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'filled' | 'plain';
  color?: string;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  badgeCount = 0,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.badge}>
        <Badge count={badgeCount} color={colors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.inset },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
