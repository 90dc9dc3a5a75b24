import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyAdapter } from '@/lib/adapters';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacyAdapter = {
  setIsEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android hides an app in the switcher only through FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
