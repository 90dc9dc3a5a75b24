import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

/** Returns the props of a `RefreshControl` whose indicator shows until `refreshContent` settles. */
export function usePullToRefresh(refreshContent?: () => Promise<unknown>): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refreshContent?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { refreshing: isRefreshing, onRefresh };
}
