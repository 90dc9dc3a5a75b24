import { PinPad } from '@/components/ui/PinPad';
import { getPinRuleError, PIN_LENGTH } from '@/lib/pin/rules';

interface NewPinEntryProps {
  /** The first entry, or null until it is made. The screen owns it, for its step bar and back button. */
  chosenPin: string | null;
  /** Given when changing a PIN. */
  currentPin?: string;
  onChoose(pin: string): void;
  onConfirm(pin: string): Promise<unknown>;
}

/** Takes a new PIN twice. */
export function NewPinEntry({ chosenPin, currentPin, onChoose, onConfirm }: NewPinEntryProps) {
  function choosePin(pin: string): string | void {
    if (pin === currentPin) return 'Choose a PIN that differs from your current one.';
    return getPinRuleError(pin) ?? onChoose(pin);
  }

  async function confirmPin(pin: string): Promise<string | void> {
    if (pin !== chosenPin) return 'The PINs don’t match. Try again, or go back to choose another.';
    await onConfirm(pin);
  }

  if (chosenPin === null) {
    return (
      <PinPad
        key="choose"
        icon="keypad"
        title={currentPin ? 'Choose a new PIN' : 'Choose a PIN'}
        subtitle={`These ${PIN_LENGTH} digits approve every payment.\nKeep them to yourself.`}
        onComplete={choosePin}
      />
    );
  }
  return (
    <PinPad
      key="repeat"
      icon="keypad"
      title="Repeat your PIN"
      subtitle={`Enter the same ${PIN_LENGTH} digits once more.`}
      onComplete={confirmPin}
    />
  );
}
