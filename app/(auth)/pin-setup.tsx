import { useState } from 'react';

import { NewPinEntry } from '@/components/pin/NewPinEntry';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useSetUpPin } from '@/hooks/session/usePin';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useStepBack } from '@/hooks/useStepBack';

export default function PinSetupScreen() {
  const setUpPin = useSetUpPin();
  const signOut = useSignOut();
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const isRepeating = chosenPin !== null;
  const { goBack } = useStepBack({
    onPreviousStep: isRepeating ? () => setChosenPin(null) : undefined,
    isBusy: setUpPin.isPending,
  });

  return (
    <Screen
      title="Set up your PIN"
      step={{ stepNumber: isRepeating ? 2 : 1, stepCount: 2, label: isRepeating ? 'Repeat' : 'Choose' }}
      onBack={goBack}
      headerLeft={isRepeating ? undefined : null}
      headerRight={<Button label="Sign out" variant="link" size="small" onPress={signOut} />}
    >
      <OfflineBanner message="Reconnect to save your PIN." />
      <NewPinEntry chosenPin={chosenPin} onChoose={setChosenPin} onConfirm={setUpPin.mutateAsync} />
    </Screen>
  );
}
