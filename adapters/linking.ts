import { openSettings, openURL } from 'expo-linking';

import type { LinkingAdapter } from '@/lib/adapters';

export const linking: LinkingAdapter = {
  openSettings,
  async callPhone(phoneNumber) {
    await openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
};
