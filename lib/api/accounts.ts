import type { ApiClient } from '@/lib/api/client';

export function getAccountHolder(api: ApiClient, accountNumber: string) {
  return api.request((http) =>
    http.GET('/accounts/{account_number}/holder', { params: { path: { account_number: accountNumber } } }),
  );
}
