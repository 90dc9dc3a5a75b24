import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useRecordActivity } from '@/context/ActivityContext';
import { useScreenSize } from '@/hooks/useScreenSize';

interface KeypadProps {
  onKeyPress(key: string): void;
  onDelete(): void;
  /** Adds a key for this decimal separator. */
  decimalSeparator?: string;
  isDisabled?: boolean;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function KeyLabel({ children }: { children: string }) {
  return (
    <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.keyLabel}>
      {children}
    </Text>
  );
}

export function Keypad({ onKeyPress, onDelete, decimalSeparator, isDisabled = false }: KeypadProps) {
  const { haptics } = useAdapters();
  const recordActivity = useRecordActivity();
  const { isShort } = useScreenSize();

  function renderKey(label: string, content: ReactNode, onPress: () => void, isFilled: boolean): ReactNode {
    return (
      <Pressable
        key={label}
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={() => {
          // A screen reader activates a key without a touch event.
          recordActivity();
          haptics.playFeedback('keyPress');
          onPress();
        }}
        style={({ pressed }) => [
          styles.key,
          isShort && styles.shortKey,
          isFilled && styles.filledKey,
          pressed && styles.pressedKey,
        ]}
      >
        {content}
      </Pressable>
    );
  }

  function renderDigit(digit: string): ReactNode {
    return renderKey(digit, <KeyLabel>{digit}</KeyLabel>, () => onKeyPress(digit), true);
  }

  return (
    <View style={isShort ? styles.shortKeypad : styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {decimalSeparator ? (
          renderKey(
            'Decimal separator',
            <KeyLabel>{decimalSeparator}</KeyLabel>,
            () => onKeyPress(decimalSeparator),
            false,
          )
        ) : (
          <View style={styles.spacer} />
        )}
        {renderDigit('0')}
        {renderKey('Delete', <Icon name="backspace-outline" size={26} />, onDelete, false)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  shortKeypad: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  shortKey: { height: sizes.touchTarget },
  filledKey: { backgroundColor: colors.card },
  pressedKey: { backgroundColor: colors.disabled },
  keyLabel: { fontFamily: fonts.semibold },
  spacer: { flex: 1 },
});
