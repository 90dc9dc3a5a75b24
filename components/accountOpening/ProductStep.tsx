import { useController, useWatch } from 'react-hook-form';

import { PRODUCT_ICONS } from '@/components/customers/productIcons';
import { StepScreen } from '@/components/forms/StepScreen';
import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { PhotoField } from '@/components/photos/PhotoField';
import { PHOTO_SUBJECTS } from '@/components/photos/subjects';
import { type Option, OptionCards } from '@/components/ui/OptionCards';
import type { AccountOpening } from '@/hooks/forms/useAccountOpening';
import type { Schemas } from '@/lib/api/types';
import { getProductLabel } from '@/lib/formatting';
import { CAMERA_DENIED_REASON } from '@/lib/photos/blockedReasons';

const PRODUCT_OPTIONS: Option<Schemas['Product']>[] = [
  {
    value: 'savings',
    label: getProductLabel('savings'),
    description: 'For putting money aside',
    icon: PRODUCT_ICONS.savings,
  },
  {
    value: 'current',
    label: getProductLabel('current'),
    description: 'For everyday payments',
    icon: PRODUCT_ICONS.current,
  },
  {
    value: 'business',
    label: getProductLabel('business'),
    description: 'For a shop’s takings',
    icon: PRODUCT_ICONS.business,
  },
];

export function ProductStep({ opening: { form, stepper, photos } }: { opening: AccountOpening }) {
  const { control } = form;
  const customerPhoto = useWatch({ control, name: 'customerPhoto' });
  const { field, fieldState } = useController({ control, name: 'product' });

  function getBlockedReason(): string | null {
    if (customerPhoto) return field.value ? null : 'Choose an account to continue.';
    return photos.camera.isDenied ? CAMERA_DENIED_REASON : 'Add a photo of the customer to continue.';
  }

  return (
    <StepScreen stepper={stepper} blockedReason={getBlockedReason()}>
      <PermissionNotice kind="camera" permission={photos.camera} />
      <PhotoField
        control={control}
        name="customerPhoto"
        label="Customer photo"
        subject={PHOTO_SUBJECTS.customer}
        photos={photos}
      />
      <OptionCards
        label="Account"
        options={PRODUCT_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </StepScreen>
  );
}
