import { PhotoGallery } from '@/components/submissions/PhotoGallery';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { WrapRow } from '@/components/ui/WrapRow';
import type { Schemas } from '@/lib/api/types';
import { formatAccountNumber, formatPhoneNumber } from '@/lib/formatting';
import { formatCoordinates, MERCHANT_CATEGORY_LABELS } from '@/lib/submissions/labels';

interface MerchantProps {
  merchant: Schemas['MerchantDetail'];
}

export function MerchantIdentity({ merchant }: MerchantProps) {
  return (
    <WrapRow>
      <StatTile label="Category" value={MERCHANT_CATEGORY_LABELS[merchant.category]} />
      <StatTile label="Registration no." value={merchant.registrationNo} />
    </WrapRow>
  );
}

export function MerchantDetails({ merchant }: MerchantProps) {
  const { owner, accuracyMetres } = merchant;
  return (
    <>
      <ListGroup>
        <DetailRow label="Owner" value={owner.fullName} />
        {owner.phone ? <DetailRow label="Phone" value={formatPhoneNumber(owner.phone)} /> : null}
        <DetailRow label="Settlement account" value={formatAccountNumber(merchant.settlementAccount)} />
      </ListGroup>
      <PhotoGallery
        title="Shop"

        photos={[{ url: merchant.shopPhotoUrl, label: 'Shop photo', aspectRatio: 1.75 }]}
      />
      <SectionHeader title="Location" />
      <ListGroup>
        <DetailRow label="Coordinates" value={formatCoordinates(merchant)} />
        {accuracyMetres === null ? null : (
          <DetailRow label="Accuracy" value={`Within ${Math.ceil(accuracyMetres)} m`} />
        )}
      </ListGroup>
    </>
  );
}
