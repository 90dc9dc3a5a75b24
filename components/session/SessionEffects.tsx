import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useRecordActivity } from '@/context/ActivityContext';
import { useLiveUpdates } from '@/hooks/session/useLiveUpdates';
import { useSessionTopics } from '@/hooks/session/useSessionTopics';

/** Mounted while an agent is signed in. */
export function SessionEffects(): null {
  useSessionTopics();
  useLiveUpdates();

  // A screen reader and Android's back button navigate without a touch.
  const recordActivity = useRecordActivity();
  const pathname = usePathname();
  const previousPathname = useRef(pathname);
  useEffect(() => {
    if (pathname !== previousPathname.current) recordActivity();
    previousPathname.current = pathname;
  }, [pathname, recordActivity]);

  return null;
}
