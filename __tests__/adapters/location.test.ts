import * as Location from 'expo-location';

import { location } from '@/adapters/location';

jest.mock('expo-location');

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %p to %s', async (status, canAskAgain, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  await expect(location.getPermission()).resolves.toBe(expected);
});

it('requests the foreground permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });

  await expect(location.requestPermission()).resolves.toBe('granted');
});

it('reports that location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(location.getIsServiceEnabled()).resolves.toBe(false);
});

describe('getPosition', () => {
  beforeEach(() => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: -1.28, longitude: 36.82, accuracy: 12, altitude: 1700 },
    });
  });

  it('returns the coordinates and their accuracy', async () => {
    await expect(location.getPosition()).resolves.toEqual({ lat: -1.28, lng: 36.82, accuracyMetres: 12 });
  });

  it('opens no system dialog', async () => {
    await location.getPosition();

    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });
});
