import type { Transaction, TransactionFilters } from '@/lib/api/types';
import { type DateRange, getMonthRange, getWeekRange, isValidCalendarDate } from '@/lib/dates';
import type { DisplayStatus } from '@/lib/transactions/status';

export type HistoryScope = 'own' | 'branch';
export type DatePreset = 'today' | 'week' | 'month';

/** The filters as the History screen holds them. Null and the empty string mean "any". */
export interface HistoryFilters {
  type: Transaction['type'] | null;
  status: DisplayStatus | null;
  /** `dateFrom` and `dateTo` apply only to `custom`; a preset follows the current business date. */
  period: DatePreset | 'custom' | null;
  dateFrom: string;
  dateTo: string;
  customerId: string | null;
  customerName: string | null;
  /** Applies only to the branch scope. */
  agentId: string | null;
  minAmountMinor: number | null;
  maxAmountMinor: number | null;
}

export const NO_FILTERS: HistoryFilters = {
  type: null,
  status: null,
  period: null,
  dateFrom: '',
  dateTo: '',
  customerId: null,
  customerName: null,
  agentId: null,
  minAmountMinor: null,
  maxAmountMinor: null,
};

export const DATE_PRESET_LABELS: Record<DatePreset, string> = {
  today: 'Today',
  week: 'This week',
  month: 'This month',
};

const EARLIEST_DATE = '1900-01-01';
const INVALID_DATE_MESSAGE = 'Enter a real date, as day, month and year.';

export type FilterErrors = Partial<Record<'dateFrom' | 'dateTo' | 'maxAmountMinor', string>>;

function isValidDateBound(date: string): boolean {
  return date === '' || (isValidCalendarDate(date) && date >= EARLIEST_DATE);
}

/** The user's message for each invalid field. */
export function getFilterErrors(filters: HistoryFilters): FilterErrors {
  const { period, dateFrom, dateTo, minAmountMinor, maxAmountMinor } = filters;
  const errors: FilterErrors = {};
  if (period === 'custom') {
    if (!isValidDateBound(dateFrom)) errors.dateFrom = INVALID_DATE_MESSAGE;
    if (!isValidDateBound(dateTo)) errors.dateTo = INVALID_DATE_MESSAGE;
    else if (!errors.dateFrom && dateTo && dateTo < dateFrom)
      errors.dateTo = 'This is before the first date.';
  }
  if ((maxAmountMinor ?? Infinity) < (minAmountMinor ?? 0)) {
    errors.maxAmountMinor = 'This is below the lowest amount.';
  }
  return errors;
}

/** People type the year as two digits: `27-03-01` becomes `2027-03-01`. */
export function expandShortYears(filters: HistoryFilters): HistoryFilters {
  const expandYear = (date: string) => date.replace(/^(?=\d{2}-)/, '20');
  return { ...filters, dateFrom: expandYear(filters.dateFrom), dateTo: expandYear(filters.dateTo) };
}

function getDateRange({ period, dateFrom, dateTo }: HistoryFilters, today: string): Partial<DateRange> {
  switch (period) {
    case 'today':
      return { dateFrom: today, dateTo: today };
    case 'week':
      return getWeekRange(today);
    case 'month':
      return getMonthRange(today);
    case 'custom':
      return { dateFrom: dateFrom || undefined, dateTo: dateTo || undefined };
    case null:
      return {};
  }
}

export function createQueryFilters(
  scope: HistoryScope,
  filters: HistoryFilters,
  today: string,
): TransactionFilters {
  return {
    scope,
    agentId: (scope === 'branch' && filters.agentId) || undefined,
    type: filters.type ?? undefined,
    status: filters.status ?? undefined,
    customerId: filters.customerId ?? undefined,
    minAmountMinor: filters.minAmountMinor ?? undefined,
    maxAmountMinor: filters.maxAmountMinor ?? undefined,
    ...getDateRange(filters, today),
  };
}
