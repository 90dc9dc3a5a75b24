import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppShell } from '@/components/session/AppShell';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Replaces the root layout after a render error. The error is not shown, as it may hold customer data. */
export function ErrorFallback({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <AppShell>
      <Screen footer={<Button label="Try again" onPress={retry} />}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Collections you approved with your PIN are safe. Check History before you enter one again."
        />
      </Screen>
    </AppShell>
  );
}
