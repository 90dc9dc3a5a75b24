import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AmountDisplay } from '@/components/ui/AmountDisplay';
import { CurrencyNeeded } from '@/components/ui/CurrencyNeeded';
import { Keypad } from '@/components/ui/Keypad';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors, spacing } from '@/constants/theme';
import { useBranding } from '@/context/BrandingContext';
import { type AmountInput, useAmountInput } from '@/hooks/useAmountInput';
import { useAnnouncement, useLiveRegion } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import { appendAmountKey, formatAmountEntry } from '@/lib/amounts';
import { DEFAULT_BRANDING } from '@/lib/branding';

interface AmountFieldProps {
  label: string;
  /** Minor units, or null while the field is empty or not a valid amount. */
  value: number | null;
  onChange(amountMinor: number | null): void;
  /** Tells an optional field that is empty, which is valid, from one whose text is not an amount. */
  onValidityChange?(isValid: boolean): void;
  onBlur?(): void;
  hint?: string;
  error?: string;
  /** `keypad` fills the screen's body with a large figure and the app's own keypad. */
  variant?: 'compact' | 'keypad';
  /** Shown between the figure and the keypad. */
  children?: ReactNode;
}

function KeypadAmountField({
  input,
  label,
  hint,
  error,
  children,
}: AmountFieldProps & { input: AmountInput }) {
  const { amountFormat, currency } = useFormatters();
  const { isShort } = useScreenSize();
  const { typed, padding } = formatAmountEntry(input.text, amountFormat);
  const liveRegionProps = useLiveRegion(`${label}, ${currency} ${typed}${padding}`);
  useAnnouncement(error);

  return (
    <View style={styles.keypadField}>
      <View style={styles.figure}>
        <View {...liveRegionProps}>
          <AmountDisplay
            currency={currency}
            digits={typed}
            padding={padding}
            size={isShort ? 'hero' : 'entry'}
            align="center"
          />
        </View>
        {error ? (
          <Text role="alert" variant="label" color={colors.danger} align="center">
            {error}
          </Text>
        ) : (
          <Text variant="small" color={colors.secondary} align="center">
            {hint}
          </Text>
        )}
      </View>
      {children}
      <Keypad
        decimalSeparator={amountFormat.minorUnits > 0 ? amountFormat.decimalSeparator : undefined}
        onKeyPress={(key) => input.changeText(appendAmountKey(input.text, key, amountFormat))}
        onDelete={() => input.changeText(input.text.slice(0, -1))}
      />
    </View>
  );
}

export function AmountField(props: AmountFieldProps) {
  const { amountFormat, currency } = useFormatters();
  const isCurrencyKnown = useBranding() !== DEFAULT_BRANDING;
  const input = useAmountInput(props.value, props.onChange, props.onValidityChange);

  // iOS's decimal pad has one separator key. It follows the phone's region, which can differ from its locale.
  function changeText(text: string): void {
    const isSeparatorKey = Platform.OS === 'ios' && [`${input.text}.`, `${input.text},`].includes(text);
    input.changeText(isSeparatorKey ? input.text + amountFormat.decimalSeparator : text);
  }

  if (!isCurrencyKnown) return <CurrencyNeeded />;
  if (props.variant === 'keypad') return <KeypadAmountField {...props} input={input} />;
  return (
    <TextField
      label={props.label}
      prefix={currency}
      inputMode={amountFormat.minorUnits > 0 ? 'decimal' : 'numeric'}
      value={input.text}
      onChangeText={changeText}
      onBlur={props.onBlur}
      hint={props.hint}
      error={input.parseError ?? props.error}
    />
  );
}

const styles = StyleSheet.create({
  keypadField: { flexGrow: 1, gap: spacing.md },
  figure: { flexGrow: 1, justifyContent: 'center' },
});
