import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.fieldteller.app';
const INK = '#111111';
const PAPER = '#ECEAE4';
const CAMERA_EXPLANATION =
  'FieldTeller uses the camera to photograph customers, their IDs, shops and documents.';
const PHOTOS_EXPLANATION = 'FieldTeller lets you attach photos of documents to a loan application.';
const LOCATION_EXPLANATION = "FieldTeller records where cash was collected and where a merchant's shop is.";

// Libraries declare these, and the app uses none. DETECT_SCREEN_CAPTURE must stay:
// expo-screen-capture registers its callback at launch, which Android 14 refuses without it.
const UNUSED_ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// The app would refuse this URL at launch; failing the build reports it before anyone installs it.
if (process.env.EAS_BUILD && !isDevelopmentBuild && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got ${JSON.stringify(apiUrl)}`);
}

const config: ExpoConfig = {
  name: 'FieldTeller',
  slug: 'fieldteller',
  scheme: 'fieldteller',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAPER,
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INK,
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopmentBuild },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The text is English, and a right-to-left phone would otherwise mirror every screen and keypad.
    ['expo-localization', { supportsRTL: false }],
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: PAPER }],
    ['expo-build-properties', { android: { usesCleartextTraffic: isDevelopmentBuild } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_EXPLANATION,
        microphonePermission: false,
        recordAudioAndroid: false,
        // The scanner links Google's ML Kit. package.json builds the module from source so that this applies.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_EXPLANATION,
        cameraPermission: CAMERA_EXPLANATION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_EXPLANATION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
