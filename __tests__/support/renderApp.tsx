import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/context/AppProviders';

import { advanceTime, startDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

export interface RenderAppOptions extends TestDeviceOptions {
  route?: string;
  /** Arranges the device before the first render, for example to deny a permission or queue a collection. */
  prepare?(device: TestDevice): unknown;
}

export function createWrapper({ adapters, services }: TestDevice) {
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders adapters={adapters} services={services}>
        {children}
      </AppProviders>
    );
  };
}

/** Lets requests, timers and the renders that they cause run for `durationMs` of fake time. */
export async function advanceApp(durationMs = 0): Promise<void> {
  await act(() => advanceTime(durationMs));
}

/** Renders the real routes at `route`, by default for an enrolled agent who is signed in and online. */
export async function renderApp({
  route = '/',
  prepare,
  ...options
}: RenderAppOptions = {}): Promise<TestDevice> {
  const device = await startDevice(options);
  await prepare?.(device);
  renderRouter('./app', { initialUrl: route, wrapper: createWrapper(device) });
  // In the first test of a file, the route mounts only once the fonts have loaded.
  await advanceApp();
  await advanceApp();
  return device;
}
