import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRouteAccess } from '@/hooks/session/useRouteAccess';

export default function NotFoundScreen() {
  const { isSignedIn, canUseAgentRoutes } = useRouteAccess();
  const authRoute = isSignedIn ? '/pin-setup' : '/sign-in';

  return (
    <Screen
      footer={
        <Button
          label={isSignedIn ? 'Go to Home' : 'Go to Sign in'}
          onPress={() => router.dismissTo(canUseAgentRoutes ? '/' : authRoute)}
        />
      }
    >
      <EmptyState
        icon="compass-outline"
        title="We can’t find that screen"
        message="The link may be out of date or mistyped."
      />
    </Screen>
  );
}
