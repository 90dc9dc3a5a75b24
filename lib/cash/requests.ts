import { getApproval } from '@/lib/api/approvals';
import { type CashReturnOutcome, postCashReturn, postHandover, postReversal } from '@/lib/api/cash';
import type { ApiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { getSubmission, type SubmissionDetail } from '@/lib/api/submissions';

export type CashRequest =
  | { kind: 'handover'; fields: { agentId: string; amountMinor: number } }
  | { kind: 'reversal'; fields: { transactionId: string; reason: string } }
  | { kind: 'cash_return'; fields: { transactionId: string; outcome: CashReturnOutcome; note?: string } };

export interface CashRequestResult {
  submission: SubmissionDetail;
  /** The bank holds an earlier attempt, without the edits made since. */
  isEarlierAttempt: boolean;
}

interface RequestKeys {
  id: string;
  pinProof: string;
}

/** A supervisor reads another agent's request through Approvals. */
export async function getCashRequest(api: ApiClient, id: string, isOwn: boolean): Promise<SubmissionDetail> {
  return isOwn ? getSubmission(api, id) : (await getApproval(api, id)).submission;
}

function postCashRequest(api: ApiClient, request: CashRequest, keys: RequestKeys): Promise<SubmissionDetail> {
  switch (request.kind) {
    case 'handover':
      return postHandover(api, { ...request.fields, ...keys });
    case 'reversal':
      return postReversal(api, { ...request.fields, ...keys });
    case 'cash_return':
      return postCashReturn(api, { ...request.fields, ...keys });
  }
}

/** A retry that was edited after a lost response conflicts with the stored request, and resolves to it. */
export async function sendCashRequest(
  api: ApiClient,
  request: CashRequest,
  keys: RequestKeys,
  isOwn: boolean,
): Promise<CashRequestResult> {
  try {
    return { submission: await postCashRequest(api, request, keys), isEarlierAttempt: false };
  } catch (error) {
    if (!hasErrorCode(error, 'id_conflict')) throw error;
    return { submission: await getCashRequest(api, keys.id, isOwn), isEarlierAttempt: true };
  }
}
