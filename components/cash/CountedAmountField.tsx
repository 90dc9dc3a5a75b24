import { AmountField } from '@/components/ui/AmountField';
import { useFormatters } from '@/hooks/useFormatters';
import { getCountDifference } from '@/lib/cash/labels';

interface CountedAmountFieldProps {
  declaredMinor: number;
  value: number | null;
  onChange(countedMinor: number | null): void;
  error?: string;
}

export function CountedAmountField({ declaredMinor, ...fieldProps }: CountedAmountFieldProps) {
  const { formatMoney } = useFormatters();
  const difference = fieldProps.value === null ? null : getCountDifference(declaredMinor, fieldProps.value);
  const hint = difference
    ? `${difference.label} ${formatMoney(difference.amountMinor)}`
    : `${formatMoney(declaredMinor)} was declared`;
  return <AmountField label="Amount counted" hint={hint} {...fieldProps} />;
}
