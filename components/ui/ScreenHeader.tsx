import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to leaving the route. */
  onBack?(): void;
  /** Replaces the back button; null removes it. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, headerLeft, headerRight }: ScreenHeaderProps) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      {headerLeft === undefined ? (
        <IconButton icon="chevron-back" label="Go back" onPress={onBack ?? goBack} />
      ) : (
        headerLeft
      )}
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color={colors.secondary} numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {headerRight}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
