import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/lib/adapters';

import { backgroundTask } from './backgroundTask';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { crypto } from './crypto';
import { device } from './device';
import { files } from './files';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { linking } from './linking';
import { location } from './location';
import { photoLibrary } from './photoLibrary';
import { screenPrivacy } from './screenPrivacy';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';

export const nativeAdapters: Adapters = {
  keychain,
  storage: AsyncStorage,
  crypto,
  // The global is expo/fetch, which accepts the `File` that `files.getUploadPart` returns.
  fetch: (...parameters) => fetch(...parameters),
  createWebSocket: (url) => new WebSocket(url),
  connectivity,
  location,
  camera,
  photoLibrary,
  files,
  viewCapture,
  sharing,
  screenPrivacy,
  backgroundTask,
  linking,
  haptics,
  device,
};
