import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[cardStyles.surface, cardStyles.content, style]} {...props} />;
}

export const cardStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  content: { padding: spacing.lg, gap: spacing.md },
});
