import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useBrandColors } from '@/hooks/useBrandColors';
import { useScreenSize } from '@/hooks/useScreenSize';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'destructive' | 'link';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** `danger` is red text on the secondary fill; `destructive` is the red fill that confirms it. */
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and says why, above it. */
  disabledReason?: string | null;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getPalette(variant: ButtonVariant, isDisabled: boolean, brandColor: string) {
  if (variant === 'link') return { fill: 'transparent', text: isDisabled ? colors.secondary : brandColor };
  if (isDisabled) return { fill: colors.disabled, text: colors.secondary };
  return {
    primary: { fill: colors.text, text: colors.white },
    secondary: { fill: colors.inset, text: colors.text },
    danger: { fill: colors.inset, text: colors.danger },
    destructive: { fill: colors.danger, text: colors.white },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const palette = getPalette(variant, isUnavailable, useBrandColors().color);
  const { hasShortLines } = useScreenSize();
  const isSmall = size === 'small';
  const regularTextVariant = variant === 'link' ? 'strong' : 'heading';

  return (
    <View style={[styles.container, style]}>
      {disabledReason ? (
        <Text variant="small" color={colors.secondary} align="center" maxFontSizeMultiplier={1.5}>
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        aria-label={ariaLabel ?? label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[
          styles.button,
          { backgroundColor: palette.fill },
          isSmall && styles.small,
          variant === 'link' && styles.link,
          variant === 'link' && isSmall && styles.trailingLink,
        ]}
      >
        {isLoading ? <ActivityIndicator aria-hidden color={palette.text} /> : null}
        {icon && !isLoading && !hasShortLines ? (
          <Icon name={icon} size={isSmall ? 18 : 20} color={palette.text} />
        ) : null}
        <Text variant={isSmall ? 'label' : regularTextVariant} color={palette.text} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', gap: spacing.sm },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  // A small link ends a row, so a label narrower than the touch target keeps to the row's edge.
  trailingLink: { justifyContent: 'flex-end' },
  label: { flexShrink: 1, textAlign: 'center' },
});
