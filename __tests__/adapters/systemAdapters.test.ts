import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { device } from '@/adapters/device';
import { haptics } from '@/adapters/haptics';
import { linking } from '@/adapters/linking';
import { screenPrivacy } from '@/adapters/screenPrivacy';
import { sharing } from '@/adapters/sharing';

jest.mock('expo-haptics');
jest.mock('expo-linking');
jest.mock('expo-screen-capture');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-GB' }],
}));

beforeEach(() => jest.resetAllMocks());

describe('screenPrivacy', () => {
  it('hides the app with the mechanism of its platform', async () => {
    await screenPrivacy.setIsEnabled(true);

    expect(
      Platform.select({
        ios: ScreenCapture.enableAppSwitcherProtectionAsync,
        android: ScreenCapture.preventScreenCaptureAsync,
      }),
    ).toHaveBeenCalledTimes(1);
  });

  it('shows the app again', async () => {
    await screenPrivacy.setIsEnabled(false);

    expect(
      Platform.select({
        ios: ScreenCapture.disableAppSwitcherProtectionAsync,
        android: ScreenCapture.allowScreenCaptureAsync,
      }),
    ).toHaveBeenCalledTimes(1);
  });
});

describe('haptics', () => {
  it('plays a selection for a key press', () => {
    Haptics.selectionAsync.mockResolvedValue(undefined);

    haptics.playFeedback('keyPress');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it.each(['success', 'warning', 'error'])('plays the %s notification', (kind) => {
    Haptics.notificationAsync.mockResolvedValue(undefined);

    haptics.playFeedback(kind);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith(kind);
  });
});

describe('linking', () => {
  it('dials a formatted number without its separators', async () => {
    await linking.callPhone('+254 700 000-123');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+254700000123');
  });

  it("opens the app's page in Settings", async () => {
    await linking.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('sharing', () => {
  it('declares the PNG type for both platforms', async () => {
    await sharing.sharePng('file:///receipt.png', 'Share receipt');

    expect(shareAsync).toHaveBeenCalledWith('file:///receipt.png', {
      dialogTitle: 'Share receipt',
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });
});

describe('device', () => {
  it("returns the phone's preferred locale", () => {
    expect(device.getLocale()).toBe('de-DE');
  });

  it('reads the version from the app configuration', () => {
    expect(device.appVersion).toBe('2.3.4');
  });
});
