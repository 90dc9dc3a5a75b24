import type { Adapters } from '@/lib/adapters';

import { FakeBackgroundTask } from './FakeBackgroundTask';
import { FakeCamera } from './FakeCamera';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeCrypto } from './FakeCrypto';
import { FakeDevice } from './FakeDevice';
import { FakeFiles } from './FakeFiles';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeychain } from './FakeKeychain';
import { FakeLinking } from './FakeLinking';
import { FakeLocation } from './FakeLocation';
import { FakeNetwork, type NetworkOptions } from './FakeNetwork';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeScreenPrivacy } from './FakeScreenPrivacy';
import { FakeSharing } from './FakeSharing';
import { FakeStorage } from './FakeStorage';
import { FakeViewCapture } from './FakeViewCapture';
import type { FakeWebSocket } from './FakeWebSocket';

export interface FakeAdapters extends Adapters {
  keychain: FakeKeychain;
  storage: FakeStorage;
  connectivity: FakeConnectivity;
  location: FakeLocation;
  camera: FakeCamera;
  photoLibrary: FakePhotoLibrary;
  files: FakeFiles;
  viewCapture: FakeViewCapture;
  sharing: FakeSharing;
  screenPrivacy: FakeScreenPrivacy;
  backgroundTask: FakeBackgroundTask;
  linking: FakeLinking;
  haptics: FakeHaptics;
  device: FakeDevice;
  fakeSockets: FakeWebSocket[];
}

export interface FakeAdapterOptions extends NetworkOptions {
  /** Pass an earlier device's `keychain` and `storage` to simulate an app restart. */
  keychain?: FakeKeychain;
  storage?: FakeStorage;
}

/** Returns a device that is online, has granted every permission and has a location fix. */
export function createFakeAdapters(options: FakeAdapterOptions = {}): FakeAdapters {
  const connectivity = new FakeConnectivity();
  const network = new FakeNetwork(connectivity, options);
  return {
    keychain: options.keychain ?? new FakeKeychain(),
    storage: options.storage ?? new FakeStorage(),
    crypto: new FakeCrypto(),
    fetch: network.fetch,
    createWebSocket: network.createWebSocket,
    fakeSockets: network.fakeSockets,
    connectivity,
    location: new FakeLocation(),
    camera: new FakeCamera(),
    photoLibrary: new FakePhotoLibrary(),
    files: new FakeFiles(),
    viewCapture: new FakeViewCapture(),
    sharing: new FakeSharing(),
    screenPrivacy: new FakeScreenPrivacy(),
    backgroundTask: new FakeBackgroundTask(),
    linking: new FakeLinking(),
    haptics: new FakeHaptics(),
    device: new FakeDevice(),
  };
}
