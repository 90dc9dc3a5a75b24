import type { ApiClient } from '@/lib/api/client';
import { REQUEST_TIMEOUT_MS, type Transport } from '@/lib/api/transport';
import type {
  CollectionRequest,
  TransactionListQuery,
  TransactionSummaryQuery,
  TransferCheckRequest,
  TransferRequest,
} from '@/lib/api/types';

export const MAX_BATCH_SIZE = 100;
/** The time to upload one item and download its result at 30 kbit/s. */
const BATCH_ITEM_TIMEOUT_MS = 200;

export function listTransactions(api: ApiClient, query: TransactionListQuery) {
  return api.request((http) => http.GET('/transactions', { params: { query } }));
}

export function getTransactionSummary(api: ApiClient, query: TransactionSummaryQuery) {
  return api.request((http) => http.GET('/transactions/summary', { params: { query } }));
}

export function getTransaction(api: ApiClient, id: string) {
  return api.request((http) =>
    http.GET('/transactions/{transaction_id}', { params: { path: { transaction_id: id } } }),
  );
}

export function getTodayTotals(api: ApiClient) {
  return api.request((http) => http.GET('/transactions/totals'));
}

export function postCollection(api: ApiClient, body: CollectionRequest) {
  return api.request((http) => http.POST('/transactions', { body }));
}

export function postCollectionBatch(transport: Transport, items: CollectionRequest[]) {
  return transport.request((http) => http.POST('/transactions/batch', { body: { items } }), {
    timeoutMs: REQUEST_TIMEOUT_MS + items.length * BATCH_ITEM_TIMEOUT_MS,
  });
}

export function checkTransfer(api: ApiClient, body: TransferCheckRequest) {
  return api.request((http) => http.POST('/transfers/check', { body }));
}

export function postTransfer(api: ApiClient, body: TransferRequest) {
  return api.request((http) => http.POST('/transactions', { body }));
}
