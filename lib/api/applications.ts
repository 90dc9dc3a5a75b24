/** The calls behind the account opening, merchant onboarding and loan application forms. */
import type { ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export type MerchantSummary = Schemas['MerchantSummary'];
export type LoanTerms = Schemas['LoanTerms'];

export async function findCustomerByDocument(api: ApiClient, body: Schemas['IdDocument']) {
  return (await api.request((http) => http.POST('/customers/match', { body }))).customer;
}

export function registerCustomer(api: ApiClient, body: Schemas['CustomerRequest']) {
  return api.request((http) => http.POST('/customers', { body }));
}

export function amendRegistration(api: ApiClient, id: string, body: Schemas['CustomerFields']) {
  return api.request((http) =>
    http.PUT('/customers/{customer_id}', { params: { path: { customer_id: id } }, body }),
  );
}

export function submitAccountOpening(api: ApiClient, body: Schemas['AccountOpeningRequest']) {
  return api.request((http) => http.POST('/account-openings', { body }));
}

export async function findMerchantByRegistrationNo(api: ApiClient, registrationNo: string) {
  return (await api.request((http) => http.POST('/merchants/match', { body: { registrationNo } }))).merchant;
}

export function searchMerchants(api: ApiClient, q: string, signal?: AbortSignal) {
  return api.request((http) => http.GET('/merchants', { params: { query: { q } } }), { signal });
}

export function submitMerchant(api: ApiClient, body: Schemas['MerchantRequest']) {
  return api.request((http) => http.POST('/merchants', { body }));
}

export function quoteLoan(api: ApiClient, body: LoanTerms) {
  return api.request((http) => http.POST('/loans/quote', { body }));
}

export function submitLoan(api: ApiClient, body: Schemas['LoanRequest']) {
  return api.request((http) => http.POST('/loans', { body }));
}
