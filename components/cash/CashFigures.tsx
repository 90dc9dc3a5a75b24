import { SummaryCards, type SummaryFigure } from '@/components/cash/SummaryCards';
import { TotalBanner } from '@/components/cash/TotalBanner';
import { colors } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { useHandoverList } from '@/hooks/submissions/useSubmissionList';
import { useFormatters } from '@/hooks/useFormatters';
import { formatHoldingTime, getBalanceLabel, isHeldOverOneDay } from '@/lib/cash/labels';
import type { CashOverview } from '@/lib/cash/position';

function getBalanceCaption(cashOnHandMinor: number): string {
  if (cashOnHandMinor < 0) return 'Handed over, then reversed. It comes off the next handover.';
  return cashOnHandMinor === 0
    ? 'No posted cash is left to hand over'
    : 'Posted collections not yet handed over';
}

export function useOwedFigure(owedMinor: number): SummaryFigure {
  const { formatAmount } = useFormatters();
  return {
    label: 'Owed to customers',
    value: formatAmount(owedMinor),
    icon: 'cash-outline',
    color: owedMinor > 0 ? colors.danger : undefined,
  };
}

export function CashFigures({ overview }: { overview: CashOverview }) {
  const { agentId, cashOnHandMinor, heldSince, queuedMinor } = overview;
  const isOwn = agentId === useAgent().id;
  const nowMs = useServices().clock.getServerTimeMs();
  const { formatAmount, formatDayLabel, getBusinessDate } = useFormatters();
  const owedFigure = useOwedFigure(overview.owedToCustomersMinor);
  const lastHandoverAt = useHandoverList(agentId).data?.find(
    ({ status }) => status === 'approved',
  )?.decidedAt;

  // Only the agent's own phone knows what it has queued.
  const firstFigure: SummaryFigure = isOwn
    ? {
        label: 'Waiting to sync',
        value: formatAmount(queuedMinor),
        icon: 'cloud-upload-outline',
        color: queuedMinor > 0 ? colors.warning : undefined,
      }
    : {
        label: 'Last handover',
        value: lastHandoverAt ? formatDayLabel(getBusinessDate(lastHandoverAt)) : '–',
        icon: 'checkmark-done-outline',
      };
  const badge = heldSince
    ? ({
        label: formatHoldingTime(heldSince, nowMs),
        icon: 'time-outline',
        isWarning: isHeldOverOneDay(heldSince, nowMs),
      } as const)
    : undefined;

  return (
    <>
      <TotalBanner
        label={getBalanceLabel(cashOnHandMinor)}
        amountMinor={Math.abs(cashOnHandMinor)}
        caption={getBalanceCaption(cashOnHandMinor)}
        badge={badge}
      />
      <SummaryCards figures={[firstFigure, owedFigure]} />
    </>
  );
}
