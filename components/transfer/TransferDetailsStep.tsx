import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { PaymentScreen } from '@/components/payment/PaymentScreen';
import { DestinationField } from '@/components/transfer/DestinationField';
import { AmountField } from '@/components/ui/AmountField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useLimitMessage } from '@/hooks/payment/useLimitMessage';
import type { TransferFlowState } from '@/hooks/transfer/useTransferFlow';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ERROR_MESSAGES } from '@/lib/api/errorMessages';
import type { AccountSummary, CustomerSummary } from '@/lib/api/types';
import { isOtherBranchCustomer } from '@/lib/customers/accounts';
import { MAX_REFERENCE_LENGTH } from '@/lib/payments/reference';

interface TransferDetailsStepProps {
  flow: TransferFlowState;
  customer: CustomerSummary;
  account: AccountSummary;
}

function getSourceError(customer: CustomerSummary, account: AccountSummary): string | undefined {
  if (isOtherBranchCustomer(customer)) return ERROR_MESSAGES.source_account_not_found;
  return account.status === 'frozen' ? ERROR_MESSAGES.source_account_frozen : undefined;
}

export function TransferDetailsStep({ flow, customer, account }: TransferDetailsStepProps) {
  const { form, selection } = flow;
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const amount = useController({ control: form.control, name: 'amountMinor' });
  const limitMessage = useLimitMessage('transfer', amount.field.value);
  const sourceError = getSourceError(customer, account);
  const balanceMinor = selection.balancesMinor?.[account.id];

  function changeSource(): void {
    form.clearErrors();
    selection.clearCustomer();
  }

  function checkTransfer(): void {
    Keyboard.dismiss();
    void form.submit({ customer, account });
  }

  const footer = (
    <>
      <OfflineBanner message="Your details are kept." />
      {isOnline && form.formError ? <Banner tone="danger" message={form.formError} /> : null}
      <Button
        label="Continue"
        isLoading={form.isChecking}
        isDisabled={!isOnline || Boolean(sourceError)}
        onPress={checkTransfer}
      />
    </>
  );

  return (
    <PaymentScreen type="transfer" stepLabel="Details" onBack={flow.navigation.goBack} footer={footer}>
      <Field
        label="From"
        hint={balanceMinor === undefined ? undefined : `${formatMoney(balanceMinor)} available`}
        error={sourceError}
      >
        <SelectedCustomerCard
          customer={customer}
          account={account}
          onChange={form.isChecking ? undefined : changeSource}
        />
      </Field>
      <DestinationField control={form.control} fromAccount={account.accountNumber} />
      <AmountField
        label="Amount"
        value={amount.field.value}
        onChange={amount.field.onChange}
        onBlur={amount.field.onBlur}
        error={amount.fieldState.error?.message ?? limitMessage}
      />
      <FormTextField
        control={form.control}
        name="reference"
        label="Note (optional)"
        icon="create-outline"
        maxLength={MAX_REFERENCE_LENGTH}
        enterKeyHint="done"
      />
    </PaymentScreen>
  );
}
