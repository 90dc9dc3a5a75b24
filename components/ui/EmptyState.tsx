import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, spacing, type Tone } from '@/constants/theme';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** For a section of a screen rather than its whole body. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact ? styles.compact : styles.full]}>
      <IconTile isRound icon={icon} tone={tone} size={isCompact ? 48 : 88} />
      <View style={styles.text}>
        <Text role="heading" variant={isCompact ? 'strong' : 'heading'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={isCompact ? 'small' : 'body'} color={colors.secondary} align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? (
        <Button
          {...(isCompact && { size: 'small', variant: 'secondary' })}
          style={styles.action}
          {...action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  full: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.xl * 2 },
  compact: { gap: spacing.md, paddingVertical: spacing.lg },
  text: { maxWidth: 300, gap: 6 },
  action: { minWidth: 200, maxWidth: '100%' },
});
