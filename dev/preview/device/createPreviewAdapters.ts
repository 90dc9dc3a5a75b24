import { toPng } from 'html-to-image';

import { createFakeAdapters, type FakeAdapters } from '@/dev/fakes/createFakeAdapters';
import { FakeKeychain } from '@/dev/fakes/FakeKeychain';
import { FakeStorage } from '@/dev/fakes/FakeStorage';
import type { Adapters } from '@/lib/adapters';

import { drawPhoto } from '../pictures/drawPhoto';
import { setIsInBackground } from './appState';
import { CameraViewfinder } from './CameraViewfinder';
import { publishDeviceEvent } from './deviceEvents';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  writeDeviceSettings,
  type DeviceSettings,
  type PermissionName,
} from './deviceSettings';
import { LocalStorageEntries } from './LocalStorageEntries';

/** What the control panel and the Playwright tests can do to the running app's device. */
export interface PreviewDevice {
  fakes: FakeAdapters;
  updateSettings(changes: Partial<DeviceSettings>): void;
  setIsInBackground(isInBackground: boolean): void;
}

declare global {
  interface Window {
    previewDevice?: PreviewDevice;
  }
}

const PERMISSION_NAMES: PermissionName[] = ['camera', 'photoLibrary', 'location'];

function applySettings(fakes: FakeAdapters, settings: DeviceSettings): void {
  const hasPermissionChanged = PERMISSION_NAMES.some((name) => fakes[name].permission !== settings[name]);
  const isServiceEnabled = settings.locationSignal !== 'off';
  const hasServiceChanged = fakes.location.isServiceEnabled !== isServiceEnabled;

  PERMISSION_NAMES.forEach((name) => (fakes[name].permission = settings[name]));
  fakes.location.isServiceEnabled = isServiceEnabled;
  fakes.location.hasFix = settings.locationSignal === 'fix';
  fakes.connectivity.setIsOnline(!settings.isAirplaneMode);

  // On a phone these change in Settings, so the app leaves the foreground and returns.
  if (hasPermissionChanged || hasServiceChanged) {
    setIsInBackground(true);
    setIsInBackground(false);
  }
}

function persistPromptResults(fakes: FakeAdapters, name: PermissionName): void {
  const { requestPermission } = fakes[name];
  fakes[name].requestPermission = async () => {
    const permission = await requestPermission();
    writeDeviceSettings({ [name]: permission });
    return permission;
  };
}

export function createPreviewAdapters(): Adapters {
  const fakes = createFakeAdapters({
    keychain: new FakeKeychain(new LocalStorageEntries('keychain.')),
    storage: new FakeStorage(new LocalStorageEntries('storage.')),
    createWebSocket: (url) => new WebSocket(url),
  });
  fakes.device.locale = navigator.language;
  fakes.camera.Preview = CameraViewfinder;
  fakes.photoLibrary.createPhoto = () => drawPhoto('document');
  PERMISSION_NAMES.forEach((name) => persistPromptResults(fakes, name));

  applySettings(fakes, readDeviceSettings());
  subscribeToDeviceSettings((settings) => applySettings(fakes, settings));
  window.previewDevice = {
    fakes,
    updateSettings: (changes) => applySettings(fakes, writeDeviceSettings(changes)),
    setIsInBackground,
  };

  return {
    ...fakes,
    viewCapture: { capturePng: (view) => toPng(view as unknown as HTMLElement, { pixelRatio: 2 }) },
    sharing: {
      async sharePng(uri, dialogTitle) {
        await fakes.sharing.sharePng(uri, dialogTitle);
        publishDeviceEvent({ type: 'share', uri, dialogTitle });
      },
    },
    linking: {
      async openSettings() {
        await fakes.linking.openSettings();
        publishDeviceEvent({ type: 'openSettings' });
      },
      async callPhone(phoneNumber) {
        await fakes.linking.callPhone(phoneNumber);
        publishDeviceEvent({ type: 'callPhone', phoneNumber });
      },
    },
  };
}
