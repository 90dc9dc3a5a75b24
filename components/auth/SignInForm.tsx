import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ForgotPasswordSheet } from '@/components/auth/ForgotPasswordSheet';
import { SignOutNotice } from '@/components/auth/SignOutNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { radii, spacing } from '@/constants/theme';
import { useSession } from '@/context/SessionContext';
import { useRequestCode } from '@/hooks/session/useSignIn';
import { useScreenSize } from '@/hooks/useScreenSize';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { isConnectionError } from '@/lib/api/errors';
import { signInSchema } from '@/lib/session/forms';

interface SignInFormProps {
  onCodeSent(challenge: { challengeId: string; email: string }): void;
}

function SignInError({ error }: { error: unknown }) {
  if (!isConnectionError(error)) return <Banner tone="danger" message={getErrorMessage(error)} />;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title="No connection."
      message="Check your signal and try again."
    />
  );
}

export function SignInForm({ onCodeSent }: SignInFormProps) {
  const session = useSession();
  const requestCode = useRequestCode();
  const { isShort } = useScreenSize();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const signedOut = session.status === 'signedOut' ? session : null;
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: signedOut?.lastEmail ?? '', password: '' },
  });

  const submitForm = handleSubmit((credentials) => {
    if (requestCode.isPending) return;
    requestCode.mutate(credentials, {
      onSuccess: (challengeId) => {
        resetField('password');
        onCodeSent({ challengeId, email: credentials.email });
      },
    });
  });

  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      {requestCode.isIdle && signedOut?.reason ? <SignOutNotice reason={signedOut.reason} /> : null}
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {requestCode.error ? <SignInError error={requestCode.error} /> : null}
      <View style={styles.actions}>
        <Button label="Sign in" isLoading={requestCode.isPending} onPress={submitForm} />
        <Button label="Forgot password?" variant="link" onPress={() => setIsHelpVisible(true)} />
      </View>
      <ForgotPasswordSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.sm, borderRadius: radii.hero },
  shortCard: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  actions: { gap: spacing.xs },
});
