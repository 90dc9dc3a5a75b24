import type { ReactNode } from 'react';

import { ConfirmSummary } from '@/components/payment/ConfirmSummary';
import { PaymentScreen } from '@/components/payment/PaymentScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RepeatTapGuard } from '@/components/ui/RepeatTapGuard';
import { useLimitMessage } from '@/hooks/payment/useLimitMessage';
import { useRecentDuplicate } from '@/hooks/queue/useRecentDuplicate';
import { useFormatters } from '@/hooks/useFormatters';
import type { Transaction } from '@/lib/api/types';
import type { Payment } from '@/lib/totals/duplicates';

interface ConfirmStepProps {
  payment: Payment;
  /** The holder of the receiving account. */
  name: string;
  caption: string;
  /** Follows the summary, or is pinned above the buttons when it explains `isBlocked`. */
  notice?: ReactNode;
  isBlocked: boolean;
  onBack(): void;
  onConfirm(): void;
  children: ReactNode;
}

function DuplicateWarning({ duplicate }: { duplicate: Transaction }) {
  const { formatMoney, formatTime } = useFormatters();
  const verb = duplicate.type === 'transfer' ? 'sent' : 'collected';
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title="Is this a repeat?"
      message={`You already ${verb} ${formatMoney(duplicate.amountMinor)} for this account at ${formatTime(duplicate.createdAt)}.`}
    />
  );
}

export function ConfirmStep({
  payment,
  name,
  caption,
  notice,
  isBlocked,
  onBack,
  onConfirm,
  children,
}: ConfirmStepProps) {
  const duplicate = useRecentDuplicate(payment);
  // Today's totals can arrive after the amount was entered.
  const limitMessage = useLimitMessage(payment.type, payment.amountMinor);

  const footer = (
    <>
      {limitMessage ? <Banner tone="danger" message={limitMessage} /> : null}
      {isBlocked ? notice : null}
      {duplicate && !isBlocked && !limitMessage ? <DuplicateWarning duplicate={duplicate} /> : null}
      <ButtonRow weights={[1, 2]}>
        <Button label="Back" variant="secondary" onPress={onBack} />
        <Button
          label={duplicate ? 'Confirm anyway' : 'Confirm'}
          isDisabled={isBlocked || Boolean(limitMessage)}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <PaymentScreen type={payment.type} stepLabel="Confirm" onBack={onBack} footer={footer}>
        <ConfirmSummary name={name} caption={caption} amountMinor={payment.amountMinor}>
          {children}
        </ConfirmSummary>
        {isBlocked ? null : notice}
      </PaymentScreen>
      <RepeatTapGuard />
    </>
  );
}
