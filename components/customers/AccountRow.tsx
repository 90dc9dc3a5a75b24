import { PRODUCT_ICONS } from '@/components/customers/productIcons';
import { AmountText } from '@/components/ui/AmountText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { AccountSummary } from '@/lib/api/types';
import { formatAccountNumber, getProductLabel } from '@/lib/formatting';

interface AccountRowProps {
  account: AccountSummary;
  balanceMinor?: number;
  /** Ignored for a frozen account. */
  onPress?(): void;
}

export function AccountRow({ account, balanceMinor, onPress }: AccountRowProps) {
  const { isNarrow } = useScreenSize();
  const isFrozen = account.status === 'frozen';
  const hasBalance = balanceMinor !== undefined;
  const icon = (
    <IconTile
      icon={isFrozen ? 'lock-closed' : PRODUCT_ICONS[account.product]}
      tone={isFrozen ? 'neutral' : 'brand'}
    />
  );

  return (
    <ListRow
      title={getProductLabel(account.product)}
      subtitle={formatAccountNumber(account.accountNumber)}
      leading={isNarrow && hasBalance ? null : icon}
      trailing={
        hasBalance || isFrozen ? (
          <>
            {hasBalance ? <AmountText amountMinor={balanceMinor} /> : null}
            {isFrozen ? <Pill label="Frozen" tone="danger" /> : null}
          </>
        ) : null
      }
      onPress={onPress}
      hasChevron={Boolean(onPress)}
      isDisabled={isFrozen}
    />
  );
}
