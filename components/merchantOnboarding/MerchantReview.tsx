import { ReviewSection } from '@/components/forms/ReviewSection';
import { StepScreen } from '@/components/forms/StepScreen';
import { PHOTO_SUBJECTS } from '@/components/photos/subjects';
import { UploadGrid } from '@/components/photos/UploadGrid';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import type { MerchantOnboarding } from '@/hooks/forms/useMerchantOnboarding';
import { formatAccountNumber } from '@/lib/formatting';
import { merchantSchema } from '@/lib/forms/merchantOnboarding';
import { formatAccuracy } from '@/lib/forms/shopLocation';
import { getUploadBlockedReason } from '@/lib/photos/blockedReasons';
import { MERCHANT_CATEGORY_LABELS } from '@/lib/submissions/labels';

export function MerchantReview({
  onboarding: { form, stepper, photos },
}: {
  onboarding: MerchantOnboarding;
}) {
  const values = merchantSchema.parse(form.getValues());
  return (
    <StepScreen stepper={stepper} blockedReason={getUploadBlockedReason(photos.uploads)}>
      <ReviewSection stepper={stepper} stepIndex={0}>
        <ListGroup>
          <DetailRow label="Name" value={values.businessName} />
          <DetailRow label="Registration" value={values.registrationNo} />
          <DetailRow label="Category" value={MERCHANT_CATEGORY_LABELS[values.category]} />
        </ListGroup>
      </ReviewSection>
      <ReviewSection stepper={stepper} stepIndex={1}>
        <ListGroup>
          <DetailRow label="Name" value={values.owner.fullName} />
          <DetailRow label="Settlement account" value={formatAccountNumber(values.settlementAccount)} />
        </ListGroup>
      </ReviewSection>
      <ReviewSection stepper={stepper} stepIndex={2}>
        <ListGroup>
          <DetailRow label="Location" value={formatAccuracy(values.position)} />
        </ListGroup>
        <UploadGrid
          photos={photos}
          columnCount={2}
          items={[{ id: values.shopPhoto, name: PHOTO_SUBJECTS.shop.name }]}
        />
      </ReviewSection>
    </StepScreen>
  );
}
