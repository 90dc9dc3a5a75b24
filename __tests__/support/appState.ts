import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceApp } from './renderApp';

/** Notifies the `AppState` listeners that are still subscribed. */
export async function emitAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => results[index]?.value.remove.mock.calls.length === 0);
  act(() => activeCalls.forEach(([, listener]) => listener(state)));
  await advanceApp();
}
