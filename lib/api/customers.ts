import type { ApiClient } from '@/lib/api/client';

/** A full cache takes about a minute at 30 kbit/s, and longer beside other requests. */
const CACHE_DOWNLOAD_TIMEOUT_MS = 180_000;

export function searchCustomers(api: ApiClient, q: string, signal?: AbortSignal) {
  return api.request((http) => http.GET('/customers', { params: { query: { q } } }), { signal });
}

export function getCustomer(api: ApiClient, id: string) {
  return api.request((http) =>
    http.GET('/customers/{customer_id}', { params: { path: { customer_id: id } } }),
  );
}

export function downloadCustomerCache(api: ApiClient) {
  return api.request((http) => http.GET('/customers/cache'), { timeoutMs: CACHE_DOWNLOAD_TIMEOUT_MS });
}
