import { useIsEnrolled } from '@/hooks/session/usePin';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AccountSummary } from '@/lib/api/types';

export interface CollectionBlocker {
  title: string;
  message: string;
}

/** Why no cash may be taken at present, so that the agent learns it before the PIN step. */
export function useCollectionBlocker(account: AccountSummary | undefined): CollectionBlocker | null {
  const isOnline = useIsOnline();
  const isEnrolled = useIsEnrolled();

  if (account?.status === 'frozen') {
    return { title: 'This account is frozen.', message: 'Don’t take any cash for it.' };
  }
  if (!isOnline && !isEnrolled) {
    return { title: 'Connection needed.', message: 'Your first collection on this phone must be online.' };
  }
  return null;
}
