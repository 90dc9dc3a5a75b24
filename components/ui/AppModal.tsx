import { type ReactNode, useEffect, useState } from 'react';
import { AppState, Modal, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ActivityBoundary } from '@/components/session/ActivityBoundary';
import { colors } from '@/constants/theme';

interface AppModalProps {
  label: string;
  isVisible?: boolean;
  isTransparent?: boolean;
  onRequestClose(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** On iOS, the screen privacy adapter blurs only the root view, and a modal is presented outside it. */
function AppSwitcherCover() {
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsAppActive(state === 'active'));
    return () => subscription.remove();
  }, []);

  return isAppActive ? null : <View testID="app-switcher-cover" style={styles.cover} />;
}

/** An edge-to-edge `Modal` that counts touches as activity and is hidden in the app switcher. */
export function AppModal({
  label,
  isVisible = true,
  isTransparent = false,
  onRequestClose,
  style,
  children,
}: AppModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      transparent={isTransparent}
      visible={isVisible}
      onRequestClose={onRequestClose}
    >
      <ActivityBoundary style={style}>{children}</ActivityBoundary>
      <AppSwitcherCover />
    </Modal>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
});
