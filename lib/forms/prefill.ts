/** Loads the records that a form starts from, given its route's parameters. */
import type { ApiClient } from '@/lib/api/client';
import { getCustomer } from '@/lib/api/customers';
import { getSubmission, type SubmissionDetail, type SubmissionKind } from '@/lib/api/submissions';
import type { CustomerDetail, Schemas } from '@/lib/api/types';

export interface PrefillParams {
  correctionOf?: string;
  customerId?: string;
  merchantId?: string;
}

export interface OpeningPrefill {
  rejected?: Schemas['AccountOpeningDetail'];
  customer?: CustomerDetail;
}

export interface MerchantPrefill {
  rejected?: Schemas['MerchantDetail'];
}

export interface LoanPrefill {
  rejected?: Schemas['LoanDetail'];
  merchant?: Schemas['MerchantDetail'];
}

async function getSubmissionOfKind<Kind extends SubmissionKind>(api: ApiClient, id: string, kind: Kind) {
  const submission = await getSubmission(api, id);
  if (submission.kind !== kind) throw new Error(`submission ${id} must be a ${kind}, got ${submission.kind}`);
  return submission as Extract<SubmissionDetail, { kind: Kind }>;
}

export async function loadOpeningPrefill(
  api: ApiClient,
  { correctionOf, customerId }: PrefillParams,
): Promise<OpeningPrefill> {
  if (correctionOf) return { rejected: await getSubmissionOfKind(api, correctionOf, 'account_opening') };
  return customerId ? { customer: await getCustomer(api, customerId) } : {};
}

export async function loadMerchantPrefill(
  api: ApiClient,
  { correctionOf }: PrefillParams,
): Promise<MerchantPrefill> {
  return correctionOf ? { rejected: await getSubmissionOfKind(api, correctionOf, 'merchant') } : {};
}

export async function loadLoanPrefill(
  api: ApiClient,
  { correctionOf, merchantId }: PrefillParams,
): Promise<LoanPrefill> {
  if (correctionOf) return { rejected: await getSubmissionOfKind(api, correctionOf, 'loan') };
  return merchantId ? { merchant: await getSubmissionOfKind(api, merchantId, 'merchant') } : {};
}
