import { PrivacyStatement } from '@/components/settings/PrivacyStatement';
import { Screen } from '@/components/ui/Screen';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <PrivacyStatement />
    </Screen>
  );
}
