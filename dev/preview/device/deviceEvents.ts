/** A request from the app to the operating system, which the panel shows in its stead. */
export type DeviceEvent =
  | { type: 'share'; uri: string; dialogTitle: string }
  | { type: 'openSettings' }
  | { type: 'callPhone'; phoneNumber: string };

export function publishDeviceEvent(deviceEvent: DeviceEvent): void {
  window.parent.postMessage({ deviceEvent }, window.origin);
}

export function subscribeToDeviceEvents(listener: (deviceEvent: DeviceEvent) => void): () => void {
  const handleMessage = ({ origin, data }: MessageEvent<{ deviceEvent?: DeviceEvent } | null>): void => {
    if (origin === window.origin && data?.deviceEvent) listener(data.deviceEvent);
  };
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}
