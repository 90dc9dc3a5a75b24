import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { opacities } from '@/constants/theme';
import { useRecordActivity } from '@/context/ActivityContext';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button-role `Pressable` with the app's pressed feedback. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const recordActivity = useRecordActivity();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        // TalkBack activates a control without a touch event.
        recordActivity();
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
