import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AmountText } from '@/components/ui/AmountText';
import { BankLogo } from '@/components/ui/BankLogo';
import { cardStyles } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import type { IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors, spacing, type Tone } from '@/constants/theme';
import { useBranding } from '@/context/BrandingContext';
import { useToneColors } from '@/hooks/useBrandColors';

export interface ReceiptStatus {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export interface ReceiptRow {
  label: string;
  value: string;
}

interface ReceiptFrameProps {
  /** The view that `useShareReceipt` captures. */
  ref?: Ref<View>;
  title: string;
  amountMinor: number;
  status: ReceiptStatus;
  /** Dims the amount of a payment that did not take effect. */
  isVoid?: boolean;
  /** Explains `status`, below the amount. */
  notice?: string;
  rows: ReceiptRow[];
  footer?: ReactNode;
}

export function ReceiptFrame({
  ref,
  title,
  amountMinor,
  status,
  isVoid = false,
  notice,
  rows,
  footer,
}: ReceiptFrameProps) {
  const { bankName } = useBranding();
  const statusColors = useToneColors(status.tone);

  return (
    <View style={styles.container}>
      <View ref={ref} collapsable={false} style={styles.image}>
        <View style={[cardStyles.surface, styles.card]}>
          <View style={styles.header}>
            <BankLogo size={32} />
            <Text variant="strong" style={styles.bankName}>
              {bankName}
            </Text>
            <Pill {...status} />
          </View>
          <View style={styles.amount}>
            <Text variant="small" color={colors.secondary} align="center">
              {title}
            </Text>
            <AmountText
              amountMinor={amountMinor}
              size="large"
              align="center"
              color={isVoid ? colors.secondary : colors.text}
            />
            {notice ? (
              <Text variant="label" color={statusColors.color} align="center">
                {notice}
              </Text>
            ) : null}
          </View>
          {/* iOS draws no dashed border on a single side of a view. */}
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={colors.border}
              strokeWidth={2}
              strokeDasharray="6 4"
            />
          </Svg>
          <View style={styles.rows}>
            {rows.map((row) => (
              <DetailRow key={row.label} isCompact {...row} />
            ))}
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The shared image gets an opaque margin, because messaging apps turn transparent corners black.
  container: { margin: -spacing.sm },
  image: { padding: spacing.sm, backgroundColor: colors.background },
  card: { backgroundColor: colors.white },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  bankName: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  amount: { gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
});
