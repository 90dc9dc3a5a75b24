import { AgentCashScreen } from '@/components/cash/AgentCashScreen';
import { useCashAgentId } from '@/hooks/cash/useCashAgentId';

export default function SupervisedAgentCashScreen() {
  return <AgentCashScreen agentId={useCashAgentId()} />;
}
