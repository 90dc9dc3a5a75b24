import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';

interface TotalBannerProps {
  label: string;
  amountMinor: number;
  caption: string;
  badge?: { label: string; icon: IconName; isWarning?: boolean };
}

export function TotalBanner({ label, amountMinor, caption, badge }: TotalBannerProps) {
  const badgeColor = badge?.isWarning ? colors.warning : colors.white;
  return (
    <View accessible testID="cash-total" style={styles.banner}>
      <View style={styles.header}>
        <Text color={colors.white}>{label}</Text>
        {badge ? (
          <View style={[styles.badge, badge.isWarning && styles.warningBadge]}>
            <Icon name={badge.icon} size={14} color={badgeColor} />
            <Text variant="caption" color={badgeColor} maxFontSizeMultiplier={1.6}>
              {badge.label}
            </Text>
          </View>
        ) : null}
      </View>
      <AmountText
        size="hero"
        amountMinor={amountMinor}
        color={colors.white}
        currencyColor={colors.onDarkSecondary}
      />
      <Text variant="small" color={colors.onDarkSecondary}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: 20, borderRadius: radii.hero, backgroundColor: colors.text },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkTrack,
  },
  warningBadge: { backgroundColor: colors.white },
});
