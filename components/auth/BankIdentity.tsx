import { StyleSheet, View } from 'react-native';

import { BankLogo } from '@/components/ui/BankLogo';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useBranding } from '@/context/BrandingContext';
import { useScreenSize } from '@/hooks/useScreenSize';

export function BankIdentity() {
  const { bankName } = useBranding();
  const { isShort } = useScreenSize();
  return (
    <View style={[styles.identity, isShort && styles.shortIdentity]}>
      <BankLogo size={isShort ? 52 : 88} />
      <View style={styles.names}>
        <Text role="heading" variant="title" align="center">
          {bankName}
        </Text>
        <Text variant="overline" color={colors.secondary} align="center">
          Field agent sign-in
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  shortIdentity: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 0 },
  names: { alignSelf: 'stretch', gap: spacing.xs },
});
