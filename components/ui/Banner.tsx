import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToneColors } from '@/hooks/useBrandColors';
import { useScreenSize } from '@/hooks/useScreenSize';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  /** A semibold lead-in on the same line as `message`. */
  title?: string;
  message?: string;
  /** A substring of `message` to set in semibold when there is no `title`. */
  emphasis?: string;
  /** Makes the whole banner a button with a chevron. */
  onPress?(): void;
  action?: { label: string; onPress(): void; isDisabled?: boolean };
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'information-circle-outline',
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Banner({ tone = 'info', icon, title, message, emphasis, onPress, action }: BannerProps) {
  const { color, tint } = useToneColors(tone);
  const { hasLargeText, hasShortLines } = useScreenSize();
  const text = [title, message].filter(Boolean).join(' ');
  useAnnouncement(text);

  const bannerStyle = [styles.banner, { backgroundColor: tint }];
  const content = (
    <>
      {hasShortLines ? null : <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />}
      <Text
        role={onPress ? undefined : 'alert'}
        variant="small"
        color={color}
        emphasis={title ?? emphasis}
        style={styles.text}
      >
        {text}
      </Text>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={bannerStyle}>
        {content}
        <Icon name="chevron-forward" size={18} color={color} />
      </Touchable>
    );
  }
  return (
    <View style={[bannerStyle, hasLargeText && styles.wrapped]}>
      {content}
      {action ? (
        <Touchable
          disabled={action.isDisabled}
          onPress={() => action.onPress()}
          style={[styles.action, hasLargeText && styles.stackedAction]}
        >
          <Text variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  stackedAction: { width: '100%', maxWidth: '100%' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
