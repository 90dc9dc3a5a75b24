import { Stack } from 'expo-router';

import { useRouteAccess } from '@/hooks/session/useRouteAccess';
import { useStackOptions } from '@/hooks/useStackOptions';

export default function AgentLayout() {
  const screenOptions = useStackOptions();
  if (!useRouteAccess().canUseAgentRoutes) return null;

  // The first screen listed is the one that opens after sign-in.
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="(drawer)" />
    </Stack>
  );
}
