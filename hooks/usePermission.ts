import { useCallback, useEffect, useState } from 'react';

import { useOnForeground } from '@/hooks/useOnForeground';
import type { PermissionAdapter, PermissionStatus } from '@/lib/adapters';
import { ignoreError } from '@/lib/errors';

export interface Permission {
  isDenied: boolean;
  /** Whether the system still shows its prompt after a denial, as Android does once. */
  canAskAgain: boolean;
  /** Prompts if the system allows it, and resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
}

/** Follows one system permission, including a change made in Settings. */
export function usePermission(adapter: PermissionAdapter): Permission {
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  const refreshStatus = useCallback(() => {
    adapter.getPermission().then(setStatus, ignoreError);
  }, [adapter]);

  useEffect(refreshStatus, [refreshStatus]);
  useOnForeground(refreshStatus);

  return {
    isDenied: status === 'denied' || status === 'blocked',
    canAskAgain: status === 'denied',
    async requestPermission() {
      // On Android a request pauses the app even when the permission is granted, which refetches everything.
      const currentStatus = await adapter.getPermission();
      const nextStatus = currentStatus === 'granted' ? currentStatus : await adapter.requestPermission();
      setStatus(nextStatus);
      return nextStatus === 'granted';
    },
  };
}
