import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

/** A row of stat tiles or chips that wraps when it runs out of width. */
export function WrapRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
