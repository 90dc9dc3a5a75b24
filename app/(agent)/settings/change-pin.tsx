import { useState } from 'react';

import { NewPinEntry } from '@/components/pin/NewPinEntry';
import { ChangeResultScreen } from '@/components/settings/ChangeResultScreen';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PinPad } from '@/components/ui/PinPad';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesContext';
import { useChangePin } from '@/hooks/session/usePin';
import { useStepBack } from '@/hooks/useStepBack';

const STEP_LABELS = ['Current PIN', 'New PIN', 'Repeat'];

export default function ChangePinScreen() {
  const services = useServices();
  const changePin = useChangePin();
  // One PIN per completed step.
  const [enteredPins, setEnteredPins] = useState<string[]>([]);
  const [currentPin, chosenPin = null] = enteredPins;
  const canStepBack = enteredPins.length > 0 && !changePin.isSuccess;
  const { goBack, leaveFlow } = useStepBack({
    onPreviousStep: canStepBack ? () => setEnteredPins(enteredPins.slice(0, -1)) : undefined,
    isBusy: changePin.isPending,
  });

  async function verifyCurrentPin(pin: string): Promise<void> {
    await services.pin.verifyOnline(pin);
    setEnteredPins([pin]);
  }

  if (changePin.isSuccess) {
    return (
      <ChangeResultScreen title="PIN changed" subtitle="Use your new PIN from now on." onDone={leaveFlow} />
    );
  }
  return (
    <Screen
      title="Change PIN"
      step={{
        stepNumber: enteredPins.length + 1,
        stepCount: STEP_LABELS.length,
        label: STEP_LABELS[enteredPins.length] ?? '',
      }}
      onBack={goBack}
    >
      <OfflineBanner message="Reconnect to change your PIN." />
      {currentPin === undefined ? (
        <PinPad
          title="Enter your current PIN"
          subtitle="Five wrong entries sign you out."
          onComplete={verifyCurrentPin}
        />
      ) : (
        <NewPinEntry
          currentPin={currentPin}
          chosenPin={chosenPin}
          onChoose={(pin) => setEnteredPins([currentPin, pin])}
          onConfirm={(newPin) => changePin.mutateAsync({ currentPin, newPin })}
        />
      )}
    </Screen>
  );
}
