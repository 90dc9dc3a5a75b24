import { DATE_PRESET_LABELS, type HistoryFilters } from '@/lib/history/filters';
import { STATUS_LABELS } from '@/lib/transactions/status';

export interface FilterChip {
  key: string;
  label: string;
  /** Merged into the filters to remove this chip. */
  reset: Partial<HistoryFilters>;
}

interface ChipContext {
  customerName: string | undefined;
  agentName: string | undefined;
  formatMoney(amountMinor: number): string;
  formatCalendarDate(calendarDate: string): string;
}

function formatRange(from: string | null, to: string | null): string | null {
  if (from && to) return from === to ? from : `${from} to ${to}`;
  if (from) return `From ${from}`;
  return to ? `Up to ${to}` : null;
}

function formatPeriod({ period, dateFrom, dateTo }: HistoryFilters, context: ChipContext): string | null {
  if (period !== 'custom') return period && DATE_PRESET_LABELS[period];
  const formatBound = (date: string) => (date ? context.formatCalendarDate(date) : null);
  return formatRange(formatBound(dateFrom), formatBound(dateTo));
}

function formatAmounts(filters: HistoryFilters, context: ChipContext): string | null {
  const formatBound = (amount: number | null) => (amount === null ? null : context.formatMoney(amount));
  return formatRange(formatBound(filters.minAmountMinor), formatBound(filters.maxAmountMinor));
}

/** One chip for each active filter except the type, which has its own chips. */
export function listFilterChips(filters: HistoryFilters, context: ChipContext): FilterChip[] {
  const candidates: (Omit<FilterChip, 'label'> & { label: string | null })[] = [
    { key: 'status', label: filters.status && STATUS_LABELS[filters.status], reset: { status: null } },
    {
      key: 'period',
      label: formatPeriod(filters, context),
      reset: { period: null, dateFrom: '', dateTo: '' },
    },
    {
      key: 'customer',
      label: filters.customerId && (context.customerName ?? 'One customer'),
      reset: { customerId: null, customerName: null },
    },
    {
      key: 'agent',
      label: filters.agentId && `By ${context.agentName ?? 'one agent'}`,
      reset: { agentId: null },
    },
    {
      key: 'amount',
      label: formatAmounts(filters, context),
      reset: { minAmountMinor: null, maxAmountMinor: null },
    },
  ];
  return candidates.filter((chip): chip is FilterChip => Boolean(chip.label));
}
