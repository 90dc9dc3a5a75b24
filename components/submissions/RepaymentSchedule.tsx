import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/lib/api/types';

type LoanQuote = Schemas['LoanQuote'];

function PaymentRow({ payment }: { payment: Schemas['ScheduledPayment'] }) {
  const { formatAmount } = useFormatters();
  return (
    <View accessible style={styles.payment}>
      <View style={styles.line}>
        <Text variant="strong">{`Month ${payment.month}`}</Text>
        <Text variant="strong" style={styles.figures}>
          {formatAmount(payment.paymentMinor)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="small" color={colors.secondary} style={styles.figures}>
          {`Interest ${formatAmount(payment.interestMinor)}`}
        </Text>
        <Text variant="small" color={colors.secondary} style={styles.figures}>
          {`${formatAmount(payment.balanceMinor)} left`}
        </Text>
      </View>
    </View>
  );
}

function RepaymentSchedule({ quote }: { quote: LoanQuote }) {
  const { formatMoney } = useFormatters();
  return (
    <>
      <ListGroup>
        <DetailRow label="Total interest" value={formatMoney(quote.totalInterestMinor)} />
        <DetailRow label="Total to repay" value={formatMoney(quote.totalRepaymentMinor)} />
      </ListGroup>
      <ListGroup>
        {quote.schedule.map((payment) => (
          <PaymentRow key={payment.month} payment={payment} />
        ))}
      </ListGroup>
    </>
  );
}

/** A row of a `ListGroup` that opens the schedule in a sheet. */
export function RepaymentScheduleRow({ quote }: { quote: LoanQuote }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <DetailRow label="Repayment schedule" onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Repayment schedule"
        onClose={() => setIsSheetVisible(false)}
      >
        <RepaymentSchedule quote={quote} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  payment: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  figures: { fontVariant: ['tabular-nums'] },
});
