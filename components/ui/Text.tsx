import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, typography } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** A substring of string `children` to set in semibold, such as an amount in a sentence. */
  emphasis?: string;
  emphasisColor?: string;
}

const MAX_FONT_SCALE = 2;
/** Titles scale less than body text, as they do in both platforms' own type scales. */
const MAX_TITLE_FONT_SCALE = 1.5;

function renderEmphasis(children: ReactNode, emphasis: string | undefined, color: string): ReactNode {
  if (typeof children !== 'string' || !emphasis || !children.includes(emphasis)) return children;
  const startIndex = children.indexOf(emphasis);
  return (
    <>
      {children.slice(0, startIndex)}
      <NativeText style={[styles.emphasis, { color }]}>{emphasis}</NativeText>
      {children.slice(startIndex + emphasis.length)}
    </>
  );
}

export function Text({
  variant = 'body',
  color = colors.text,
  align,
  emphasis,
  emphasisColor = color,
  style,
  children,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    >
      {renderEmphasis(children, emphasis, emphasisColor)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  emphasis: { fontFamily: fonts.semibold },
});
