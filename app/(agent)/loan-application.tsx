import { PrefillLoader } from '@/components/forms/PrefillLoader';
import { LoanApplicationForm } from '@/components/loanApplication/LoanApplicationForm';
import { usePrefill } from '@/hooks/forms/usePrefill';
import { LOAN_FORM } from '@/lib/forms/loanApplication';
import { loadLoanPrefill } from '@/lib/forms/prefill';

export default function LoanApplicationScreen() {
  const prefillQuery = usePrefill(loadLoanPrefill);
  return (
    <PrefillLoader title={LOAN_FORM.title} query={prefillQuery}>
      {(prefill) => <LoanApplicationForm prefill={prefill} />}
    </PrefillLoader>
  );
}
