import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radii } from '@/constants/theme';
import { getInitials } from '@/lib/formatting';

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const fontSize = Math.round(size * 0.36);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
});
