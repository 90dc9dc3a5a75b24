import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useAgent } from '@/context/SessionContext';
import { useBranchCash } from '@/hooks/cash/useBranchCash';
import { useCashPosition } from '@/hooks/cash/useCashPosition';
import { useFormatters } from '@/hooks/useFormatters';
import { summariseAgentCash } from '@/lib/cash/position';

/** Keeps cash owed to customers on Home, for its agent and their supervisors, until it is settled. */
export function OwedCashBanners() {
  const { id } = useAgent();
  const { formatMoney } = useFormatters();
  const ownMinor = useCashPosition(id).data?.owedToCustomersMinor ?? 0;
  const otherAgents = useBranchCash().data?.filter(({ agentId }) => agentId !== id) ?? [];
  const othersMinor = summariseAgentCash(otherAgents).owedToCustomersMinor;
  const appearance = { tone: 'danger', icon: 'cash-outline' } as const;

  return (
    <>
      {ownMinor > 0 ? (
        <Banner
          {...appearance}
          title={`You owe customers ${formatMoney(ownMinor)}`}
          onPress={() => router.navigate('/cash')}
        />
      ) : null}
      {othersMinor > 0 ? (
        <Banner
          {...appearance}
          title={`Agents owe customers ${formatMoney(othersMinor)}`}
          onPress={() => router.navigate('/branch-cash')}
        />
      ) : null}
    </>
  );
}
