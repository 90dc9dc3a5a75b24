import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { APPROVALS, listTileDestinations } from '@/components/home/destinations';
import { Badge } from '@/components/ui/Badge';
import { cardStyles } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useApprovalCount } from '@/hooks/approvals/useApprovalCount';
import { useScreenSize } from '@/hooks/useScreenSize';

export function ActionTiles() {
  const router = useRouter();
  const { role } = useAgent();
  const approvalCount = useApprovalCount();
  const { isNarrow, hasLargeText } = useScreenSize();

  return (
    <View style={[styles.grid, isNarrow && styles.narrowGrid]}>
      {listTileDestinations(role).map((destination) => {
        const { label, icon, href } = destination;
        const badgeCount = destination === APPROVALS ? approvalCount : 0;
        return (
          <Touchable
            key={label}
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
            onPress={() => router.navigate(href)}
            style={[
              cardStyles.surface,
              styles.tile,
              isNarrow && styles.narrowTile,
              hasLargeText && styles.wideTile,
            ]}
          >
            <View style={styles.top}>
              <IconTile icon={icon} size={36} />
              <Badge count={badgeCount} />
            </View>
            <Text variant="label" maxFontSizeMultiplier={1.6}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  narrowGrid: { gap: spacing.sm },
  tile: { flexBasis: '30%', flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingBottom: 10 },
  narrowTile: { paddingHorizontal: spacing.sm },
  wideTile: { flexBasis: '45%' },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
