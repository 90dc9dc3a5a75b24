import { StyleSheet, View } from 'react-native';

import { OwedCashActions } from '@/components/cash/OwedCashActions';
import { TransactionRow } from '@/components/history/TransactionRow';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { CashPosition } from '@/lib/api/cash';

export function OwedCollections({ position }: { position: CashPosition }) {
  const { formatMoney } = useFormatters();
  // A covering supervisor cannot read another branch's history.
  const isReadable = position.branchId === useAgent().branchId;

  if (position.owedCollections.length === 0) return null;
  return (
    <>
      <SectionHeader title="Cash owed to customers" />
      {position.owedCollections.map(({ transaction, ...state }) => (
        <ListGroup key={transaction.id}>
          <TransactionRow hasDate transaction={transaction} isPressable={isReadable} />
          {state.owedMinor < transaction.amountMinor ? (
            <DetailRow label="Still owed" value={formatMoney(state.owedMinor)} valueColor={colors.danger} />
          ) : null}
          <View style={styles.actions}>
            <OwedCashActions transaction={transaction} state={state} />
          </View>
        </ListGroup>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
