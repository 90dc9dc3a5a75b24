import { router } from 'expo-router';

import { CashFigures } from '@/components/cash/CashFigures';
import { CashScreen } from '@/components/cash/CashScreen';
import { OwedCollections } from '@/components/cash/OwedCollections';
import { OpenHandover, PastHandovers } from '@/components/cash/RecentHandovers';
import { getHandoverHref } from '@/components/cash/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAgent } from '@/context/SessionContext';
import { useCashPosition } from '@/hooks/cash/useCashPosition';
import { useRejectedHandover } from '@/hooks/cash/useHandover';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CashPosition, HandoverDetail } from '@/lib/api/cash';
import { getFirstName } from '@/lib/formatting';

function RejectionBanner({ handover }: { handover: HandoverDetail }) {
  const { formatMoney } = useFormatters();
  const counter = handover.decidedBy === useAgent().id ? 'You' : handover.decidedByName;
  return (
    <Banner
      tone="danger"
      title="Handover rejected."
      message={`${counter} counted ${formatMoney(handover.countedAmountMinor ?? 0)}; ${formatMoney(handover.amountMinor)} was declared.`}
      onPress={() => router.push(getHandoverHref(handover))}
    />
  );
}

function HandoverButton({ position, rejected }: { position: CashPosition; rejected?: HandoverDetail }) {
  const { agentId, agentName, openHandoverId, cashOnHandMinor } = position;
  const isOwn = agentId === useAgent().id;
  const isOnline = useIsOnline();

  function getDisabledReason(): string | null {
    if (openHandoverId) return 'Give the declared cash to a supervisor to count.';
    if (cashOnHandMinor <= 0) return 'There is no cash to hand over.';
    return isOnline ? null : 'Reconnect to hand over cash.';
  }

  if (openHandoverId && !isOwn) {
    return <Button label="Review the handover" onPress={() => router.push(`/approvals/${openHandoverId}`)} />;
  }
  const firstLabel = isOwn ? 'Hand over cash' : `Declare for ${getFirstName(agentName)}`;
  const params = rejected ? { agentId, countedMinor: rejected.countedAmountMinor } : { agentId };
  return (
    <Button
      label={rejected ? 'Declare again' : firstLabel}
      disabledReason={getDisabledReason()}
      onPress={() => router.push({ pathname: '/cash/declare', params })}
    />
  );
}

/** One agent's cash, for that agent and for their supervisor. */
export function AgentCashScreen({ agentId }: { agentId: string }) {
  const isOwn = agentId === useAgent().id;
  const query = useCashPosition(agentId);
  const rejected = useRejectedHandover(agentId);
  const position = query.data;

  return (
    <CashScreen
      title={isOwn ? 'Cash handover' : (position?.agentName ?? 'Agent’s cash')}
      subtitle={isOwn ? undefined : position?.branchName}
      query={query}
      footer={position && <HandoverButton position={position} rejected={rejected} />}
    >
      {(overview) => (
        <>
          {overview.isActive ? null : (
            <Banner
              tone="neutral"
              icon="person-remove-outline"
              title="This agent is deactivated."
              message="Make the requests for them. Another supervisor decides."
            />
          )}
          {rejected ? <RejectionBanner handover={rejected} /> : null}
          <CashFigures overview={overview} />
          <OpenHandover agentId={agentId} />
          <OwedCollections position={overview} />
          <PastHandovers agentId={agentId} />
        </>
      )}
    </CashScreen>
  );
}
