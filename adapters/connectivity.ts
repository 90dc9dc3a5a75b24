import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '@/lib/adapters';

// By default NetInfo polls a Google server to test reachability. The app contacts only the bank's API.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, so that a request is tried rather than refused. */
function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export const connectivity: ConnectivityAdapter = {
  // `fetch` returns a cached state, which is stale when the background task resumes a suspended app.
  getIsOnline: async () => isOnline(await NetInfo.refresh()),
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
};
