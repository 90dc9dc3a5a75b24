import { listFilterChips } from '@/lib/history/filterChips';
import { createQueryFilters, getFilterErrors, type HistoryFilters, NO_FILTERS } from '@/lib/history/filters';

it.each([
  ['today', '2027-03-03', '2027-03-03'],
  ['week', '2027-03-01', '2027-03-07'],
  ['month', '2027-03-01', '2027-03-31'],
] as const)('resolves the preset %s on Wednesday 3 March', (period, dateFrom, dateTo) => {
  const filters = createQueryFilters('own', { ...NO_FILTERS, period }, '2027-03-03');

  expect(filters).toEqual({ scope: 'own', dateFrom, dateTo });
});

it.each<[Partial<HistoryFilters>, string[]]>([
  [{ period: 'custom', dateFrom: '2027-03-01' }, []],
  [{ period: 'custom', dateFrom: '2027-03-02', dateTo: '2027-03-01' }, ['dateTo']],
  [{ period: 'custom', dateFrom: '0000-03-01' }, ['dateFrom']],
  [{ period: 'today', dateFrom: '--31' }, []],
  [{ minAmountMinor: 100, maxAmountMinor: 100 }, []],
])('validates %j with errors on %j', (changes, expectedFields) => {
  expect(Object.keys(getFilterErrors({ ...NO_FILTERS, ...changes }))).toEqual(expectedFields);
});

it.each<[Partial<HistoryFilters>, string[]]>([
  [{ type: 'transfer' }, []],
  [{ period: 'custom' }, []],
  [{ period: 'custom', dateFrom: '2027-03-01' }, ['From 2027-03-01']],
  [{ period: 'custom', dateFrom: '2027-03-01', dateTo: '2027-03-01' }, ['2027-03-01']],
  [{ maxAmountMinor: 0 }, ['Up to 0']],
  [{ status: 'failed', minAmountMinor: 1, maxAmountMinor: 2 }, ['Failed', '1 to 2']],
])('labels the chips of %j as %j', (changes, expectedLabels) => {
  const context = {
    customerName: undefined,
    agentName: undefined,
    formatMoney: String,
    formatCalendarDate: String,
  };

  const chips = listFilterChips({ ...NO_FILTERS, ...changes }, context);

  expect(chips.map(({ label }) => label)).toEqual(expectedLabels);
});
