import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RepeatTapGuard } from '@/components/ui/RepeatTapGuard';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import type { Stepper } from '@/hooks/forms/useStepperForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { isConnectionError } from '@/lib/api/errors';

interface StepScreenProps {
  stepper: Stepper;
  /** Disables the main button and says why. */
  blockedReason?: string | null;
  /** Replaces the main button; null removes it, for a list in which a tap chooses. */
  footer?: ReactNode;
  children: ReactNode;
}

const UNANSWERED_DISCARD_MESSAGE =
  'The bank may have received it. Check My submissions before you enter it again.';

function SubmitError({ error }: { error: Error }) {
  if (!isConnectionError(error)) return <Banner tone="danger" message={getErrorMessage(error)} />;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title="No answer from the bank."
      message="Everything is kept. Submit again; it won’t be recorded twice."
    />
  );
}

function getButtonLabel({ isReview, isEditing }: Stepper): string {
  if (isReview) return 'Submit';
  return isEditing ? 'Back to review' : 'Continue';
}

function StepFooter({ stepper, blockedReason }: Pick<StepScreenProps, 'stepper' | 'blockedReason'>) {
  const { isReview, submission } = stepper;
  const isOnline = useIsOnline();
  return (
    <>
      {isReview && isOnline && submission.error ? <SubmitError error={submission.error} /> : null}
      <Button
        label={getButtonLabel(stepper)}
        isLoading={submission.isPending}
        disabledReason={isReview && !isOnline ? 'Reconnect to submit.' : blockedReason}
        onPress={stepper.completeStep}
      />
    </>
  );
}

/** One step of a stepper form: the step bar, the fields, and Continue or Submit. */
export function StepScreen({
  stepper,
  blockedReason,
  footer = <StepFooter stepper={stepper} blockedReason={blockedReason} />,
  children,
}: StepScreenProps) {
  const { title, stepIndex, stepLabels, rejectionReason, submission } = stepper;
  return (
    <>
      <Screen
        title={title}
        onBack={stepper.goBack}
        step={{ stepNumber: stepIndex + 1, stepCount: stepLabels.length, label: stepLabels[stepIndex] ?? '' }}
        contentStyle={footer ? styles.contentAboveFooter : null}
        footer={footer}
      >
        <OfflineBanner message="What you enter is kept while you stay on this form." />
        {rejectionReason ? (
          <Banner
            tone="warning"
            icon="return-down-back"
            title="Rejected because:"
            message={rejectionReason}
          />
        ) : null}
        {children}
        <DiscardSheet
          {...stepper.discardSheet}
          message={submission.hasUnansweredAttempt ? UNANSWERED_DISCARD_MESSAGE : undefined}
        />
      </Screen>
      {stepper.isReview ? <RepeatTapGuard /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  contentAboveFooter: { paddingBottom: spacing.lg },
});
