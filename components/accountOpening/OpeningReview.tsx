import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { ReviewSection } from '@/components/forms/ReviewSection';
import { StepScreen } from '@/components/forms/StepScreen';
import { PHOTO_SUBJECTS } from '@/components/photos/subjects';
import { UploadGrid } from '@/components/photos/UploadGrid';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import type { AccountOpening } from '@/hooks/forms/useAccountOpening';
import { useFormatters } from '@/hooks/useFormatters';
import { describeCustomer } from '@/lib/customers/accounts';
import { formatPhoneNumber, getProductLabel } from '@/lib/formatting';
import type { OpeningValues } from '@/lib/forms/accountOpening';
import { normaliseIdentifier } from '@/lib/forms/fields';
import { getUploadBlockedReason } from '@/lib/photos/blockedReasons';
import { ID_TYPE_LABELS } from '@/lib/submissions/labels';
import { normaliseInput } from '@/lib/text';

function PersonalDetails({ values }: { values: OpeningValues }) {
  const { formatCalendarDate } = useFormatters();
  const email = values.email.trim();
  return (
    <ListGroup>
      <DetailRow label="Name" value={values.fullName.trim()} />
      <DetailRow label="Phone" value={formatPhoneNumber(normaliseInput(values.phone))} />
      <DetailRow label="Date of birth" value={formatCalendarDate(values.dateOfBirth)} />
      <DetailRow label="Address" value={values.address.trim()} />
      {email ? <DetailRow label="E-mail" value={email} /> : null}
    </ListGroup>
  );
}

export function OpeningReview({ opening }: { opening: AccountOpening }) {
  const { form, stepper, photos, existingCustomer } = opening;
  const values = form.getValues();

  return (
    <StepScreen stepper={stepper} blockedReason={getUploadBlockedReason(photos.uploads)}>
      <ReviewSection stepper={stepper} stepIndex={0}>
        {existingCustomer ? (
          <SelectedCustomerCard customer={existingCustomer} subtitle={describeCustomer(existingCustomer)} />
        ) : (
          <PersonalDetails values={values} />
        )}
      </ReviewSection>
      <ReviewSection stepper={stepper} stepIndex={1}>
        {values.idNumber ? (
          <ListGroup>
            <DetailRow label={ID_TYPE_LABELS[values.idType]} value={normaliseIdentifier(values.idNumber)} />
          </ListGroup>
        ) : null}
        <UploadGrid
          photos={photos}
          columnCount={2}
          items={[
            { id: values.idFrontPhoto, name: PHOTO_SUBJECTS.idFront.name },
            { id: values.idBackPhoto, name: PHOTO_SUBJECTS.idBack.name },
          ]}
        />
      </ReviewSection>
      <ReviewSection stepper={stepper} stepIndex={2}>
        <ListGroup>
          <DetailRow label="Account" value={values.product && getProductLabel(values.product)} />
        </ListGroup>
        <UploadGrid
          photos={photos}
          columnCount={2}
          items={[{ id: values.customerPhoto, name: PHOTO_SUBJECTS.customer.name }]}
        />
      </ReviewSection>
    </StepScreen>
  );
}
