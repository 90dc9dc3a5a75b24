import { useSession } from '@/context/SessionContext';

export function useRouteAccess() {
  const session = useSession();
  const agent = session.status === 'signedIn' ? session.agent : null;
  const canUseAgentRoutes = agent?.hasPin === true;

  return {
    isRestoring: session.status === 'restoring',
    isSignedIn: agent !== null,
    canUseAgentRoutes,
    canUseSupervisorRoutes: canUseAgentRoutes && agent.role === 'supervisor',
  };
}
