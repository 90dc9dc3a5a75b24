import { Pressable, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TITLE = 'Touch to stay signed in';
const MESSAGE = 'To protect your customers, you’ll be signed out in 30 seconds.';

/** Covers the screen, so that the touch that dismisses it cannot also press a button. */
export function InactivityWarning({ onDismiss }: { onDismiss(): void }) {
  useAnnouncement(`${TITLE}. ${MESSAGE}`);

  return (
    <Pressable role="button" aria-label={TITLE} style={styles.scrim} onPress={onDismiss}>
      <Card style={styles.card}>
        <IconTile icon="time-outline" tone="warning" size={56} isRound />
        <Text variant="heading" align="center">
          {TITLE}
        </Text>
        <Text variant="small" color={colors.secondary} align="center">
          {MESSAGE}
        </Text>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  card: { alignItems: 'center', padding: spacing.xl, borderRadius: radii.hero },
});
