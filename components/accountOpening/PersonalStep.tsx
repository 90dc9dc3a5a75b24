import { Controller } from 'react-hook-form';

import { ExistingCustomerDetails } from '@/components/accountOpening/ExistingCustomerDetails';
import { StepScreen } from '@/components/forms/StepScreen';
import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import type { AccountOpening } from '@/hooks/forms/useAccountOpening';

function PersonalFields({ opening: { form, isCorrection } }: { opening: AccountOpening }) {
  const { control, setFocus } = form;
  // Autofill would offer the agent's own details.
  const sharedProps = { control, autoComplete: 'off', autoCorrect: false } as const;

  return (
    <>
      <FormTextField
        {...sharedProps}
        name="fullName"
        label="Full name"
        icon="person-outline"
        placeholder="As on their ID"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField {...sharedProps} name="phone" label="Phone number" icon="call-outline" inputMode="tel" />
      <Controller
        control={control}
        name="dateOfBirth"
        render={({ field, fieldState }) => (
          <DateField
            label="Date of birth"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        {...sharedProps}
        name="address"
        label="Address"
        icon="home-outline"
        placeholder="Street or landmark, and town"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      {/* After registration, only the back office changes the e-mail address. */}
      {isCorrection ? null : (
        <FormTextField
          {...sharedProps}
          name="email"
          label="E-mail (optional)"
          icon="mail-outline"
          inputMode="email"
          autoCapitalize="none"
          enterKeyHint="done"
          hint="The bank e-mails them a notice of each payment."
        />
      )}
    </>
  );
}

export function PersonalStep({ opening }: { opening: AccountOpening }) {
  const { stepper, photos, existingCustomer } = opening;
  return (
    <StepScreen stepper={stepper}>
      {/* iOS restarts the app when this permission changes, so the agent hears of it before typing. */}
      <PermissionNotice kind="camera" permission={photos.camera} />
      {existingCustomer ? (
        <ExistingCustomerDetails customer={existingCustomer} onChange={opening.clearExistingCustomer} />
      ) : (
        <PersonalFields opening={opening} />
      )}
    </StepScreen>
  );
}
