/// <reference types="expo/types" />
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/context/AppProviders';
import type { Adapters } from '@/lib/adapters';
import { ignoreError } from '@/lib/errors';
import { createServices } from '@/lib/services';

const routes = require.context('./app', true, /\.tsx$/);

/**
 * Must run at the entry point's module scope: the system starts the background task without mounting
 * React. The task and the screens share one set of services, and so one queue.
 */
export function registerApp({ apiUrl, adapters }: { apiUrl: string; adapters: Adapters }): void {
  const services = createServices({ apiUrl, adapters });
  adapters.backgroundTask.defineTask(services.runBackgroundSync);
  SplashScreen.preventAutoHideAsync().catch(ignoreError);

  registerRootComponent(function App() {
    return (
      <AppProviders adapters={adapters} services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
