import { StyleSheet } from 'react-native';

import { AmountDisplay } from '@/components/ui/AmountDisplay';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

interface AmountTextProps {
  amountMinor: number;
  /** `large` and `hero` take the parent's full width. */
  size?: 'body' | 'large' | 'hero';
  hasCurrency?: boolean;
  color?: string;
  currencyColor?: string;
  align?: 'left' | 'center';
  isStruckThrough?: boolean;
}

export function AmountText({
  amountMinor,
  size = 'body',
  hasCurrency = true,
  isStruckThrough = false,
  ...appearance
}: AmountTextProps) {
  const { currency, formatAmount, formatMoney } = useFormatters();
  if (size !== 'body') {
    return (
      <AmountDisplay
        currency={hasCurrency ? currency : ''}
        digits={formatAmount(amountMinor)}
        size={size}
        {...appearance}
      />
    );
  }
  return (
    <Text
      variant="strong"
      color={appearance.color}
      align={appearance.align}
      maxFontSizeMultiplier={1.5}
      style={[styles.amount, isStruckThrough && styles.struckThrough]}
    >
      {hasCurrency ? formatMoney(amountMinor) : formatAmount(amountMinor)}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  struckThrough: { textDecorationLine: 'line-through' },
});
