import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps) {
  useAnnouncement(error);
  return (
    <View style={fieldStyles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="label" color={colors.danger}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color={colors.secondary}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});
