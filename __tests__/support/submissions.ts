import type { Approval, Blocker } from '@/lib/api/approvals';
import type { SubmissionDetail, SubmissionSummary } from '@/lib/api/submissions';
import type { Schemas } from '@/lib/api/types';

import { createCustomer, createId, createProfile } from './factories';

export const SUPERVISOR = createProfile({
  id: 'a0000000-0000-4000-8000-000000000002',
  name: 'Samuel Njoroge',
  role: 'supervisor',
  approvalLimitMinor: 1_000_000,
});

export function createUploadUrl(): string {
  return `/uploads/${createId()}`;
}

/** A submitted item of the default agent. */
export function createSubmissionFields() {
  const { id: agentId, name: agentName, branchId, branchName } = createProfile();
  return {
    id: createId(),
    status: 'submitted' as const,
    agentId,
    agentName,
    requesterId: agentId,
    requesterName: agentName,
    branchId,
    branchName,
    reason: null,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    createdAt: new Date().toISOString(),
    correctionOf: null,
    correctionId: null,
  };
}

/** Overrides that make a submission decided. */
export function createDecidedFields(status: 'approved' | 'rejected', reason: string | null = null) {
  return {
    status,
    reason,
    decidedBy: createId(),
    decidedByName: 'Faith Kamau',
    decidedAt: '2026-03-02T06:15:00Z',
  };
}

export function createSubmissionSummary(overrides: Partial<SubmissionSummary> = {}): SubmissionSummary {
  return { ...createSubmissionFields(), kind: 'merchant', title: 'Corner Grocers', ...overrides };
}

export function createMerchantSummary(
  overrides: Partial<Schemas['MerchantSummary']> = {},
): Schemas['MerchantSummary'] {
  return {
    id: createId(),
    businessName: 'Corner Grocers',
    registrationNo: 'BN2041877',
    category: 'grocery',
    status: 'approved',
    agentId: createProfile().id,
    branchName: 'Market Street',
    ownerName: 'Grace Wanjiku',
    ...overrides,
  };
}

export function createLoanDetail(overrides: Partial<Schemas['LoanDetail']> = {}): Schemas['LoanDetail'] {
  const merchant = overrides.merchant ?? createMerchantSummary();
  return {
    ...createSubmissionFields(),
    kind: 'loan',
    merchant,
    merchantId: merchant.id,
    amountMinor: 1_200_000,
    termMonths: 3,
    annualRatePct: 12,
    instalmentMinor: 408_027,
    totalInterestMinor: 24_080,
    totalRepaymentMinor: 1_224_080,
    schedule: [
      {
        month: 1,
        paymentMinor: 408_027,
        principalMinor: 396_027,
        interestMinor: 12_000,
        balanceMinor: 803_973,
      },
      {
        month: 2,
        paymentMinor: 408_027,
        principalMinor: 399_987,
        interestMinor: 8_040,
        balanceMinor: 403_986,
      },
      { month: 3, paymentMinor: 408_026, principalMinor: 403_986, interestMinor: 4_040, balanceMinor: 0 },
    ],
    purpose: 'Stock for the new term',
    monthlyRevenueMinor: 950_000,
    documentUrls: [createUploadUrl(), createUploadUrl()],
    ...overrides,
  };
}

export function createMerchantDetail(
  overrides: Partial<Schemas['MerchantDetail']> = {},
): Schemas['MerchantDetail'] {
  const owner = overrides.owner ?? createCustomer();
  return {
    ...createSubmissionFields(),
    kind: 'merchant',
    businessName: 'Corner Grocers',
    registrationNo: 'BN2041877',
    category: 'grocery',
    owner,
    ownerCustomerId: owner.id,
    settlementAccount: owner.accounts[0]!.accountNumber,
    shopPhotoUrl: createUploadUrl(),
    lat: -1.28333,
    lng: 36.81667,
    accuracyMetres: 8,
    ...overrides,
  };
}

export function createOpeningDetail(
  overrides: Partial<Schemas['AccountOpeningDetail']> = {},
): Schemas['AccountOpeningDetail'] {
  const customer = overrides.customer ?? createCustomer({ accounts: [] });
  return {
    ...createSubmissionFields(),
    kind: 'account_opening',
    customer,
    customerId: customer.id,
    product: 'savings',
    idFrontUrl: createUploadUrl(),
    idBackUrl: createUploadUrl(),
    photoUrl: createUploadUrl(),
    accountNumber: null,
    personalDetails: {
      fullName: customer.fullName,
      phone: '254711222333',
      idType: 'national_id',
      idNumber: '23456789',
      dateOfBirth: '1990-05-17',
      address: '12 Station Road',
      email: null,
    },
    canCorrectCustomer: false,
    ...overrides,
  };
}

export function createApproval(
  submission: SubmissionDetail,
  blockers: Omit<Blocker, 'message'>[] = [],
): Approval {
  return { submission, blockers: blockers.map((blocker) => ({ ...blocker, message: blocker.errorCode })) };
}
