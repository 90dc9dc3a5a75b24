import { PinApproval } from '@/components/pin/PinApproval';
import { getKindView } from '@/components/submissions/kinds';
import { RepeatTapGuard } from '@/components/ui/RepeatTapGuard';
import { Screen } from '@/components/ui/Screen';
import type { DecisionFlow } from '@/hooks/approvals/useDecisionFlow';
import { useFormatters } from '@/hooks/useFormatters';
import type { DecisionFields } from '@/lib/api/approvals';
import type { SubmissionDetail } from '@/lib/api/submissions';

interface DecisionPinStepProps {
  submission: SubmissionDetail;
  fields: DecisionFields;
  flow: DecisionFlow;
}

export function DecisionPinStep({ submission, fields, flow }: DecisionPinStepProps) {
  const { formatMoney } = useFormatters();
  const { title, noun, getSubject } = getKindView(submission.kind);
  const amountPhrase = 'amountMinor' in submission ? ` of ${formatMoney(submission.amountMinor)}` : '';

  return (
    <>
      <Screen title={title} onBack={flow.goBack}>
        <PinApproval
          mode="online"
          purpose={`to ${fields.decision} the ${noun}${amountPhrase} for ${getSubject(submission)}`}
          emphasis={fields.decision}
          onApproved={(pinProof) => flow.sendDecision({ ...fields, pinProof })}
        />
      </Screen>
      <RepeatTapGuard />
    </>
  );
}
