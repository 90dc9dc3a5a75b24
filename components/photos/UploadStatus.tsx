import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import type { Upload } from '@/lib/photos/uploadQueue';

const APPEARANCES: Record<Upload['status'], { label: string; color: string; icon: IconName | null }> = {
  waiting: { label: 'Waiting', color: colors.secondary, icon: 'time-outline' },
  uploading: { label: 'Sending', color: colors.info, icon: null },
  uploaded: { label: 'Sent', color: colors.success, icon: 'checkmark-circle' },
  failed: { label: 'Not sent', color: colors.danger, icon: 'alert-circle' },
};

/** An opaque pill in the lower left corner of a photo. */
export function UploadStatus({ status, photoName }: { status: Upload['status']; photoName: string }) {
  const { label, color, icon } = APPEARANCES[status];
  return (
    <View accessible role="status" aria-label={`${photoName}: ${label}`} style={styles.pill}>
      {icon ? (
        <Icon name={icon} size={14} color={color} />
      ) : (
        <ActivityIndicator aria-hidden color={color} style={styles.spinner} />
      )}
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  spinner: { width: 14, height: 14, transform: [{ scale: 0.6 }] },
});
