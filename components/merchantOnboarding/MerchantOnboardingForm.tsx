import { useRouter } from 'expo-router';

import { SubmittedScreen } from '@/components/forms/SubmittedScreen';
import { BusinessStep } from '@/components/merchantOnboarding/BusinessStep';
import { MerchantReview } from '@/components/merchantOnboarding/MerchantReview';
import { OwnerStep } from '@/components/merchantOnboarding/OwnerStep';
import { ShopStep } from '@/components/merchantOnboarding/ShopStep';
import { DetailRow } from '@/components/ui/DetailRow';
import { useMerchantOnboarding } from '@/hooks/forms/useMerchantOnboarding';
import type { MerchantPrefill } from '@/lib/forms/prefill';

const STEP_COMPONENTS = [BusinessStep, OwnerStep, ShopStep];

export function MerchantOnboardingForm({ prefill }: { prefill: MerchantPrefill }) {
  const router = useRouter();
  const onboarding = useMerchantOnboarding(prefill);
  const { form, stepper } = onboarding;

  if (stepper.submission.outcome) {
    const { businessName, owner } = form.getValues();
    const params = { merchantId: stepper.submission.id };
    return (
      <SubmittedScreen
        stepper={stepper}
        subtitle="A supervisor checks the shop next. You can already apply for a loan for it."
        nextAction={{
          label: 'Apply for a loan',
          onPress: () => router.replace({ pathname: '/loan-application', params }),
        }}
      >
        <DetailRow label="Business" value={businessName.trim()} />
        <DetailRow label="Owner" value={owner?.fullName} />
      </SubmittedScreen>
    );
  }
  const Step = STEP_COMPONENTS[stepper.stepIndex] ?? MerchantReview;
  return <Step onboarding={onboarding} />;
}
