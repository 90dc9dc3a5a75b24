import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppShell } from '@/components/session/AppShell';
import { SessionEffects } from '@/components/session/SessionEffects';
import { useAppLifecycle } from '@/hooks/session/useAppLifecycle';
import { useRouteAccess } from '@/hooks/session/useRouteAccess';
import { useStackOptions } from '@/hooks/useStackOptions';

export { ErrorFallback as ErrorBoundary } from '@/components/session/ErrorFallback';

export default function RootLayout() {
  useAppLifecycle();
  const screenOptions = useStackOptions();
  const { isRestoring, isSignedIn, canUseAgentRoutes, canUseSupervisorRoutes } = useRouteAccess();
  const [areFontsLoaded, fontError] = useFonts({ Outfit_400Regular, Outfit_600SemiBold, Outfit_700Bold });
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppShell>
      {isSignedIn && <SessionEffects />}
      <Stack screenOptions={screenOptions}>
        <Stack.Protected guard={!canUseAgentRoutes}>
          <Stack.Screen name="(auth)" options={{ animation: 'none' }} />
        </Stack.Protected>
        <Stack.Protected guard={canUseAgentRoutes}>
          <Stack.Screen name="(agent)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={canUseSupervisorRoutes}>
          <Stack.Screen name="(supervisor)" />
        </Stack.Protected>
      </Stack>
    </AppShell>
  );
}
