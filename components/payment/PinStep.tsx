import type { ReactNode } from 'react';

import { PaymentScreen } from '@/components/payment/PaymentScreen';
import { RepeatTapGuard } from '@/components/ui/RepeatTapGuard';
import type { Transaction } from '@/lib/api/types';

interface PinStepProps {
  type: Transaction['type'];
  onBack(): void;
  /** A `PinApproval`. */
  children: ReactNode;
}

export function PinStep(props: PinStepProps) {
  return (
    <>
      <PaymentScreen stepLabel="Approve" {...props} />
      <RepeatTapGuard />
    </>
  );
}
