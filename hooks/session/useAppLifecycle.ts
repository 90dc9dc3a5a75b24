import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { ignoreError } from '@/lib/errors';

/** Starts the services, follows the app between foreground and background, and hides customer data. */
export function useAppLifecycle(): void {
  const { backgroundTask, screenPrivacy } = useAdapters();
  const { session, synchronise } = useServices();
  const isSignedIn = useSession().status === 'signedIn';

  useEffect(() => {
    void synchronise();
    backgroundTask.scheduleTask().catch(ignoreError);

    const subscription = AppState.addEventListener('change', (state) => {
      void (state === 'active' ? synchronise() : session.inactivity.flush());
    });
    return () => subscription.remove();
  }, [backgroundTask, session, synchronise]);

  useEffect(() => {
    if (!isSignedIn) return;
    screenPrivacy.setIsEnabled(true).catch(ignoreError);
    // Android can recreate the activity in a running process, and the library skips a repeated enable.
    return () => void screenPrivacy.setIsEnabled(false).catch(ignoreError);
  }, [screenPrivacy, isSignedIn]);
}
