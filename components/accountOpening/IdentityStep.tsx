import { useWatch } from 'react-hook-form';

import { DuplicateCustomer } from '@/components/accountOpening/DuplicateCustomer';
import { SelectedCustomerCard } from '@/components/customers/SelectedCustomerCard';
import { IdentifierField } from '@/components/forms/IdentifierField';
import { StepScreen } from '@/components/forms/StepScreen';
import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { PhotoField } from '@/components/photos/PhotoField';
import { PHOTO_SUBJECTS } from '@/components/photos/subjects';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type AccountOpening, useCustomerDuplicateCheck } from '@/hooks/forms/useAccountOpening';
import { getFirstName } from '@/lib/formatting';
import { CAMERA_DENIED_REASON } from '@/lib/photos/blockedReasons';
import { ID_TYPE_LABELS } from '@/lib/submissions/labels';

const ID_TYPE_OPTIONS = (['national_id', 'passport'] as const).map((value) => ({
  value,
  label: ID_TYPE_LABELS[value],
}));

export function IdentityStep({ opening }: { opening: AccountOpening }) {
  const { form, stepper, photos, existingCustomer } = opening;
  const { control } = form;
  const { idType = 'national_id', idNumber, idFrontPhoto, idBackPhoto } = useWatch({ control });
  const check = useCustomerDuplicateCheck(opening);
  const { duplicate } = check;

  function getBlockedReason(): string | null {
    if (check.status === 'checking') return 'Checking this ID with the bank…';
    if (idFrontPhoto && idBackPhoto) return null;
    if (photos.camera.isDenied) return CAMERA_DENIED_REASON;
    if (!existingCustomer && !idNumber) return 'Enter the number to continue.';
    return `Add a photo of the ${idFrontPhoto ? 'back' : 'front'} to continue.`;
  }

  const duplicateFooter = duplicate ? (
    <Button
      label={`Continue with ${getFirstName(duplicate.fullName)}`}
      onPress={() => opening.continueWithCustomer(duplicate)}
    />
  ) : undefined;

  return (
    <StepScreen stepper={stepper} blockedReason={getBlockedReason()} footer={duplicateFooter}>
      {existingCustomer ? (
        <SelectedCustomerCard
          customer={existingCustomer}
          subtitle={`ID ${existingCustomer.idNumber ?? 'held by another branch'}`}
          onChange={opening.clearExistingCustomer}
        />
      ) : (
        <>
          <SegmentedControl
            label="ID type"
            options={ID_TYPE_OPTIONS}
            value={idType}
            onChange={(value) => form.setValue('idType', value, { shouldDirty: true })}
          />
          <IdentifierField
            control={control}
            name="idNumber"
            label={`${ID_TYPE_LABELS[idType]} number`}
            icon="id-card-outline"
            check={check}
          />
        </>
      )}
      {duplicate ? (
        <DuplicateCustomer customer={duplicate} />
      ) : (
        <>
          <PermissionNotice kind="camera" permission={photos.camera} />
          <PhotoField
            control={control}
            name="idFrontPhoto"
            label="Front"
            subject={PHOTO_SUBJECTS.idFront}
            photos={photos}
          />
          <PhotoField
            control={control}
            name="idBackPhoto"
            label="Back"
            subject={PHOTO_SUBJECTS.idBack}
            photos={photos}
          />
        </>
      )}
    </StepScreen>
  );
}
