import { createContext, useContext } from 'react';

import type { Profile } from '@/lib/api/types';
import type { SessionState } from '@/lib/session/types';

export const SessionContext = createContext<SessionState>({ status: 'restoring' });

export function useSession(): SessionState {
  return useContext(SessionContext);
}

/** For screens behind a guard layout, which unmounts them in the render that signs the agent out. */
export function useAgent(): Profile {
  const session = useSession();
  if (session.status !== 'signedIn')
    throw new Error(`useAgent requires a session, got status=${session.status}`);
  return session.agent;
}
