import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { useScreenSize } from '@/hooks/useScreenSize';
import { formatAccountLabel, formatPhoneNumber } from '@/lib/formatting';

interface SelectedCustomerCardProps {
  customer: { fullName: string; phone?: string | null };
  account?: { product: string; accountNumber: string };
  /** Defaults to the account's label, or else the phone number. */
  subtitle?: string;
  onChange?(): void;
}

export function SelectedCustomerCard({ customer, account, subtitle, onChange }: SelectedCustomerCardProps) {
  const { isNarrow, isShort } = useScreenSize();
  const defaultSubtitle = account ? formatAccountLabel(account) : formatPhoneNumber(customer.phone ?? '');

  return (
    <ListGroup>
      <ListRow
        title={customer.fullName}
        maxTitleLineCount={isShort ? 1 : 2}
        subtitle={subtitle ?? defaultSubtitle}
        leading={isNarrow ? null : <Avatar name={customer.fullName} />}
        trailing={
          onChange && (
            <Button
              variant="link"
              size="small"
              label="Change"
              aria-label="Change customer"
              onPress={onChange}
              style={styles.change}
            />
          )
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's padding.
  change: { marginVertical: -spacing.xs },
});
