import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useScreenSize } from '@/hooks/useScreenSize';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void; 'aria-label'?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  const { hasLargeText } = useScreenSize();
  const actionStyle = hasLargeText ? styles.wrapped : styles.withAction;
  return (
    <View style={[styles.header, action && actionStyle]}>
      <Text role="heading" variant="overline" color={colors.secondary} style={styles.title}>
        {title}
      </Text>
      {action ? <Button variant="link" size="small" {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  // The action's touch target extends into the gaps above and below the header.
  withAction: { marginTop: -spacing.md, marginBottom: -spacing.md },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
