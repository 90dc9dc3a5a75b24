import { expect, type Locator, type Page } from '@playwright/test';

import type { DeviceSettings, LocationSignal, PermissionName } from '@/dev/preview/device/deviceSettings';
import type { PermissionStatus } from '@/lib/adapters';

import type { DevServer } from './DevServer';
import type { Login } from './logins';

type ServerAccess = Pick<DevServer, 'url' | 'receiveCode'>;

/** One phone: a browser context with its own storage and keychain, pointed at `server`. */
export class Device {
  /** Uncaught exceptions of the app. The fixtures fail a test that causes one. */
  readonly pageErrors: Error[] = [];

  constructor(
    readonly page: Page,
    private readonly server: ServerAccess,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** Launches the app at `route`. Storage and keychain persist, so a second call is an app restart. */
  async launchApp(route = '/'): Promise<void> {
    const url = new URL(route, process.env.PREVIEW_URL);
    url.searchParams.set('api', this.server.url);
    await this.page.goto(url.href);
  }

  /** Matches visible buttons only: a stack keeps the screens beneath the top one mounted. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name }).filter({ visible: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name }).filter({ visible: true });
  }

  /** Enters the password and the e-mailed code. Ends on Home, or on PIN setup for a login with no PIN. */
  async signIn({ email, password }: Pick<Login, 'email' | 'password'>): Promise<void> {
    await this.ensureLaunched();
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    const code = await this.server.receiveCode(email, () => this.getButton(/^Sign in$/).click());
    await this.getField('6-digit code').fill(code);
    await expect(this.page).toHaveURL(({ pathname }) => ['/', '/pin-setup'].includes(pathname));
  }

  /** Signs in and confirms the PIN, then waits on Home until collection works offline. */
  async signInAndEnrol(login: Login): Promise<void> {
    if (!login.pin) throw new Error(`login ${login.email} has no PIN to confirm`);
    await this.signIn(login);
    await this.getButton(/^Confirm your PIN/).click();
    await this.enterPin(login.pin);
    await expect(this.getText('Works without a connection')).toBeVisible();
  }

  async enterPin(pin: string): Promise<void> {
    for (const digit of pin) {
      await this.getButton(new RegExp(`^${digit}$`)).click();
    }
  }

  setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    return this.updateSettings({ isAirplaneMode });
  }

  /** The app also leaves the foreground and returns, as it does for a visit to Settings. */
  setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    return this.updateSettings({ [name]: status });
  }

  setLocationSignal(locationSignal: LocationSignal): Promise<void> {
    return this.updateSettings({ locationSignal });
  }

  setIsInBackground(isInBackground: boolean): Promise<void> {
    return this.page.evaluate((value) => window.previewDevice!.setIsInBackground(value), isInBackground);
  }

  runBackgroundTask(): Promise<void> {
    return this.page.evaluate(() => window.previewDevice!.fakes.backgroundTask.runTask());
  }

  /** Returns what the app has asked of the operating system since it was launched. */
  getSystemCalls() {
    return this.page.evaluate(() => {
      const { sharing, linking, haptics } = window.previewDevice!.fakes;
      return {
        sharedImages: sharing.sharedImages,
        openSettingsCount: linking.openSettingsCount,
        calledPhoneNumbers: linking.calledPhoneNumbers,
        playedHaptics: haptics.playedKinds,
      };
    });
  }

  getStoredEntries(store: 'storage' | 'keychain'): Promise<Record<string, string | undefined>> {
    return this.page.evaluate((name) => {
      const { entries } = window.previewDevice!.fakes[name];
      return Object.fromEntries([...entries.keys()].map((key) => [key, entries.get(key)]));
    }, store);
  }

  private async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.ensureLaunched();
    await this.page.evaluate((value) => window.previewDevice!.updateSettings(value), changes);
  }

  private async ensureLaunched(): Promise<void> {
    if (this.page.url() === 'about:blank') await this.launchApp();
  }
}
