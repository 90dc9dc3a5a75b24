import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { colors, radii, spacing } from '@/constants/theme';
import { useLoanQuote } from '@/hooks/forms/useLoanQuote';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { LoanTerms } from '@/lib/api/applications';
import type { Schemas } from '@/lib/api/types';

function QuoteFigures({ quote }: { quote: Schemas['LoanQuote'] }) {
  const { formatAmount, formatMoney } = useFormatters();
  useAnnouncement(`Monthly instalment ${formatMoney(quote.instalmentMinor)}`);
  return (
    <View style={styles.figures}>
      <AmountText amountMinor={quote.instalmentMinor} size="large" />
      <WrapRow>
        <StatTile label="Rate" value={`${quote.annualRatePct}% a year`} />
        <StatTile label="Total interest" value={formatAmount(quote.totalInterestMinor)} />
      </WrapRow>
    </View>
  );
}

function Quote({ terms }: { terms: LoanTerms }) {
  const skeleton = (
    <View accessible role="progressbar" aria-label="Calculating the instalment" style={styles.figures}>
      <Skeleton width={190} height={40} radius={radii.tile} />
      <Skeleton width="100%" height={60} radius={radii.tile} />
    </View>
  );
  return (
    <QueryState
      query={useLoanQuote(terms)}
      skeleton={skeleton}
      errorTitle="The instalment could not be calculated"
      isCompact
    >
      {(quote) => <QuoteFigures quote={quote} />}
    </QueryState>
  );
}

/** `terms` is null until the amount and the term are both valid. */
export function InstalmentCard({ terms }: { terms: LoanTerms | null }) {
  return (
    <Card style={styles.card}>
      <Text variant="label" color={colors.secondary}>
        Monthly instalment
      </Text>
      {terms ? (
        <Quote terms={terms} />
      ) : (
        <View style={styles.placeholder}>
          <IconTile icon="calculator" tone="neutral" />
          <Text variant="small" color={colors.secondary} align="center">
            Shown for a valid amount and term
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // One height in every state keeps the fields below from moving while they are typed into.
  card: { minHeight: 166, gap: spacing.xs },
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  figures: { gap: spacing.sm },
});
