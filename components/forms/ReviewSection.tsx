import type { ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Stepper } from '@/hooks/forms/useStepperForm';

interface ReviewSectionProps {
  stepper: Stepper;
  stepIndex: number;
  children: ReactNode;
}

/** What was entered on one step, under a heading that links back to it. */
export function ReviewSection({ stepper, stepIndex, children }: ReviewSectionProps) {
  const title = stepper.stepLabels[stepIndex] ?? '';
  const editAction = {
    label: 'Edit',
    'aria-label': `Edit ${title.toLowerCase()}`,
    isDisabled: stepper.submission.isPending,
    onPress: () => stepper.editStep(stepIndex),
  };
  return (
    <>
      <SectionHeader title={title} action={editAction} />
      {children}
    </>
  );
}
