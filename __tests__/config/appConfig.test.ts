import { execFileSync } from 'node:child_process';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_ROOT } from '@/dev/scripts/project';

function introspectConfig(environment = {}) {
  const output = execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT, APP_VARIANT: '', ...environment },
    stdio: 'pipe',
  });
  return JSON.parse(output.toString())._internal.modResults;
}

const { android, ios } = introspectConfig();
const { manifest } = android.manifest;
const application = manifest.application[0].$;

function listAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('the Android release', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('keeps a left-to-right layout', () => {
    const setting = android.strings.resources.string.find(
      ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
    );

    expect(setting._).toBe('false');
  });

  it('allows no backup', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it('allows no cleartext traffic', () => {
    expect(application['android:usesCleartextTraffic']).toBe('false');
  });

  it('disables the barcode scanner', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
    );
  });

  it('keeps the light appearance', () => {
    const style = android.strings.resources.string.find(({ $ }) => $.name.endsWith('user_interface_style'));

    expect(style._).toBe('light');
  });
});

describe('the iOS release', () => {
  it('explains each permission that the app uses, and declares no other', () => {
    // expo-dev-launcher's build phase removes its local network entry from release builds.
    const descriptions = Object.entries(ios.infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^FieldTeller .*photograph/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^FieldTeller .*loan application/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^FieldTeller .*where/),
    });
  });

  it('allows no cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('excludes storage from backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('permits the background task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  });

  it('keeps the light appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  });
});

it('fails an EAS release build whose API URL is not https', () => {
  expect(() => introspectConfig({ EAS_BUILD: 'true', EXPO_PUBLIC_API_URL: 'http://bank.example' })).toThrow(
    'must be an https URL',
  );
});
