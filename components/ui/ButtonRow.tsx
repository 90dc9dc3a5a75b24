import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useScreenSize } from '@/hooks/useScreenSize';

interface ButtonRowProps {
  children: ReactNode;
  /** Relative widths, such as `[1, 2]` for Back and Confirm. Equal by default. */
  weights?: number[];
}

export function ButtonRow({ children, weights = [] }: ButtonRowProps) {
  const { hasLargeText } = useScreenSize();
  if (hasLargeText) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={{ flex: weights[index] ?? 1 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  column: { gap: spacing.sm },
});
