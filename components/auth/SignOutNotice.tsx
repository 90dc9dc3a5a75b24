import { Banner } from '@/components/ui/Banner';
import { SIGN_OUT_MESSAGES } from '@/lib/api/errorMessages';
import type { SignOutReason } from '@/lib/session/types';

export function SignOutNotice({ reason }: { reason: SignOutReason }) {
  const message = SIGN_OUT_MESSAGES[reason];
  if (!message) return null;
  if (reason === 'pinLocked') return <Banner tone="danger" icon="lock-closed-outline" message={message} />;
  return <Banner tone="info" icon="time-outline" message={message} />;
}
