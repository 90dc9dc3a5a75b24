import { IdentityStep } from '@/components/accountOpening/IdentityStep';
import { OpeningReview } from '@/components/accountOpening/OpeningReview';
import { PersonalStep } from '@/components/accountOpening/PersonalStep';
import { ProductStep } from '@/components/accountOpening/ProductStep';
import { SubmittedScreen } from '@/components/forms/SubmittedScreen';
import { DetailRow } from '@/components/ui/DetailRow';
import { useAccountOpening } from '@/hooks/forms/useAccountOpening';
import { getProductLabel } from '@/lib/formatting';
import type { OpeningPrefill } from '@/lib/forms/prefill';

const STEP_COMPONENTS = [PersonalStep, IdentityStep, ProductStep];

export function AccountOpeningForm({ prefill }: { prefill: OpeningPrefill }) {
  const opening = useAccountOpening(prefill);
  const { form, stepper, existingCustomer } = opening;

  if (stepper.submission.outcome) {
    const { fullName, product } = form.getValues();
    return (
      <SubmittedScreen
        stepper={stepper}
        subtitle="The account gets its number once a supervisor approves it. Take no cash for it until then."
      >
        <DetailRow label="Customer" value={existingCustomer?.fullName ?? fullName.trim()} />
        <DetailRow label="Account" value={product && getProductLabel(product)} />
      </SubmittedScreen>
    );
  }
  const Step = STEP_COMPONENTS[stepper.stepIndex] ?? OpeningReview;
  return <Step opening={opening} />;
}
