import { useRouter } from 'expo-router';
import { type DrawerContentComponentProps, useDrawerStatus } from 'expo-router/drawer';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  type Destination,
  filterDestinations,
  HOME,
  MENU_DESTINATIONS,
} from '@/components/home/destinations';
import { AgentIdentity } from '@/components/settings/AgentIdentity';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { sizes, spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';

export function DrawerMenu({ navigation }: Pick<DrawerContentComponentProps, 'navigation'>) {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { role } = useAgent();
  // A closed drawer stays mounted off screen, where it must take no focus.
  const isOpen = useDrawerStatus() === 'open';
  const tabIndex = isOpen ? 0 : -1;

  function openDestination(destination: Destination): void {
    navigation.closeDrawer();
    if (destination !== HOME) router.navigate(destination.href);
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <AgentIdentity />
      <ListGroup>
        {filterDestinations(MENU_DESTINATIONS, role).map((destination) => (
          <ListRow
            key={destination.label}
            title={destination.label}
            leading={<IconTile icon={destination.icon} size={sizes.menuIcon} />}
            tabIndex={tabIndex}
            onPress={() => openDestination(destination)}
          />
        ))}
      </ListGroup>
      <SignOutRow tabIndex={tabIndex} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
});
