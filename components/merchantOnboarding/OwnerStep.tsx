import { useRouter } from 'expo-router';
import { useController } from 'react-hook-form';

import { CustomerPicker } from '@/components/customers/CustomerPicker';
import { PRODUCT_ICONS } from '@/components/customers/productIcons';
import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { RemedyCard } from '@/components/forms/RemedyCard';
import { StepScreen } from '@/components/forms/StepScreen';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { type Option, OptionCards } from '@/components/ui/OptionCards';
import { Text } from '@/components/ui/Text';
import { useCustomer } from '@/hooks/customers/useCustomer';
import type { MerchantOnboarding } from '@/hooks/forms/useMerchantOnboarding';
import type { AccountSummary, CustomerSummary } from '@/lib/api/types';
import { findOnlyActiveAccount, listActiveAccounts } from '@/lib/customers/accounts';
import { formatAccountLabel, getFirstName } from '@/lib/formatting';

function createAccountOption(account: AccountSummary): Option<string> {
  const isFrozen = account.status !== 'active';
  return {
    value: account.accountNumber,
    label: formatAccountLabel(account),
    description: isFrozen ? 'Frozen' : undefined,
    icon: PRODUCT_ICONS[account.product],
    isDisabled: isFrozen,
  };
}

function NoAccountCard({ owner }: { owner: CustomerSummary }) {
  const router = useRouter();
  return (
    <RemedyCard
      icon="wallet"
      title={`${getFirstName(owner.fullName)} has no active account`}
      message="The shop’s takings are paid into one. Once an account is approved, it appears here."
    >
      <Button
        label="Open an account"
        size="small"
        onPress={() => router.push({ pathname: '/open-account', params: { customerId: owner.id } })}
      />
    </RemedyCard>
  );
}

export function OwnerStep({ onboarding: { form, stepper } }: { onboarding: MerchantOnboarding }) {
  const { control } = form;
  const ownerField = useController({ control, name: 'owner' });
  const accountField = useController({ control, name: 'settlementAccount' });
  const chosenOwner = ownerField.field.value;
  // The picker may have answered from the offline cache, and an account may be approved meanwhile.
  const owner = useCustomer(chosenOwner?.id).detail ?? chosenOwner;

  function changeOwner(customer: CustomerSummary | null): void {
    ownerField.field.onChange(customer);
    accountField.field.onChange((customer && findOnlyActiveAccount(customer)?.accountNumber) ?? null);
  }

  if (!owner) {
    return (
      // The key resets the scroll position when the list gives way to the fields.
      <StepScreen key="picker" stepper={stepper} footer={null}>
        <Text variant="label">Who owns the business?</Text>
        <CustomerPicker onSelect={changeOwner} />
      </StepScreen>
    );
  }

  const hasActiveAccount = listActiveAccounts(owner).length > 0;
  return (
    <StepScreen
      stepper={stepper}
      blockedReason={hasActiveAccount ? null : 'The owner needs an active account.'}
    >
      <Field label="Owner" error={ownerField.fieldState.error?.message}>
        <SelectedCustomerCard customer={owner} onChange={() => changeOwner(null)} />
      </Field>
      {hasActiveAccount ? (
        <OptionCards
          label="Settlement account"
          options={owner.accounts.map(createAccountOption)}
          value={accountField.field.value}
          onChange={accountField.field.onChange}
          error={accountField.fieldState.error?.message}
        />
      ) : (
        <NoAccountCard owner={owner} />
      )}
    </StepScreen>
  );
}
