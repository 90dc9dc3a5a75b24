import { PrivacyStatement } from '@/components/settings/PrivacyStatement';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Screen } from '@/components/ui/Screen';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <ResultHeader
        icon="shield-half"
        tone="brand"
        title="Data stays with the bank"
        subtitle="FieldTeller collects personal information only to provide the bank’s services."
      />
      <PrivacyStatement />
    </Screen>
  );
}
