import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/theme';
import type { SubmissionKind, SubmissionStatus } from '@/lib/api/submissions';
import { getStatusLabel } from '@/lib/submissions/labels';

export const STATUS_TONES: Record<SubmissionStatus, Tone> = {
  submitted: 'info',
  approved: 'success',
  rejected: 'danger',
};

export function SubmissionStatusPill({ status, kind }: { status: SubmissionStatus; kind?: SubmissionKind }) {
  return <Pill label={getStatusLabel(status, kind)} tone={STATUS_TONES[status]} />;
}
