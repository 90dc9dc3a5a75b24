import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationAdapter } from '@/lib/adapters';

import { createPermissionAdapter } from './permissions';

export const location: LocationAdapter = {
  ...createPermissionAdapter(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  getIsServiceEnabled: hasServicesEnabledAsync,
  async getPosition() {
    // Android's dialog about improved accuracy would otherwise interrupt a collection.
    const { coords } = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy };
  },
};
