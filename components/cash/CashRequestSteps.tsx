import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getRequestHref } from '@/components/cash/routes';
import { PinApproval } from '@/components/pin/PinApproval';
import { getKindView } from '@/components/submissions/kinds';
import { SubmissionStatusPill } from '@/components/submissions/StatusPill';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RepeatTapGuard } from '@/components/ui/RepeatTapGuard';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import type { CashRequestFlow } from '@/hooks/cash/useCashRequestFlow';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CashRequestResult } from '@/lib/cash/requests';

interface CashRequestStepsProps {
  flow: CashRequestFlow;
  title: string;
  /** Names the step that `children` is. */
  stepLabel: string;
  /** Absent while `children` is a loading, error or empty state. */
  action?: { label: string; isDisabled?: boolean; onPress(): void };
  /** The current step before the PIN. */
  children: ReactNode;
}

function SentStep({ result, onDone }: { result: CashRequestResult; onDone(): void }) {
  const { submission, isEarlierAttempt } = result;
  const agent = useAgent();
  const { formatMoney } = useFormatters();
  const isHandover = submission.kind === 'handover';
  const decider = agent.role === 'supervisor' ? 'another supervisor' : 'a supervisor';

  return (
    <Screen contentStyle={styles.sent} footer={<Button label="Done" onPress={onDone} />}>
      <ResultHeader
        icon="checkmark-circle"
        title={isHandover ? 'Handover declared' : 'Sent for approval'}
        subtitle={
          isHandover
            ? `Now give the cash to ${decider} to count.`
            : `Nothing changes until ${decider} approves it.`
        }
      />
      {isEarlierAttempt ? (
        <Banner
          tone="warning"
          title="Your earlier attempt had already arrived."
          message="The changes you made after it were not sent."
        />
      ) : null}
      <ListGroup>
        <DetailRow
          label={isHandover ? 'Agent' : 'Customer'}
          value={getKindView(submission.kind).getSubject(submission)}
        />
        {'amountMinor' in submission ? (
          <DetailRow label="Amount" value={formatMoney(submission.amountMinor)} />
        ) : null}
        <DetailRow
          label="Status"
          value={<SubmissionStatusPill status={submission.status} kind={submission.kind} />}
        />
      </ListGroup>
      <Button
        variant="link"
        label="View request"
        onPress={() => router.replace(getRequestHref(submission.id, submission.agentId === agent.id))}
      />
    </Screen>
  );
}

function CurrentStep({ flow, title, stepLabel, action, children }: CashRequestStepsProps) {
  const { step, stepCount, navigation } = flow;
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();

  if (step.name === 'sent') return <SentStep result={step.result} onDone={navigation.leaveFlow} />;
  if (step.name === 'pin') {
    return (
      <Screen
        title={title}
        step={{ stepNumber: stepCount, stepCount, label: 'Approve' }}
        onBack={navigation.goBack}
      >
        <PinApproval
          mode="online"
          purpose={step.draft.purpose}
          emphasis={formatMoney(step.draft.amountMinor)}
          onApproved={(pinProof) => flow.sendDraft({ draft: step.draft, pinProof })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      step={action && { stepNumber: step.name === 'entry' ? 1 : 2, stepCount, label: stepLabel }}
      onBack={navigation.goBack}
      footer={
        action && (
          <>
            <OfflineBanner message="Reconnect to send this." />
            <ButtonRow weights={[1, 2]}>
              {step.name === 'confirm' ? (
                <Button label="Back" variant="secondary" onPress={navigation.goBack} />
              ) : null}
              <Button {...action} isDisabled={action.isDisabled || !isOnline} />
            </ButtonRow>
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}

/** What a handover, a reversal and a cash return share: the step bar, the PIN and the result. */
export function CashRequestSteps(props: CashRequestStepsProps) {
  const { step, navigation } = props.flow;
  return (
    <>
      <CurrentStep {...props} />
      {step.name === 'entry' ? null : <RepeatTapGuard key={step.name} />}
      <DiscardSheet {...navigation.discardSheet} title="Discard this request?" />
    </>
  );
}

const styles = StyleSheet.create({
  sent: { justifyContent: 'center', gap: spacing.lg },
});
