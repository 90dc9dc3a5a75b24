import { type ReactNode, useState } from 'react';
import { RefreshControl, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { StepBar, type StepBarProps } from '@/components/ui/StepBar';
import { colors, spacing } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useScreenSize } from '@/hooks/useScreenSize';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  step?: StepBarProps;
  /** Pinned above the keyboard, except with large text on a short screen, where it would hide the body. */
  footer?: ReactNode;
  /** False for a body that scrolls itself, such as a virtualised list; it then gets no padding. */
  isScrollable?: boolean;
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  /** The height below the caret to keep above the keyboard. */
  keyboardMargin?: number;
}

/** Room for the rest of the focused field and its error message, below the caret. */
const FOCUSED_FIELD_MARGIN = 56;

export function Screen({
  children,
  title,
  step,
  footer,
  isScrollable = true,
  onRefresh,
  contentStyle,
  keyboardMargin = FOCUSED_FIELD_MARGIN,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { isShort, hasLargeText } = useScreenSize();
  const isFooterInBody = isScrollable && isShort && hasLargeText;
  const hasPinnedFooter = Boolean(footer) && !isFooterInBody;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);
  const bottomPadding = useBottomPadding();
  const keyboardOverlap = bottomPadding - spacing.md;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title === undefined ? null : (
        <View style={styles.header}>
          <ScreenHeader title={title} {...headerProps} />
          {step ? <StepBar {...step} /> : null}
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // A new step starts at the top.
          key={step?.label}
          bottomOffset={(hasPinnedFooter ? footerHeight - keyboardOverlap : 0) + keyboardMargin}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            contentStyle,
            !hasPinnedFooter && { paddingBottom: bottomPadding },
          ]}
        >
          {children}
          {footer && isFooterInBody ? <View style={styles.footerInBody}>{footer}</View> : null}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <View style={[styles.body, !footer && { paddingBottom: insets.bottom }, contentStyle]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      )}
      {hasPinnedFooter ? (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footerInBody: { gap: spacing.md, marginTop: 'auto' },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
});
