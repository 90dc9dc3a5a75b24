import { createContext, type ReactNode, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/ui/AppModal';
import { IconButton } from '@/components/ui/IconButton';
import { SheetScrollView } from '@/components/ui/SheetScrollView';
import { Text } from '@/components/ui/Text';
import { colors, durationsMs, radii, spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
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

/** Inside a sheet, the function that shows another sheet above it. */
const NestedSheetContext = createContext<((sheet: BottomSheetProps | null) => void) | null>(null);

function SheetPanel({ title, onClose, children, footer, isScrollable = true }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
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
        style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom, transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {isScrollable ? (
          <SheetScrollView>{children}</SheetScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function SheetModal(props: BottomSheetProps) {
  const [nestedSheet, setNestedSheet] = useState<BottomSheetProps | null>(null);
  const topSheet = nestedSheet ?? props;

  return (
    <AppModal
      isTransparent
      label={topSheet.title}
      isVisible={props.isVisible}
      onRequestClose={topSheet.onClose}
    >
      <View
        collapsable={false}
        accessibilityElementsHidden={nestedSheet !== null}
        importantForAccessibility={nestedSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        <NestedSheetContext value={setNestedSheet}>
          <SheetPanel {...props} />
        </NestedSheetContext>
      </View>
      {nestedSheet ? (
        <View style={StyleSheet.absoluteFill}>
          <SheetPanel {...nestedSheet} />
        </View>
      ) : null}
    </AppModal>
  );
}

/**
 * A sheet inside another renders in its parent's modal. iOS dismisses only the upper of two modals
 * that unmount together, as they would at sign-out, and the lower one then blocks the app.
 */
export function BottomSheet(props: BottomSheetProps) {
  const setNestedSheet = useContext(NestedSheetContext);

  useLayoutEffect(() => {
    if (!setNestedSheet || !props.isVisible) return;
    setNestedSheet(props);
    return () => setNestedSheet(null);
  }, [props, setNestedSheet]);

  return setNestedSheet ? null : <SheetModal {...props} />;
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
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
