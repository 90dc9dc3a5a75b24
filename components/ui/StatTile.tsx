import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';

export function StatTile({
  label,
  value,
  valueColor,
}: {
  label: string;
  value: string;
  valueColor?: string;
}) {
  return (
    <View accessible style={styles.tile}>
      <Text variant="small" color={colors.secondary}>
        {label}
      </Text>
      <Text variant="strong" color={valueColor}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});
