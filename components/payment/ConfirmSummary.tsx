import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useScreenSize } from '@/hooks/useScreenSize';

interface ConfirmSummaryProps {
  /** The person whose initials the avatar shows. */
  name: string;
  caption: string;
  amountMinor: number;
  children?: ReactNode;
}

export function ConfirmSummary({ name, caption, amountMinor, children }: ConfirmSummaryProps) {
  const { isShort } = useScreenSize();
  return (
    <>
      <View style={[styles.summary, !isShort && styles.tallSummary]}>
        {isShort ? null : <Avatar name={name} size={72} />}
        <View style={styles.text}>
          <Text
            role="heading"
            color={colors.secondary}
            align="center"
            emphasis={name}
            emphasisColor={colors.text}
          >
            {caption}
          </Text>
          <AmountText amountMinor={amountMinor} size="hero" align="center" />
        </View>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md },
  tallSummary: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  text: { alignSelf: 'stretch', gap: 2 },
});
