import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time the app becomes active, for example on return from Settings. */
export function useOnForeground(onForeground: () => void): void {
  const notifyListener = useEffectEvent(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') notifyListener();
    });
    return () => subscription.remove();
  }, []);
}
