import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { useTodayTotals } from '@/hooks/queue/useTodayTotals';
import { useBrandColors } from '@/hooks/useBrandColors';
import { useFormatters } from '@/hooks/useFormatters';
import { isConnectionError } from '@/lib/api/errors';
import { formatCount, getFirstName, getGreeting } from '@/lib/formatting';
import type { TodayTotals } from '@/lib/totals/todayTotals';

function CollectedTotal({ totals, limitMinor }: { totals: TodayTotals; limitMinor: number }) {
  // Rounded down, so that 100% means that the limit is reached.
  const percentage =
    limitMinor > 0 ? Math.min(100, Math.floor((totals.collectionAmountMinor * 100) / limitMinor)) : 100;
  const isUnderOnePercent = percentage === 0 && totals.collectionAmountMinor > 0;
  return (
    <>
      <AmountText
        size="hero"
        amountMinor={totals.collectionAmountMinor}
        color={colors.white}
        currencyColor={colors.onDarkSecondary}
      />
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${isUnderOnePercent ? 1 : percentage}%` }]} />
      </View>
      <View style={styles.row}>
        <Text variant="label" color={colors.white}>
          {formatCount(totals.collectionCount, 'collection')}
        </Text>
        <Text variant="small" color={colors.onDarkSecondary}>
          {isUnderOnePercent ? 'Under 1' : percentage}% of daily limit
        </Text>
      </View>
    </>
  );
}

function TotalSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading today’s total" style={styles.placeholder}>
      <Skeleton width="68%" height={38} color={colors.onDarkTrack} />
      <Skeleton height={6} color={colors.onDarkTrack} />
      <Skeleton width="34%" color={colors.onDarkTrack} />
    </View>
  );
}

function TotalError({ error, onRetry }: { error: unknown; onRetry(): void }) {
  return (
    <View style={[styles.placeholder, styles.error]}>
      <Text role="alert" variant="heading" color={colors.white} style={styles.flexible}>
        {isConnectionError(error) ? 'Connect to see today’s total' : 'Today’s total could not be loaded'}
      </Text>
      <Button
        label="Retry"
        aria-label="Retry today’s total"
        variant="secondary"
        size="small"
        onPress={onRetry}
      />
    </View>
  );
}

export function TodayCard() {
  const agent = useAgent();
  const { clock } = useServices();
  const { gradient } = useBrandColors();
  const { formatWeekday, getHour, getToday } = useFormatters();
  const { totals, error, refetch } = useTodayTotals();

  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.row}>
        <Text color={colors.white} style={styles.greeting}>
          {getGreeting(getHour(clock.getServerTimeMs()))}, {getFirstName(agent.name)}
        </Text>
        <View style={styles.date}>
          <Text variant="caption" color={colors.white}>
            {formatWeekday(getToday())}
          </Text>
        </View>
      </View>
      <Text variant="small" color={colors.onDarkSecondary} style={styles.caption}>
        Cash collected today
      </Text>
      {totals ? <CollectedTotal totals={totals} limitMinor={agent.dailyCollectionLimitMinor} /> : null}
      {!totals && error ? <TotalError error={error} onRetry={() => void refetch()} /> : null}
      {!totals && !error ? <TotalSkeleton /> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, paddingVertical: 18, borderRadius: radii.hero },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  greeting: { flexShrink: 1 },
  date: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkFill,
  },
  caption: { marginTop: spacing.md },
  track: {
    height: 6,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkTrack,
  },
  progress: { height: 6, borderRadius: radii.pill, backgroundColor: colors.white },
  placeholder: { minHeight: 99, justifyContent: 'space-between', paddingTop: spacing.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
});
