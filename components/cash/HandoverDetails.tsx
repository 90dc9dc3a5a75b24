import { router } from 'expo-router';

import { getHandoverHref } from '@/components/cash/routes';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StatTile } from '@/components/ui/StatTile';
import { WrapRow } from '@/components/ui/WrapRow';
import { colors, sizes } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { HandoverDetail } from '@/lib/api/cash';
import { getBalanceLabel, getCountDifference } from '@/lib/cash/labels';

export function HandoverFigures({ handover }: { handover: HandoverDetail }) {
  const { formatAmount } = useFormatters();
  const { status, amountMinor, countedAmountMinor, cashOnHandMinor } = handover;

  if (countedAmountMinor !== null) {
    const difference = getCountDifference(amountMinor, countedAmountMinor);
    return (
      <WrapRow>
        <StatTile label="Counted" value={formatAmount(countedAmountMinor)} />
        {difference ? (
          <StatTile
            label={difference.label}
            value={formatAmount(difference.amountMinor)}
            valueColor={colors.danger}
          />
        ) : null}
      </WrapRow>
    );
  }
  if (status !== 'submitted') return null;
  return (
    <WrapRow>
      <StatTile label={getBalanceLabel(cashOnHandMinor)} value={formatAmount(Math.abs(cashOnHandMinor))} />
      {amountMinor <= cashOnHandMinor ? (
        <StatTile label="Left after this" value={formatAmount(cashOnHandMinor - amountMinor)} />
      ) : null}
    </WrapRow>
  );
}

export function HandoverDetails({ handover }: { handover: HandoverDetail }) {
  const isDecider = ![handover.agentId, handover.requesterId].includes(useAgent().id);
  return (
    <>
      {handover.status === 'submitted' && isDecider ? (
        <Banner
          icon="calculator-outline"
          title="Count the cash first."
          message="Approve if it matches. If it doesn’t, reject with the amount you counted."
        />
      ) : null}
      <ListGroup>
        <ListRow
          title="Handover receipt"
          leading={<IconTile icon="receipt" size={sizes.menuIcon} />}
          onPress={() => router.push(getHandoverHref(handover))}
        />
      </ListGroup>
    </>
  );
}
