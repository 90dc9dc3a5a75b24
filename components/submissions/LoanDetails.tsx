import { PhotoGallery } from '@/components/submissions/PhotoGallery';
import { RepaymentScheduleRow } from '@/components/submissions/RepaymentSchedule';
import { SubmissionStatusPill } from '@/components/submissions/StatusPill';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { WrapRow } from '@/components/ui/WrapRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/lib/api/types';
import { formatCount } from '@/lib/formatting';
import { formatRevenueShare, MERCHANT_CATEGORY_LABELS } from '@/lib/submissions/labels';

interface LoanProps {
  loan: Schemas['LoanDetail'];
}

export function LoanTerms({ loan }: LoanProps) {
  const { formatAmount } = useFormatters();
  return (
    <WrapRow>
      <StatTile label="Monthly" value={formatAmount(loan.instalmentMinor)} />
      <StatTile label="Term" value={formatCount(loan.termMonths, 'month')} />
      <StatTile label="Rate" value={`${loan.annualRatePct}% a year`} />
    </WrapRow>
  );
}

export function LoanDetails({ loan }: LoanProps) {
  const { formatMoney } = useFormatters();
  const { merchant } = loan;
  return (
    <>
      <ListGroup>
        <DetailRow label="Purpose" value={loan.purpose} />
        <DetailRow label="Monthly revenue" value={formatMoney(loan.monthlyRevenueMinor)} />
        <DetailRow
          label="Instalment to revenue"
          value={formatRevenueShare(loan.instalmentMinor, loan.monthlyRevenueMinor)}
        />
        <RepaymentScheduleRow quote={loan} />
      </ListGroup>
      <PhotoGallery
        title="Documents"
        photos={loan.documentUrls.map((url, index) => ({ url, label: `Document ${index + 1}` }))}
      />
      <SectionHeader title="Merchant" />
      <ListGroup>
        <DetailRow label="Onboarding" value={<SubmissionStatusPill status={merchant.status} />} />
        <DetailRow label="Owner" value={merchant.ownerName} />
        <DetailRow label="Category" value={MERCHANT_CATEGORY_LABELS[merchant.category]} />
        <DetailRow label="Registration no." value={merchant.registrationNo} />
      </ListGroup>
    </>
  );
}
