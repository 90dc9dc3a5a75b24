import { useEffect, useState } from 'react';

import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  writeDeviceSettings,
  type DeviceSettings,
} from '../device/deviceSettings';

export function useDeviceSettings(): [DeviceSettings, (changes: Partial<DeviceSettings>) => void] {
  const [settings, setSettings] = useState(readDeviceSettings);
  useEffect(() => subscribeToDeviceSettings(setSettings), []);
  return [settings, (changes) => setSettings(writeDeviceSettings(changes))];
}
