import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getRequestHref } from '@/components/cash/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useAgent } from '@/context/SessionContext';
import { useLocalTransactions } from '@/hooks/queue/useLocalTransactions';
import type { CashState } from '@/lib/api/cash';
import type { Transaction } from '@/lib/api/types';
import { findUnsyncedRecollection } from '@/lib/cash/position';

/** The ways to settle the cash of a failed or reversed collection, or the one that is under way. */
export function OwedCashActions({ transaction, state }: { transaction: Transaction; state: CashState }) {
  const { id, agentId } = transaction;
  const { openRequestId } = state;
  const isOwn = agentId === useAgent().id;
  const recollection = findUnsyncedRecollection(id, state, useLocalTransactions());

  if (recollection) {
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title="Collected again."
        message="Waiting to sync."
        onPress={() => router.push(`/history/${recollection.id}`)}
      />
    );
  }
  if (openRequestId) {
    return (
      <Banner
        icon="time-outline"
        title="Cash return sent."
        message="Waiting for a supervisor."
        onPress={() => router.push(getRequestHref(openRequestId, isOwn))}
      />
    );
  }
  return (
    <View style={styles.buttons}>
      {isOwn && state.canCollectAgain ? (
        <Button
          label="Collect again"
          variant="link"
          size="small"
          onPress={() => router.push(`/collect?originalTransactionId=${id}`)}
        />
      ) : null}
      <Button
        label="Cash returned or never taken"
        variant="link"
        size="small"
        onPress={() => router.push(`/cash/return?transactionId=${id}&agentId=${agentId}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets overlap the parent's padding.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginVertical: -spacing.md,
  },
});
