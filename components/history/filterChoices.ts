import type { Choice } from '@/components/ui/ChoiceChips';
import { DATE_PRESET_LABELS, type HistoryFilters } from '@/lib/history/filters';
import { STATUS_LABELS } from '@/lib/transactions/status';

function createChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export const TYPE_CHOICES: Choice<HistoryFilters['type']>[] = [
  { value: null, label: 'All' },
  { value: 'collection', label: 'Collections' },
  { value: 'transfer', label: 'Transfers' },
];

export const STATUS_CHOICES: Choice<HistoryFilters['status']>[] = [
  { value: null, label: 'Any status' },
  ...createChoices(STATUS_LABELS),
];

export const PERIOD_CHOICES: Choice<HistoryFilters['period']>[] = [
  { value: null, label: 'Any date' },
  ...createChoices(DATE_PRESET_LABELS),
  { value: 'custom', label: 'Choose dates' },
];
