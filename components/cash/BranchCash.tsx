import { router } from 'expo-router';
import { Fragment } from 'react';

import { useOwedFigure } from '@/components/cash/CashFigures';
import { SummaryCards } from '@/components/cash/SummaryCards';
import { TotalBanner } from '@/components/cash/TotalBanner';
import { AmountText } from '@/components/ui/AmountText';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { AgentCash } from '@/lib/api/cash';
import { formatHoldingTime, getBalanceLabel, isHeldOverOneDay } from '@/lib/cash/labels';
import { groupAgentsByBranch, summariseAgentCash } from '@/lib/cash/position';
import { formatCount } from '@/lib/formatting';

function AgentCashRow({ agent }: { agent: AgentCash }) {
  const { agentId, agentName, cashOnHandMinor, heldSince, owedToCustomersMinor } = agent;
  const { formatAmount, formatMoney } = useFormatters();
  const { isNarrow } = useScreenSize();
  const nowMs = useServices().clock.getServerTimeMs();
  const title = agentId === useAgent().id ? `${agentName} (you)` : agentName;

  function describeBalance(): string {
    if (heldSince) return formatHoldingTime(heldSince, nowMs);
    return cashOnHandMinor === 0 ? 'Holds no cash' : getBalanceLabel(cashOnHandMinor);
  }

  const pills = [
    ...(agent.isActive ? [] : [{ label: 'Deactivated', tone: 'neutral' } as const]),
    ...(agent.openHandoverId ? [{ label: 'To count', tone: 'info' } as const] : []),
    ...(owedToCustomersMinor > 0
      ? [{ label: `Owes ${formatAmount(owedToCustomersMinor)}`, tone: 'danger' } as const]
      : []),
  ];

  return (
    <ListRow
      title={title}
      subtitle={describeBalance()}
      subtitleColor={heldSince && isHeldOverOneDay(heldSince, nowMs) ? colors.warning : undefined}
      leading={isNarrow ? null : <Avatar name={agentName} size={40} />}
      trailing={
        <>
          <AmountText
            amountMinor={Math.abs(cashOnHandMinor)}
            hasCurrency={false}
            color={cashOnHandMinor > 0 ? undefined : colors.secondary}
          />
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </>
      }
      aria-label={[
        title,
        formatMoney(Math.abs(cashOnHandMinor)),
        describeBalance(),
        ...pills.map(({ label }) => label),
      ].join(', ')}
      onPress={() => router.push(`/branch-cash/${agentId}`)}
    />
  );
}

export function BranchCash({ agents }: { agents: AgentCash[] }) {
  const { branchId } = useAgent();
  const { heldMinor, holderCount, owedToCustomersMinor, openHandoverCount } = summariseAgentCash(agents);
  const owedFigure = useOwedFigure(owedToCustomersMinor);

  return (
    <>
      <TotalBanner
        label="Cash with agents"
        amountMinor={heldMinor}
        caption={
          holderCount > 0 ? 'Posted collections not yet handed over' : 'Everything has been handed over'
        }
        badge={holderCount > 0 ? { label: formatCount(holderCount, 'agent'), icon: 'people' } : undefined}
      />
      <SummaryCards
        figures={[
          {
            label: 'Handovers to count',
            value: String(openHandoverCount),
            icon: 'calculator-outline',
            color: openHandoverCount > 0 ? colors.info : undefined,
          },
          owedFigure,
        ]}
      />
      {groupAgentsByBranch(agents, branchId).map((branch) => (
        <Fragment key={branch.id}>
          <SectionHeader title={branch.id === branchId ? branch.name : `${branch.name} · Covering`} />
          <ListGroup>
            {branch.agents.map((agent) => (
              <AgentCashRow key={agent.agentId} agent={agent} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}
