import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import { formatAccountLabel, formatAccountNumber } from '@/lib/formatting';
import type { TransferDraft } from '@/lib/transfers/transferService';

function Party({ name, accountLabel }: { name: string; accountLabel: string }) {
  const { hasLargeText } = useScreenSize();
  const align = hasLargeText ? 'left' : 'right';
  return (
    <View style={hasLargeText ? styles.stackedParty : styles.party}>
      <Text variant="strong" align={align}>
        {name}
      </Text>
      <Text variant="small" color={colors.secondary} align={align}>
        {accountLabel}
      </Text>
    </View>
  );
}

export function TransferSummary({ draft, hasAmount = false }: { draft: TransferDraft; hasAmount?: boolean }) {
  const { formatMoney } = useFormatters();
  return (
    <ListGroup>
      {hasAmount ? <DetailRow label="Amount" value={formatMoney(draft.amountMinor)} /> : null}
      <DetailRow
        label="From"
        value={<Party name={draft.customer.fullName} accountLabel={formatAccountLabel(draft.account)} />}
      />
      <DetailRow
        label="To"
        value={<Party name={draft.holderName} accountLabel={formatAccountNumber(draft.toAccount)} />}
      />
      {draft.reference ? <DetailRow label="Note" value={draft.reference} /> : null}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  party: { flex: 1 },
  stackedParty: { width: '100%' },
});
