import { TransferSummary } from '@/components/transfer/TransferSummary';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RepeatTapGuard } from '@/components/ui/RepeatTapGuard';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import type { RequestError } from '@/lib/api/errors';
import { getRefusalMessage } from '@/lib/payments/messages';
import type { TransferDraft } from '@/lib/transfers/transferService';

interface RefusedTransferStepProps {
  draft: TransferDraft;
  error: RequestError;
  onApproveAgain(): void;
  onEdit(): void;
  onLeave(): void;
}

export function RefusedTransferStep({
  draft,
  error,
  onApproveAgain,
  onEdit,
  onLeave,
}: RefusedTransferStepProps) {
  const { formatMoney } = useFormatters();
  const footer = (
    <ButtonRow weights={[1, 2]}>
      <Button label="Close" variant="secondary" onPress={onLeave} />
      {error.errorCode === 'invalid_pin_proof' ? (
        <Button label="Enter PIN again" onPress={onApproveAgain} />
      ) : (
        <Button label="Edit transfer" onPress={onEdit} />
      )}
    </ButtonRow>
  );

  return (
    <>
      <Screen footer={footer}>
        <ResultHeader
          icon="close-circle"
          tone="danger"
          title="Transfer not sent"
          subtitle={getRefusalMessage(error, formatMoney)}
        />
        <TransferSummary hasAmount draft={draft} />
      </Screen>
      <RepeatTapGuard />
    </>
  );
}
