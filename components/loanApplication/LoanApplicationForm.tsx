import { SubmittedScreen } from '@/components/forms/SubmittedScreen';
import { BorrowerStep } from '@/components/loanApplication/BorrowerStep';
import { DocumentsStep } from '@/components/loanApplication/DocumentsStep';
import { LoanReview } from '@/components/loanApplication/LoanReview';
import { TermsStep } from '@/components/loanApplication/TermsStep';
import { DetailRow } from '@/components/ui/DetailRow';
import { useLoanApplication } from '@/hooks/forms/useLoanApplication';
import { useFormatters } from '@/hooks/useFormatters';
import { loanSchema } from '@/lib/forms/loanApplication';
import type { LoanPrefill } from '@/lib/forms/prefill';

const STEP_COMPONENTS = [BorrowerStep, TermsStep, DocumentsStep];

export function LoanApplicationForm({ prefill }: { prefill: LoanPrefill }) {
  const { formatMoney } = useFormatters();
  const application = useLoanApplication(prefill);
  const { form, stepper } = application;

  if (stepper.submission.outcome) {
    const { merchant, amountMinor, termMonths } = loanSchema.parse(form.getValues());
    return (
      <SubmittedScreen
        stepper={stepper}
        subtitle="A supervisor decides next. You’ll see the answer in My submissions."
      >
        <DetailRow label="Merchant" value={merchant.businessName} />
        <DetailRow label="Amount" value={formatMoney(amountMinor)} />
        <DetailRow label="Term" value={`${termMonths} months`} />
      </SubmittedScreen>
    );
  }
  const Step = STEP_COMPONENTS[stepper.stepIndex] ?? LoanReview;
  return <Step application={application} />;
}
