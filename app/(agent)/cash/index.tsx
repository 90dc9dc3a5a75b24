import { AgentCashScreen } from '@/components/cash/AgentCashScreen';
import { useAgent } from '@/context/SessionContext';

export default function CashHandoverScreen() {
  return <AgentCashScreen agentId={useAgent().id} />;
}
