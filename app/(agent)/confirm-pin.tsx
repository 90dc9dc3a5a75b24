import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PinPad } from '@/components/ui/PinPad';
import { Screen } from '@/components/ui/Screen';
import { useEnrolDevice } from '@/hooks/session/usePin';
import { useStepBack } from '@/hooks/useStepBack';

export default function ConfirmPinScreen() {
  const enrolDevice = useEnrolDevice();
  const { goBack, leaveFlow } = useStepBack({ isBusy: enrolDevice.isPending });

  async function confirmPin(pin: string): Promise<void> {
    await enrolDevice.mutateAsync(pin);
    leaveFlow();
  }

  return (
    <Screen title="Set up this phone" onBack={goBack}>
      <OfflineBanner message="Reconnect to confirm your PIN." />
      <PinPad
        icon="phone-portrait"
        title="Enter your PIN"
        subtitle="Confirm it once, and this phone can collect cash without a connection."
        onComplete={confirmPin}
      />
    </Screen>
  );
}
