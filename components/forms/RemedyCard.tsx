import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface RemedyCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that remove the obstacle. */
  children: ReactNode;
}

/** Says what blocks a step, and offers the way out. */
export function RemedyCard({ icon, title, message, children }: RemedyCardProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone="warning" />
        <View role="alert" style={styles.text}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color={colors.secondary}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
