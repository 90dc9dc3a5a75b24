import { type ReactNode, useRef } from 'react';
import { type FocusEvent, type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

/**
 * The scrolling body of a sheet. The keyboard shrinks it, after which iOS does not scroll to the
 * focused field. `KeyboardAwareScrollView` would overshoot, because the sheet itself also moves up.
 */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FocusEvent['target'] | null>(null);

  function scrollToFocusedField(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // The margin is for the field's error message, and gives way when the field alone fills the viewport.
      const offset = Math.min(top, top + height + sizes.touchTarget - viewportHeight);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={scrollToFocusedField}>
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => (focusedFieldRef.current = event.target)}
        onBlur={() => (focusedFieldRef.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
