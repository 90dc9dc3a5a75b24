import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

const ROW_VALUE_WIDTHS = [130, 90, 150, 110, 130];

export function ReceiptSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
      <Skeleton width={160} height={32} />
      <Skeleton width={220} height={40} />
      {ROW_VALUE_WIDTHS.map((width, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={80} height={16} />
          <Skeleton width={width} height={16} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
