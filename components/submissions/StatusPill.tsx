import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { SubmissionStatus } from '@/lib/api/submissions';
import { SUBMISSION_STATUS_LABELS } from '@/lib/submissions/labels';

export const STATUS_TONES: Record<SubmissionStatus, Tone> = {
  submitted: 'info',
  approved: 'success',
  rejected: 'danger',
};

export function SubmissionStatusPill({ status }: { status: SubmissionStatus }) {
  return <Pill label={SUBMISSION_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
