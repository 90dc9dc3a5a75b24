import type { ApiClient } from '@/lib/api/client';
import type { paths } from '@/lib/api/schema';
import type { Schemas } from '@/lib/api/types';

export type SubmissionKind = Schemas['SubmissionKind'];
export type SubmissionStatus = Schemas['SubmissionStatus'];
export type SubmissionSummary = Schemas['SubmissionSummary'];
export type SubmissionDetail = Schemas['Approval']['submission'];
export type SubmissionListQuery = NonNullable<paths['/submissions']['get']['parameters']['query']>;

export function listSubmissions(api: ApiClient, query: SubmissionListQuery) {
  return api.request((http) => http.GET('/submissions', { params: { query } }));
}

export function getSubmission(api: ApiClient, id: string) {
  return api.request((http) =>
    http.GET('/submissions/{submission_id}', { params: { path: { submission_id: id } } }),
  );
}

export function getCustomerBusiness(api: ApiClient, customerId: string) {
  return api.request((http) =>
    http.GET('/customers/{customer_id}/business', { params: { path: { customer_id: customerId } } }),
  );
}
