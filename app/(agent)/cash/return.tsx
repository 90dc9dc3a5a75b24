import { useLocalSearchParams } from 'expo-router';

import { CashReturnRequest } from '@/components/cash/CashReturnRequest';
import { useCashAgentId } from '@/hooks/cash/useCashAgentId';

export default function CashReturnScreen() {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  return <CashReturnRequest transactionId={transactionId} agentId={useCashAgentId()} />;
}
