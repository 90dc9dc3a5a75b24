import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Keypad } from '@/components/ui/Keypad';
import { PinDots } from '@/components/ui/PinDots';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenSize } from '@/hooks/useScreenSize';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { PIN_LENGTH } from '@/lib/pin/rules';

interface PinPadProps {
  title: string;
  subtitle?: string;
  /** A substring of `subtitle` to set in semibold. */
  emphasis?: string;
  icon?: IconName;
  /** Called once per entry. Return a message, or throw, to reject the PIN; the entry then clears. */
  onComplete(pin: string): Promise<string | void> | string | void;
}

export function PinPad({ title, subtitle, emphasis, icon = 'lock-closed', onComplete }: PinPadProps) {
  const { haptics } = useAdapters();
  const { isShort } = useScreenSize();
  // A ref, so that key presses within one render see each other's digits.
  const pinRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);
  const isChecking = digitCount === PIN_LENGTH;
  useAnnouncement(error);

  function setPin(pin: string): void {
    pinRef.current = pin;
    setDigitCount(pin.length);
  }

  function rejectPin(message: string): void {
    haptics.playFeedback('error');
    setError(message);
    setRejectionCount((count) => count + 1);
  }

  async function submitPin(pin: string): Promise<void> {
    setError(null);
    try {
      const message = await onComplete(pin);
      if (message) rejectPin(message);
    } catch (cause) {
      rejectPin(getErrorMessage(cause));
    }
    setPin('');
  }

  function appendDigit(digit: string): void {
    if (pinRef.current.length === PIN_LENGTH) return;
    setPin(pinRef.current + digit);
    if (pinRef.current.length === PIN_LENGTH) void submitPin(pinRef.current);
  }

  function deleteDigit(): void {
    if (pinRef.current.length < PIN_LENGTH) setPin(pinRef.current.slice(0, -1));
  }

  return (
    <View style={styles.container}>
      <View style={[styles.prompt, isShort && styles.shortPrompt]}>
        {isShort ? null : <IconTile icon={icon} size={56} />}
        <View style={styles.titles}>
          <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              color={colors.secondary}
              align="center"
              maxFontSizeMultiplier={1.5}
              emphasis={emphasis}
              emphasisColor={colors.text}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <PinDots filledCount={digitCount} dotCount={PIN_LENGTH} rejectionCount={rejectionCount} />
        <View style={styles.status}>
          {isChecking ? <ActivityIndicator aria-label="Checking" color={colors.secondary} /> : null}
          {error ? (
            <Text
              role="alert"
              variant="label"
              color={colors.danger}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {error}
            </Text>
          ) : null}
        </View>
      </View>
      <Keypad onKeyPress={appendDigit} onDelete={deleteDigit} isDisabled={isChecking} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  shortPrompt: { gap: spacing.sm },
  titles: { alignSelf: 'stretch', gap: 6, marginBottom: spacing.sm },
  status: { minHeight: 38, alignSelf: 'stretch' },
});
