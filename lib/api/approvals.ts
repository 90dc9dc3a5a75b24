import type { ApiClient } from '@/lib/api/client';
import type { paths } from '@/lib/api/schema';
import type { Schemas } from '@/lib/api/types';

export type Approval = Schemas['Approval'];
export type Blocker = Approval['blockers'][number];
export type DecisionRequest = Schemas['DecisionRequest'];
export type DecisionFields = Omit<DecisionRequest, 'pinProof'>;
export type ApprovalListQuery = NonNullable<paths['/approvals']['get']['parameters']['query']>;

export function listApprovals(api: ApiClient, query: ApprovalListQuery) {
  return api.request((http) => http.GET('/approvals', { params: { query } }));
}

export function getApprovalCounts(api: ApiClient) {
  return api.request((http) => http.GET('/approvals/counts'));
}

export function getApproval(api: ApiClient, id: string) {
  return api.request((http) =>
    http.GET('/approvals/{submission_id}', { params: { path: { submission_id: id } } }),
  );
}

export function postDecision(api: ApiClient, id: string, body: DecisionRequest) {
  return api.request((http) =>
    http.POST('/approvals/{submission_id}/decision', { params: { path: { submission_id: id } }, body }),
  );
}
