import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { Transaction } from '@/lib/api/types';

export const PAYMENT_TITLES: Record<Transaction['type'], string> = {
  collection: 'Collect cash',
  transfer: 'Transfer',
};

const STEP_COUNT = 3;
const STEP_NUMBERS = { Customer: 1, Account: 1, Amount: 2, Details: 2, Confirm: 2, Approve: 3 };

interface PaymentScreenProps {
  type: Transaction['type'];
  stepLabel: keyof typeof STEP_NUMBERS;
  onBack(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** One step of a collection or transfer, below its title and step bar. */
export function PaymentScreen({ type, stepLabel, ...screenProps }: PaymentScreenProps) {
  const step = { stepNumber: STEP_NUMBERS[stepLabel], stepCount: STEP_COUNT, label: stepLabel };
  return <Screen title={PAYMENT_TITLES[type]} step={step} {...screenProps} />;
}
