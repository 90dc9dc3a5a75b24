import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.tile} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '60%' : '48%'} />
              <Skeleton width="36%" height={12} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
