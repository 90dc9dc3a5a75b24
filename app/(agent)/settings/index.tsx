import { useRouter } from 'expo-router';

import { AgentIdentity } from '@/components/settings/AgentIdentity';
import { AppVersion } from '@/components/settings/AppVersion';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { sizes } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';

export default function SettingsScreen() {
  const router = useRouter();
  const agent = useAgent();

  return (
    <Screen title="Settings">
      <ListGroup>
        <AgentIdentity />
        <DetailRow label="E-mail" value={agent.email} />
        <DetailRow label="Branch" value={agent.branchName} />
      </ListGroup>
      <SectionHeader title="Security and privacy" />
      <ListGroup>
        <ListRow
          title="Change PIN"
          leading={<IconTile icon="keypad" size={sizes.menuIcon} />}
          onPress={() => router.navigate('/settings/change-pin')}
        />
        <ListRow
          title="Change password"
          leading={<IconTile icon="key" size={sizes.menuIcon} />}
          onPress={() => router.navigate('/settings/change-password')}
        />
        <ListRow
          title="Privacy"
          leading={<IconTile icon="shield-half" size={sizes.menuIcon} />}
          onPress={() => router.navigate('/settings/privacy')}
        />
      </ListGroup>
      <SignOutRow />
      <AppVersion />
    </Screen>
  );
}
