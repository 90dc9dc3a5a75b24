import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getKindView } from '@/components/submissions/kinds';
import { SubmissionStatusPill } from '@/components/submissions/StatusPill';
import { Screen } from '@/components/ui/Screen';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { SubmissionDetail } from '@/lib/api/submissions';

interface SubmissionScreenProps {
  /** Undefined until it has loaded. */
  submission: SubmissionDetail | undefined;
  onBack?(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a submission's detail: its kind as the title, and its status beside it. */
export function SubmissionScreen({ submission, onBack, footer, children }: SubmissionScreenProps) {
  const queryClient = useQueryClient();
  const { hasLargeText } = useScreenSize();
  const statusPill = submission && <SubmissionStatusPill status={submission.status} kind={submission.kind} />;
  return (
    <Screen
      title={submission ? getKindView(submission.kind).title : 'Submission'}
      headerRight={hasLargeText ? null : statusPill}
      onBack={onBack}
      footer={footer}
      onRefresh={() =>
        queryClient.invalidateQueries({
          predicate: ({ queryKey }) => queryKey[0] === 'photos' || queryKey.includes('detail'),
        })
      }
    >
      {hasLargeText ? statusPill : null}
      {children}
    </Screen>
  );
}
