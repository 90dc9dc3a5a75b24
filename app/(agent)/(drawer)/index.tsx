import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';

import { ActionTiles } from '@/components/home/ActionTiles';
import { CollectCashTile } from '@/components/home/CollectCashTile';
import { HomeBanners } from '@/components/home/HomeBanners';
import { LatestTransactions } from '@/components/home/LatestTransactions';
import { TodayCard } from '@/components/home/TodayCard';
import { BankLogo } from '@/components/ui/BankLogo';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useBranding } from '@/context/BrandingContext';
import { invalidateTopics } from '@/context/queryClient';
import { useAgent } from '@/context/SessionContext';
import { TOPICS } from '@/lib/live/topics';

export default function HomeScreen() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { bankName } = useBranding();
  const { branchName } = useAgent();

  return (
    <Screen
      title={bankName}
      subtitle={branchName}
      headerLeft={
        <IconButton
          icon="menu"
          label="Open menu"
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
      headerRight={<BankLogo />}
      onRefresh={() => invalidateTopics(queryClient, TOPICS)}
    >
      <TodayCard />
      <HomeBanners />
      <CollectCashTile />
      <ActionTiles />
      <LatestTransactions />
    </Screen>
  );
}
