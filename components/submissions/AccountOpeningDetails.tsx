import { PhotoGallery } from '@/components/submissions/PhotoGallery';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { WrapRow } from '@/components/ui/WrapRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/lib/api/types';
import { formatAccountNumber, formatCount, formatPhoneNumber, getProductLabel } from '@/lib/formatting';
import { ID_TYPE_LABELS } from '@/lib/submissions/labels';

interface OpeningProps {
  opening: Schemas['AccountOpeningDetail'];
}

export function RequestedAccount({ opening: { product, accountNumber, customer } }: OpeningProps) {
  const accountCount = customer.accounts.length;
  return (
    <WrapRow>
      <StatTile label="Product" value={getProductLabel(product)} />
      {accountNumber ? (
        <StatTile label="Account number" value={formatAccountNumber(accountNumber)} />
      ) : (
        <StatTile
          label="Customer"
          value={accountCount ? `Has ${formatCount(accountCount, 'account')}` : 'No account yet'}
        />
      )}
    </WrapRow>
  );
}

function PersonalDetails({ details }: { details: Schemas['PersonalDetails'] }) {
  const { formatCalendarDate } = useFormatters();
  return (
    <ListGroup>
      <DetailRow label={ID_TYPE_LABELS[details.idType]} value={details.idNumber} />
      <DetailRow label="Date of birth" value={formatCalendarDate(details.dateOfBirth)} />
      <DetailRow label="Phone" value={formatPhoneNumber(details.phone)} />
      {details.email ? <DetailRow label="E-mail" value={details.email} /> : null}
      <DetailRow label="Address" value={details.address} />
    </ListGroup>
  );
}

export function AccountOpeningDetails({ opening }: OpeningProps) {
  const photos = [
    { url: opening.idFrontUrl, label: 'ID front', aspectRatio: 1.5 },
    { url: opening.idBackUrl, label: 'ID back', aspectRatio: 1.5 },
    ...(opening.photoUrl ? [{ url: opening.photoUrl, label: 'Customer', aspectRatio: 0.9 }] : []),
  ];
  return (
    <>
      <PhotoGallery hasCaptions title="Photos" photos={photos} />
      <SectionHeader title="Personal details" />
      {opening.personalDetails ? (
        <PersonalDetails details={opening.personalDetails} />
      ) : (
        <Banner
          tone="neutral"
          message="This customer belongs to another branch, which keeps their personal details."
        />
      )}
    </>
  );
}
