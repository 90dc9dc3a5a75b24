import { useController } from 'react-hook-form';

import { IdentifierField } from '@/components/forms/IdentifierField';
import { StepScreen } from '@/components/forms/StepScreen';
import { MerchantRow } from '@/components/merchantOnboarding/MerchantRow';
import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { SelectField } from '@/components/ui/SelectField';
import { type MerchantOnboarding, useMerchantDuplicateCheck } from '@/hooks/forms/useMerchantOnboarding';
import { MERCHANT_CATEGORY_LABELS } from '@/lib/submissions/labels';

const CATEGORY_OPTIONS = Object.entries(MERCHANT_CATEGORY_LABELS).map(([value, label]) => ({ value, label }));

export function BusinessStep({ onboarding }: { onboarding: MerchantOnboarding }) {
  const { form, stepper, photos } = onboarding;
  const { control } = form;
  const category = useController({ control, name: 'category' });
  const check = useMerchantDuplicateCheck(onboarding);

  function getBlockedReason(): string | null {
    if (check.duplicate) return 'Correct the registration number to continue.';
    return check.status === 'checking' ? 'Checking this number with the bank…' : null;
  }

  return (
    <StepScreen stepper={stepper} blockedReason={getBlockedReason()}>
      <PermissionNotice kind="camera" permission={photos.camera} />
      <FormTextField
        control={control}
        name="businessName"
        label="Business name"
        icon="storefront-outline"
        placeholder="As on its licence"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('registrationNo')}
      />
      <IdentifierField
        control={control}
        name="registrationNo"
        label="Registration number"
        icon="ribbon-outline"
        check={check}
      />
      {check.duplicate ? (
        <>
          <Banner tone="warning" title="Already a merchant." message="This registration number belongs to:" />
          <ListGroup>
            <MerchantRow merchant={check.duplicate} />
          </ListGroup>
        </>
      ) : null}
      <SelectField
        label="Category"
        icon="pricetag-outline"
        options={CATEGORY_OPTIONS}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
    </StepScreen>
  );
}
