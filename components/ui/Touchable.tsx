import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { opacities } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button-role `Pressable` with the app's pressed feedback. */
export function Touchable({ style, ...props }: TouchableProps) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
