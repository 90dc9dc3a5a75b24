import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoLibrary } from '@/adapters/photoLibrary';

jest.mock('expo-image-picker');

const createPhoto = (index) => ({ uri: `file:///${index}.jpg`, width: 400, height: 300 });

it('returns no photos when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(photoLibrary.pickPhotos(3)).resolves.toEqual([]);
});

it('returns at most maxCount photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [1, 2, 3].map(createPhoto) });

  await expect(photoLibrary.pickPhotos(2)).resolves.toEqual([createPhoto(1), createPhoto(2)]);
});

it('follows the media library permission on iOS, and needs none on Android', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  await expect(photoLibrary.requestPermission()).resolves.toBe(
    Platform.select({ ios: 'blocked', android: 'granted' }),
  );
});
