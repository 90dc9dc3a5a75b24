import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import type { DeviceAdapter } from '@/lib/adapters';

export const device: DeviceAdapter = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  getLocale: () => getLocales()[0].languageTag,
};
