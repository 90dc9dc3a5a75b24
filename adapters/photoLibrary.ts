import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PermissionAdapter, PhotoLibraryAdapter } from '@/lib/adapters';

import { createPermissionAdapter } from './permissions';

// Android's photo picker needs no permission. Up to Android 12 the library would ask for all of
// storage, which the manifest does not declare, and report a denial.
const permissionAdapter: PermissionAdapter =
  Platform.OS === 'android'
    ? { getPermission: async () => 'granted', requestPermission: async () => 'granted' }
    : createPermissionAdapter(getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync);

export const photoLibrary: PhotoLibraryAdapter = {
  ...permissionAdapter,
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android's fallback picker ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map(({ uri, width, height }) => ({ uri, width, height }));
  },
};
