import { useController, useWatch } from 'react-hook-form';

import { StepScreen } from '@/components/forms/StepScreen';
import { InstalmentCard } from '@/components/loanApplication/InstalmentCard';
import { AmountField } from '@/components/ui/AmountField';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { WrapRow } from '@/components/ui/WrapRow';
import type { LoanApplication } from '@/hooks/forms/useLoanApplication';
import { useFormatters } from '@/hooks/useFormatters';
import {
  getMaxLoanMinor,
  isWithinRevenueLimit,
  MAX_TERM_MONTHS,
  MIN_TERM_MONTHS,
  parseTermMonths,
} from '@/lib/forms/loanApplication';

const COMMON_TERMS_MONTHS = [6, 12, 18, 24, 36];

export function TermsStep({ application: { form, stepper } }: { application: LoanApplication }) {
  const { control } = form;
  const { formatMoney } = useFormatters();
  const amount = useController({ control, name: 'amountMinor' });
  const [termText, monthlyRevenueMinor] = useWatch({ control, name: ['termMonths', 'monthlyRevenueMinor'] });
  const amountMinor = amount.field.value;
  const termMonths = parseTermMonths(termText);
  const isAllowed = isWithinRevenueLimit({ amountMinor, monthlyRevenueMinor });
  const limitText = `The revenue allows up to ${formatMoney(getMaxLoanMinor(monthlyRevenueMinor ?? 0))}.`;

  return (
    <StepScreen stepper={stepper}>
      {/* Above the fields, so that the keyboard does not cover it. */}
      <InstalmentCard terms={amountMinor && termMonths && isAllowed ? { amountMinor, termMonths } : null} />
      <AmountField
        label="Loan amount"
        value={amountMinor}
        onChange={amount.field.onChange}
        hint={limitText}
        error={isAllowed ? amount.fieldState.error?.message : `This is too much. ${limitText}`}
      />
      <FormTextField
        control={control}
        name="termMonths"
        label="Term in months"
        icon="calendar-outline"
        placeholder={`${MIN_TERM_MONTHS} to ${MAX_TERM_MONTHS}`}
        inputMode="numeric"
        selectTextOnFocus
      />
      <WrapRow role="radiogroup" aria-label="Common terms in months">
        {COMMON_TERMS_MONTHS.map((months) => (
          <Chip
            key={months}
            label={String(months)}
            isSelected={months === termMonths}
            onPress={() => form.setValue('termMonths', String(months), { shouldDirty: true })}
          />
        ))}
      </WrapRow>
    </StepScreen>
  );
}
