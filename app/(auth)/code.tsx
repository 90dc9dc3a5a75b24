import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CodeField } from '@/components/auth/CodeField';
import { ResendCode } from '@/components/auth/ResendCode';
import { Button } from '@/components/ui/Button';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { Screen } from '@/components/ui/Screen';
import { useVerifyCode } from '@/hooks/session/useSignIn';
import { useGoBack } from '@/hooks/useGoBack';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { hasErrorCode, isConnectionError } from '@/lib/api/errors';
import { CODE_LENGTH } from '@/lib/session/forms';

export default function CodeScreen() {
  const { challengeId, email } = useLocalSearchParams<{ challengeId?: string; email?: string }>();
  const verifyCode = useVerifyCode();
  const goBack = useGoBack();
  const [code, setCode] = useState('');
  const isExpired = hasErrorCode(verifyCode.error, 'code_expired');

  if (!challengeId) return <Redirect href="/sign-in" />;

  const submitCode = (completeCode: string) =>
    verifyCode.mutate(
      { challengeId, code: completeCode },
      // A code that never reached the server stays, for another try.
      { onError: (error) => setCode(isConnectionError(error) ? completeCode : '') },
    );

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else verifyCode.reset();
  }

  return (
    <Screen
      title="Sign in"
      footer={
        isExpired ? (
          <Button label="Sign in again" onPress={goBack} />
        ) : (
          <Button
            label="Continue"
            isLoading={verifyCode.isPending}
            disabledReason={code.length < CODE_LENGTH ? `Enter all ${CODE_LENGTH} digits to continue.` : null}
            onPress={() => submitCode(code)}
          />
        )
      }
    >
      <ResultHeader
        icon="mail"
        tone="brand"
        title="Check your e-mail"
        subtitle={`Enter the code we sent to\n${email ?? 'your e-mail address'}`}
        emphasis={email}
      />
      <CodeField
        value={code}
        onChange={changeCode}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
      />
      {isExpired ? null : <ResendCode challengeId={challengeId} />}
    </Screen>
  );
}
