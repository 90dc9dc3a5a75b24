import { Stack } from 'expo-router';

import { useRouteAccess } from '@/hooks/session/useRouteAccess';
import { useStackOptions } from '@/hooks/useStackOptions';

export default function AuthLayout() {
  const screenOptions = useStackOptions();
  const { isSignedIn, canUseAgentRoutes } = useRouteAccess();
  if (canUseAgentRoutes) return null;

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="pin-setup" />
      </Stack.Protected>
    </Stack>
  );
}
