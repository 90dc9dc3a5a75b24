import { useController, useWatch } from 'react-hook-form';

import { StepScreen } from '@/components/forms/StepScreen';
import { LocationCard } from '@/components/merchantOnboarding/LocationCard';
import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { PhotoField } from '@/components/photos/PhotoField';
import { PHOTO_SUBJECTS } from '@/components/photos/subjects';
import { Field } from '@/components/ui/Field';
import type { MerchantOnboarding } from '@/hooks/forms/useMerchantOnboarding';
import { useShopLocation } from '@/hooks/forms/useShopLocation';
import { CAMERA_DENIED_REASON } from '@/lib/photos/blockedReasons';

export function ShopStep({ onboarding: { form, stepper, photos } }: { onboarding: MerchantOnboarding }) {
  const { control } = form;
  const shopPhoto = useWatch({ control, name: 'shopPhoto' });
  const { field } = useController({ control, name: 'position' });
  const location = useShopLocation(field.value, field.onChange);

  function getBlockedReason(): string | null {
    if (!field.value && location.failure) return 'The shop’s location is needed to continue.';
    if (!shopPhoto)
      return photos.camera.isDenied ? CAMERA_DENIED_REASON : 'Add a photo of the shop to continue.';
    return field.value ? null : 'Waiting for the location…';
  }

  return (
    <StepScreen stepper={stepper} blockedReason={getBlockedReason()}>
      <Field label="Location">
        <LocationCard position={field.value} location={location} />
      </Field>
      <PermissionNotice kind="camera" permission={photos.camera} />
      <PhotoField
        control={control}
        name="shopPhoto"
        label="Shop photo"
        subject={PHOTO_SUBJECTS.shop}
        photos={photos}
      />
    </StepScreen>
  );
}
