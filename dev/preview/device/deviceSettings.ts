import type { PermissionStatus } from '@/lib/adapters';

export type PermissionName = 'camera' | 'photoLibrary' | 'location';
export type LocationSignal = 'fix' | 'noFix' | 'off';

export interface DeviceSettings extends Record<PermissionName, PermissionStatus> {
  isAirplaneMode: boolean;
  locationSignal: LocationSignal;
}

const STORAGE_KEY = 'preview.deviceSettings';
const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  camera: 'granted',
  photoLibrary: 'granted',
  location: 'granted',
  locationSignal: 'fix',
};

export function readDeviceSettings(): DeviceSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

/** The browser then sends a `storage` event to the other frame: the app's or the panel's. */
export function writeDeviceSettings(changes: Partial<DeviceSettings>): DeviceSettings {
  const settings = { ...readDeviceSettings(), ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  return settings;
}

export function subscribeToDeviceSettings(listener: (settings: DeviceSettings) => void): () => void {
  const handleStorage = (event: StorageEvent): void => {
    if (event.key === STORAGE_KEY) listener(readDeviceSettings());
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
