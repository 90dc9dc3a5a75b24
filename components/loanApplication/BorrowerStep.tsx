import { useController } from 'react-hook-form';

import { StepScreen } from '@/components/forms/StepScreen';
import { MerchantPicker } from '@/components/loanApplication/MerchantPicker';
import { AmountField } from '@/components/ui/AmountField';
import { FormTextField } from '@/components/ui/FormTextField';
import { PickerField } from '@/components/ui/PickerField';
import { Text } from '@/components/ui/Text';
import type { LoanApplication } from '@/hooks/forms/useLoanApplication';
import { useFormatters } from '@/hooks/useFormatters';
import { getMaxLoanMinor } from '@/lib/forms/loanApplication';

const UNAPPROVED_MERCHANT_HINT =
  'This merchant is waiting for approval. The loan can be approved after that.';

export function BorrowerStep({ application: { form, stepper } }: { application: LoanApplication }) {
  const { control } = form;
  const { formatMoney } = useFormatters();
  const merchant = useController({ control, name: 'merchant' });
  const revenue = useController({ control, name: 'monthlyRevenueMinor' });

  if (!merchant.field.value) {
    return (
      // The key resets the scroll position when the list gives way to the fields.
      <StepScreen key="picker" stepper={stepper} footer={null}>
        <Text variant="label">Which business is the loan for?</Text>
        <MerchantPicker onSelect={merchant.field.onChange} />
      </StepScreen>
    );
  }
  return (
    <StepScreen stepper={stepper}>
      <PickerField
        label="Merchant"
        icon="storefront-outline"
        valueLabel={merchant.field.value.businessName}
        hint={merchant.field.value.status === 'submitted' ? UNAPPROVED_MERCHANT_HINT : undefined}
        error={merchant.fieldState.error?.message}
        onPress={() => merchant.field.onChange(null)}
      />
      <AmountField
        label="Monthly revenue"
        value={revenue.field.value}
        onChange={revenue.field.onChange}
        hint={
          revenue.field.value
            ? `Allows a loan of up to ${formatMoney(getMaxLoanMinor(revenue.field.value))}.`
            : 'What the business takes in an average month.'
        }
        error={revenue.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="purpose"
        label="Purpose"
        placeholder="What will the money be used for?"
        multiline
      />
    </StepScreen>
  );
}
