import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActivityBoundary } from '@/components/session/ActivityBoundary';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, durationsMs, radii, spacing } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** False makes the sheet full height, for a body that scrolls itself. */
  isScrollable?: boolean;
}

const SLIDE_DISTANCE = 120;

function SheetPanel({ title, onClose, children, footer, isScrollable = true }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : durationsMs.transition,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, translateY]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[isScrollable && styles.fill, { minHeight: insets.top + spacing.xl }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          !isScrollable && styles.fill,
          { paddingBottom: Math.max(insets.bottom, spacing.lg), transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function BottomSheet(props: BottomSheetProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      visible={props.isVisible}
      onRequestClose={props.onClose}
    >
      <ActivityBoundary style={styles.fill}>
        <SheetPanel {...props} />
      </ActivityBoundary>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
