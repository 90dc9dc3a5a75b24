import { TransferSummary } from '@/components/transfer/TransferSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RepeatTapGuard } from '@/components/ui/RepeatTapGuard';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TransferDraft } from '@/lib/transfers/transferService';

interface UnknownOutcomeStepProps {
  draft: TransferDraft;
  isChecking: boolean;
  /** Whether a check has also gone unanswered. */
  isRechecked: boolean;
  onCheck(): void;
  onLeave(): void;
}

export function UnknownOutcomeStep({
  draft,
  isChecking,
  isRechecked,
  onCheck,
  onLeave,
}: UnknownOutcomeStepProps) {
  const isOnline = useIsOnline();
  const footer = (
    <>
      <OfflineBanner message="Reconnect, then check again." />
      {isOnline && isRechecked && !isChecking ? (
        <Banner tone="warning" title="Still no answer." message="Check again in a moment." />
      ) : null}
      <ButtonRow weights={[1, 2]}>
        <Button label="Later" variant="secondary" isDisabled={isChecking} onPress={onLeave} />
        <Button label="Check again" isLoading={isChecking} isDisabled={!isOnline} onPress={onCheck} />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Screen footer={footer}>
        <ResultHeader
          icon="hourglass"
          tone="warning"
          title="Not confirmed yet"
          subtitle="The bank’s answer didn’t arrive, so this transfer may have gone through. Don’t send it again."
          emphasis="Don’t send it again."
        />
        <TransferSummary hasAmount draft={draft} />
        <Text variant="small" color={colors.secondary} align="center">
          Checking finishes this same transfer and can never send it twice. If you are signed out first, look
          for it in History.
        </Text>
      </Screen>
      <RepeatTapGuard />
    </>
  );
}
