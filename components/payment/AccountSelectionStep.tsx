import type { ReactNode } from 'react';

import { AccountChoice } from '@/components/customers/AccountChoice';
import { CustomerPicker } from '@/components/customers/CustomerPicker';
import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { PaymentScreen } from '@/components/payment/PaymentScreen';
import type { AccountSelection } from '@/hooks/payment/useAccountSelection';
import type { Transaction } from '@/lib/api/types';

interface AccountSelectionStepProps {
  type: Transaction['type'];
  selection: AccountSelection;
  onBack(): void;
  onNewCustomer?(): void;
  /** Shown above the choice. */
  children?: ReactNode;
}

export function AccountSelectionStep({
  type,
  selection,
  onBack,
  onNewCustomer,
  children,
}: AccountSelectionStepProps) {
  const { customer } = selection;
  return (
    <PaymentScreen type={type} stepLabel={customer ? 'Account' : 'Customer'} onBack={onBack}>
      {children}
      {customer ? (
        <>
          <SelectedCustomerCard customer={customer} onChange={selection.clearCustomer} />
          <AccountChoice
            accounts={customer.accounts}
            // The customer may be watching a collection, which needs no balance.
            balancesMinor={type === 'transfer' ? selection.balancesMinor : undefined}
            onSelect={selection.selectAccount}
          />
        </>
      ) : (
        <CustomerPicker onSelect={selection.selectCustomer} onNewCustomer={onNewCustomer} />
      )}
    </PaymentScreen>
  );
}
