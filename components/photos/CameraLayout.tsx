import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface CameraLayoutProps {
  /** Fills the picture area. */
  children: ReactNode;
  caption: string;
  controls: ReactNode;
}

export function CameraLayout({ children, caption, controls }: CameraLayoutProps) {
  useAnnouncement(caption);
  return (
    <>
      <View style={styles.picture}>{children}</View>
      <View style={styles.footer}>
        <Text color={colors.onDarkSecondary} align="center" maxFontSizeMultiplier={1.5}>
          {caption}
        </Text>
        <View style={styles.controls}>{controls}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  footer: { gap: spacing.lg, padding: spacing.lg },
  controls: { minHeight: 76, justifyContent: 'center' },
});
