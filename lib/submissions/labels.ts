import type { SubmissionKind, SubmissionStatus } from '@/lib/api/submissions';
import type { Schemas } from '@/lib/api/types';

export const SUBMISSION_STATUS_LABELS: Record<SubmissionStatus, string> = {
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
};

export const HANDOVER_STATUS_LABELS: Record<SubmissionStatus, string> = {
  submitted: 'Declared',
  approved: 'Received',
  rejected: 'Rejected',
};

export function getStatusLabel(status: SubmissionStatus, kind?: SubmissionKind): string {
  return (kind === 'handover' ? HANDOVER_STATUS_LABELS : SUBMISSION_STATUS_LABELS)[status];
}

export const ID_TYPE_LABELS: Record<Schemas['IdType'], string> = {
  national_id: 'National ID',
  passport: 'Passport',
};

export const MERCHANT_CATEGORY_LABELS: Record<Schemas['MerchantCategory'], string> = {
  grocery: 'Grocery',
  restaurant: 'Food and drink',
  clothing: 'Clothing and textiles',
  electronics: 'Phones and electronics',
  hardware: 'Hardware and building',
  pharmacy: 'Pharmacy',
  agriculture: 'Farming and supplies',
  transport: 'Transport',
  beauty: 'Hair and beauty',
  services: 'Repairs and services',
  other: 'Other',
};

/** Five decimal places are about one metre. */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** The instalment as a whole percentage of monthly revenue. */
export function formatRevenueShare(instalmentMinor: number, monthlyRevenueMinor: number): string {
  const percentage = Math.round((instalmentMinor / monthlyRevenueMinor) * 100);
  return percentage < 1 ? 'Under 1%' : `${percentage}%`;
}
