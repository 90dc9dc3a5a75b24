import { test as baseTest, expect, type Browser } from '@playwright/test';

import { ApiClient } from './ApiClient';
import { Device } from './Device';
import { DevServer } from './DevServer';
import type { Login } from './logins';
import { captureScreen } from './screenshots';

interface Fixtures {
  /** A real dev server on a fresh copy of the seeded database. */
  server: DevServer;
  /** The phone that shows `page`. */
  device: Device;
  /** Another phone on the same server, with its own storage and keychain. */
  secondDevice: Device;
  signInToApi(login: Login): Promise<ApiClient>;
  captureScreen(name: string): Promise<void>;
}

export interface SerialSuite {
  server: DevServer;
  device: Device;
  secondDevice: Device;
}

async function createDevice(browser: Browser, server: DevServer): Promise<Device> {
  const context = await browser.newContext();
  return new Device(await context.newPage(), server);
}

export const test = baseTest.extend<Fixtures>({
  server: async ({}, use, testInfo) => {
    const server = await DevServer.startSeeded();
    await use(server);
    await server.dispose();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', { body: server.output });
    }
  },
  device: async ({ page, server }, use) => {
    const device = new Device(page, server);
    await use(device);
    expect(device.pageErrors).toEqual([]);
  },
  secondDevice: async ({ browser, server }, use) => {
    const device = await createDevice(browser, server);
    await use(device);
    await device.page.context().close();
    expect(device.pageErrors).toEqual([]);
  },
  signInToApi: ({ server }, use) => use((login) => ApiClient.signIn(server, login)),
  captureScreen: ({ page }, use) => use((name) => captureScreen(page, name)),
});

/**
 * Makes the enclosing file or `describe` block a serial suite whose tests share one server and two
 * devices. The returned object is filled in before the first test.
 */
export function configureSerialSuite(): SerialSuite {
  const suite = {} as SerialSuite;
  test.describe.configure({ mode: 'serial' });
  test.beforeAll(async ({ browser }) => {
    suite.server = await DevServer.startSeeded();
    suite.device = await createDevice(browser, suite.server);
    suite.secondDevice = await createDevice(browser, suite.server);
  });
  test.afterEach(() => {
    expect([...suite.device.pageErrors, ...suite.secondDevice.pageErrors]).toEqual([]);
  });
  test.afterAll(async () => {
    await suite.device?.page.context().close();
    await suite.secondDevice?.page.context().close();
    await suite.server?.dispose();
  });
  return suite;
}
