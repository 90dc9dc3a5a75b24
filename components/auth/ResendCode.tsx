import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useResendCode } from '@/hooks/session/useSignIn';
import { useCountdown } from '@/hooks/useCountdown';
import { getErrorMessage } from '@/lib/api/errorMessages';

const RESEND_DELAY_SECONDS = 30;

export function ResendCode({ challengeId }: { challengeId: string }) {
  const resendCode = useResendCode();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  return (
    <>
      {resendCode.isSuccess ? (
        <Banner tone="success" message="A new code is on its way. Either code works." />
      ) : null}
      {resendCode.error ? <Banner tone="danger" message={getErrorMessage(resendCode.error)} /> : null}
      <Button
        variant="link"
        label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
        isDisabled={remainingSeconds > 0}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate(challengeId, { onSuccess: restart })}
      />
    </>
  );
}
