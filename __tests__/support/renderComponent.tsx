import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { advanceApp, createWrapper, type RenderAppOptions } from './renderApp';
import { startDevice, type TestDevice } from './testDevice';

/** Renders `Component` as the only route, inside the app's providers. */
export async function renderComponent(
  Component: ComponentType,
  { prepare, ...options }: Omit<RenderAppOptions, 'route'> = {},
): Promise<TestDevice> {
  const device = await startDevice(options);
  await prepare?.(device);
  renderRouter({ index: () => <Component /> }, { wrapper: createWrapper(device) });
  await advanceApp();
  return device;
}
