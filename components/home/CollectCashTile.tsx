import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsOfflineReady } from '@/hooks/customers/useCustomerCache';
import { useScreenSize } from '@/hooks/useScreenSize';

export function CollectCashTile() {
  const router = useRouter();
  const { isNarrow, hasLargeText } = useScreenSize();
  const subtitle = useIsOfflineReady() ? 'Works without a connection' : 'Needs a connection for now';
  return (
    <Touchable
      aria-label="Collect cash"
      accessibilityHint={subtitle}
      onPress={() => router.navigate('/collect')}
      style={styles.tile}
    >
      <View style={styles.icon}>
        <Icon name="cash" size={24} color={colors.white} />
      </View>
      <View style={styles.text}>
        <Text variant="heading" color={colors.white}>
          Collect cash
        </Text>
        <Text variant="small" color={colors.onDarkSecondary}>
          {subtitle}
        </Text>
      </View>
      {isNarrow || hasLargeText ? null : <Icon name="arrow-forward" size={22} color={colors.white} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.onDarkFill,
  },
  text: { flex: 1 },
});
