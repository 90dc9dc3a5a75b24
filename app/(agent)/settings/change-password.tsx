import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ChangeResultScreen } from '@/components/settings/ChangeResultScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useChangePassword } from '@/hooks/session/useChangePassword';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStepBack } from '@/hooks/useStepBack';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { hasErrorCode } from '@/lib/api/errors';
import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '@/lib/session/forms';

export default function ChangePasswordScreen() {
  const changePassword = useChangePassword();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const { goBack, leaveFlow, discardSheet } = useStepBack({
    hasUnsavedInput: formState.isDirty && !changePassword.isSuccess,
    isBusy: changePassword.isPending,
  });

  function showError(error: unknown): void {
    const name = hasErrorCode(error, 'wrong_password') ? 'currentPassword' : 'root';
    setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(({ currentPassword, newPassword }) => {
    if (changePassword.isPending || !isOnline) return;
    changePassword.mutate({ currentPassword, newPassword }, { onError: showError });
  });

  if (changePassword.isSuccess) {
    return (
      <ChangeResultScreen
        title="Password changed"
        subtitle="Use it the next time you sign in."
        onDone={leaveFlow}
      />
    );
  }
  return (
    <Screen
      title="Change password"
      onBack={goBack}
      footer={
        <>
          <OfflineBanner message="Reconnect to change your password." />
          {formState.errors.root && isOnline ? (
            <Banner tone="danger" message={formState.errors.root.message} />
          ) : null}
          <Button
            label="Save password"
            isDisabled={!isOnline}
            isLoading={changePassword.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label="Current password"
        icon="lock-closed-outline"
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        label="New password"
        icon="key-outline"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        isPassword
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormTextField
        control={control}
        name="repeatedPassword"
        label="Repeat new password"
        icon="key-outline"
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <DiscardSheet {...discardSheet} />
    </Screen>
  );
}
