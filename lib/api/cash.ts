import type { ApiClient } from '@/lib/api/client';
import type { paths } from '@/lib/api/schema';
import type { Schemas } from '@/lib/api/types';

export type AgentCash = Schemas['AgentCash'];
export type CashPosition = Schemas['CashPosition'];
export type CashState = Schemas['TransactionCashState'];
export type OwedCollection = Schemas['OwedCollection'];
export type CashReturnOutcome = Schemas['CashReturnOutcome'];
export type HandoverDetail = Schemas['HandoverDetail'];
export type ReversalDetail = Schemas['ReversalDetail'];
export type CashReturnDetail = Schemas['CashReturnDetail'];
type HandoverListQuery = NonNullable<paths['/handovers']['get']['parameters']['query']>;

export function getCashPosition(api: ApiClient, agentId: string, queuedIds: string[]) {
  return api.request((http) => http.GET('/cash', { params: { query: { agentId, queuedId: queuedIds } } }));
}

export function listAgentCash(api: ApiClient) {
  return api.request((http) => http.GET('/cash/agents'));
}

export function getCashState(api: ApiClient, transactionId: string) {
  return api.request((http) =>
    http.GET('/transactions/{transaction_id}/cash', { params: { path: { transaction_id: transactionId } } }),
  );
}

export function listHandovers(api: ApiClient, query: HandoverListQuery) {
  return api.request((http) => http.GET('/handovers', { params: { query } }));
}

export function postHandover(api: ApiClient, body: Schemas['HandoverRequest']) {
  return api.request((http) => http.POST('/handovers', { body }));
}

export function postReversal(api: ApiClient, body: Schemas['ReversalRequest']) {
  return api.request((http) => http.POST('/reversals', { body }));
}

export function postCashReturn(api: ApiClient, body: Schemas['CashReturnRequest']) {
  return api.request((http) => http.POST('/cash-returns', { body }));
}
