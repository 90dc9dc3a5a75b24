import { useState } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, View } from 'react-native';

import { amountFontSizes, colors, fonts } from '@/constants/theme';
import { NO_BREAK_SPACE } from '@/lib/formatting';

interface AmountDisplayProps {
  currency: string;
  digits: string;
  /** Dimmed digits after `digits`, for the part of an entry not typed yet. */
  padding?: string;
  size: keyof typeof amountFontSizes;
  color?: string;
  currencyColor?: string;
  align?: 'left' | 'center';
}

// Upper bounds of Outfit Bold's advance widths, in em.
const DIGIT_WIDTH_EM = 0.6;
const SEPARATOR_WIDTH_EM = 0.32;
const LETTER_WIDTH_EM = 0.86;
const MAX_FONT_SCALE = 1.4;
const MIN_CURRENCY_FONT_SIZE = 12;

function estimateWidthEm(text: string): number {
  return [...text].reduce((width, character) => {
    if (/\d/.test(character)) return width + DIGIT_WIDTH_EM;
    return width + (/[A-Z−]/.test(character) ? LETTER_WIDTH_EM : SEPARATOR_WIDTH_EM);
  }, 0);
}

/** A large amount on one line, which shrinks to the available width instead of truncating. */
export function AmountDisplay({
  currency,
  digits,
  padding = '',
  size,
  color = colors.text,
  currencyColor,
  align = 'left',
}: AmountDisplayProps) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const currencyScale = size === 'large' ? 1 : 0.48;
  const preferredFontSize = amountFontSizes[size] * Math.min(fontScale, MAX_FONT_SCALE);
  const widthEm =
    estimateWidthEm(currency) * currencyScale + estimateWidthEm(NO_BREAK_SPACE + digits + padding);
  const fontSize = width > 0 ? Math.min(preferredFontSize, Math.floor(width / widthEm)) : preferredFontSize;
  const currencyFontSize = Math.max(fontSize * currencyScale, MIN_CURRENCY_FONT_SIZE);
  const prefixColor = currencyColor ?? (size === 'large' ? color : colors.secondary);

  return (
    <View style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <NativeText
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[styles.amount, { color, fontSize, textAlign: align }]}
      >
        <NativeText style={{ color: prefixColor, fontSize: currencyFontSize }}>{currency}</NativeText>
        {currency && NO_BREAK_SPACE}
        {digits}
        {padding ? <NativeText style={styles.padding}>{padding}</NativeText> : null}
      </NativeText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
  amount: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'], letterSpacing: -0.5 },
  padding: { color: colors.muted },
});
