import { Stack } from 'expo-router';

import { useRouteAccess } from '@/hooks/session/useRouteAccess';
import { useStackOptions } from '@/hooks/useStackOptions';

export default function SupervisorLayout() {
  const screenOptions = useStackOptions();
  if (!useRouteAccess().canUseSupervisorRoutes) return null;

  return <Stack screenOptions={screenOptions} />;
}
