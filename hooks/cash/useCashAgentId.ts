import { useLocalSearchParams } from 'expo-router';

import { useAgent } from '@/context/SessionContext';

/** The agent whose cash the route shows: its `agentId` parameter, or else the signed-in agent. */
export function useCashAgentId(): string {
  const { agentId } = useLocalSearchParams<{ agentId?: string }>();
  const signedInAgentId = useAgent().id;
  return agentId ?? signedInAgentId;
}
