import { AccountOpeningForm } from '@/components/accountOpening/AccountOpeningForm';
import { PrefillLoader } from '@/components/forms/PrefillLoader';
import { usePrefill } from '@/hooks/forms/usePrefill';
import { OPENING_FORM } from '@/lib/forms/accountOpening';
import { loadOpeningPrefill } from '@/lib/forms/prefill';

export default function OpenAccountScreen() {
  const prefillQuery = usePrefill(loadOpeningPrefill);
  return (
    <PrefillLoader title={OPENING_FORM.title} query={prefillQuery}>
      {(prefill) => <AccountOpeningForm prefill={prefill} />}
    </PrefillLoader>
  );
}
