import type { ApiClient } from '@/lib/api/client';

export function listBranchAgents(api: ApiClient) {
  return api.request((http) => http.GET('/agents'));
}
