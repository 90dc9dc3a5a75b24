import { PrefillLoader } from '@/components/forms/PrefillLoader';
import { MerchantOnboardingForm } from '@/components/merchantOnboarding/MerchantOnboardingForm';
import { usePrefill } from '@/hooks/forms/usePrefill';
import { MERCHANT_FORM } from '@/lib/forms/merchantOnboarding';
import { loadMerchantPrefill } from '@/lib/forms/prefill';

export default function OnboardMerchantScreen() {
  const prefillQuery = usePrefill(loadMerchantPrefill);
  return (
    <PrefillLoader title={MERCHANT_FORM.title} query={prefillQuery}>
      {(prefill) => <MerchantOnboardingForm prefill={prefill} />}
    </PrefillLoader>
  );
}
