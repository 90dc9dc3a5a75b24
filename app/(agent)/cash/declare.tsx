import { useLocalSearchParams } from 'expo-router';

import { HandoverRequest } from '@/components/cash/HandoverRequest';
import { useCashAgentId } from '@/hooks/cash/useCashAgentId';

export default function DeclareHandoverScreen() {
  const countedMinor = Number(useLocalSearchParams<{ countedMinor?: string }>().countedMinor);
  const isCounted = Number.isSafeInteger(countedMinor) && countedMinor > 0;
  return <HandoverRequest agentId={useCashAgentId()} countedMinor={isCounted ? countedMinor : null} />;
}
