import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SubmissionStatusPill } from '@/components/submissions/StatusPill';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import type { Stepper } from '@/hooks/forms/useStepperForm';

interface SubmittedScreenProps {
  stepper: Stepper;
  /** What happens next. */
  subtitle: string;
  /** The `DetailRow`s that identify the submission. */
  children: ReactNode;
  nextAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function SubmittedScreen({ stepper, subtitle, children, nextAction }: SubmittedScreenProps) {
  const router = useRouter();
  const { id, outcome } = stepper.submission;

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          {nextAction ? <Button variant="secondary" {...nextAction} /> : null}
          <Button label="Done" onPress={stepper.leaveFlow} />
        </>
      }
    >
      <ResultHeader icon="checkmark-circle" title="Sent for approval" subtitle={subtitle} />
      {outcome === 'submittedEarlier' ? (
        <Banner
          tone="warning"
          title="Your earlier attempt had already arrived."
          message="The changes you made after it were not sent. If they matter, ask your supervisor to reject it, then correct it."
        />
      ) : (
        <ListGroup>
          {children}
          <DetailRow label="Status" value={<SubmissionStatusPill status="submitted" />} />
        </ListGroup>
      )}
      <Button variant="link" label="View submission" onPress={() => router.replace(`/submissions/${id}`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg },
});
