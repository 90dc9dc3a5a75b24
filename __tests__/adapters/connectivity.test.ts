import NetInfo from '@react-native-community/netinfo';

import { connectivity } from '@/adapters/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns off the reachability requests to a third party', () => {
  const [configuration] = NetInfo.configure.mock.calls[0];

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %p to isOnline %p', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

  await expect(connectivity.getIsOnline()).resolves.toBe(expected);
});

it('reports a lost connection to a subscriber', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
