import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, spacing, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ResultHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** A substring of `subtitle` to set in semibold. */
  emphasis?: string;
}

export function ResultHeader({ icon, tone = 'success', title, subtitle, emphasis }: ResultHeaderProps) {
  useAnnouncement([title, subtitle].filter(Boolean).join('. '));
  return (
    <View style={styles.header}>
      <IconTile isRound icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {subtitle ? (
          <Text color={colors.secondary} align="center" emphasis={emphasis} emphasisColor={colors.text}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
