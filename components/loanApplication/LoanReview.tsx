import { ReviewSection } from '@/components/forms/ReviewSection';
import { StepScreen } from '@/components/forms/StepScreen';
import { InstalmentCard } from '@/components/loanApplication/InstalmentCard';
import { listDocumentItems, UploadGrid } from '@/components/photos/UploadGrid';
import { RepaymentScheduleRow } from '@/components/submissions/RepaymentSchedule';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import type { LoanApplication } from '@/hooks/forms/useLoanApplication';
import { useLoanQuote } from '@/hooks/forms/useLoanQuote';
import { useFormatters } from '@/hooks/useFormatters';
import { loanSchema } from '@/lib/forms/loanApplication';
import { getUploadBlockedReason } from '@/lib/photos/blockedReasons';

export function LoanReview({ application: { form, stepper, photos } }: { application: LoanApplication }) {
  const { formatMoney } = useFormatters();
  const values = loanSchema.parse(form.getValues());
  const { data: quote } = useLoanQuote(values);
  const blockedReason = quote
    ? getUploadBlockedReason(photos.uploads)
    : 'The instalment is needed to submit.';

  return (
    <StepScreen stepper={stepper} blockedReason={blockedReason}>
      <InstalmentCard terms={values} />
      <ReviewSection stepper={stepper} stepIndex={1}>
        <ListGroup>
          <DetailRow label="Amount" value={formatMoney(values.amountMinor)} />
          <DetailRow label="Term" value={`${values.termMonths} months`} />
          {quote ? <RepaymentScheduleRow quote={quote} /> : null}
        </ListGroup>
      </ReviewSection>
      <ReviewSection stepper={stepper} stepIndex={0}>
        <ListGroup>
          <DetailRow label="Merchant" value={values.merchant.businessName} />
          <DetailRow label="Monthly revenue" value={formatMoney(values.monthlyRevenueMinor)} />
          <DetailRow label="Purpose" value={values.purpose} />
        </ListGroup>
      </ReviewSection>
      <ReviewSection stepper={stepper} stepIndex={2}>
        <UploadGrid isNumbered photos={photos} items={listDocumentItems(values.documents)} />
      </ReviewSection>
    </StepScreen>
  );
}
