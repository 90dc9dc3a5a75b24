import type { PermissionResponse } from 'expo';

import type { PermissionAdapter, PermissionStatus } from '@/lib/adapters';

function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export function createPermissionAdapter(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    getPermission: async () => toPermissionStatus(await getResponse()),
    requestPermission: async () => toPermissionStatus(await requestResponse()),
  };
}
