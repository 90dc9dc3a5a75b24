import {
  formatCalendarDate,
  formatDateTime,
  formatDayLabel,
  getBusinessDate,
  getHour,
  getMonthRange,
  getWeekRange,
  isValidCalendarDate,
} from '@/lib/dates';

it.each([
  ['2027-03-01T21:30:00Z', 'Africa/Nairobi', '2027-03-02'],
  ['2027-03-01T20:59:59Z', 'Africa/Nairobi', '2027-03-01'],
  ['2027-01-01T03:00:00Z', 'America/Lima', '2026-12-31'],
])('dates %s in %s as %s', (instant, timeZone, expected) => {
  expect(getBusinessDate(instant, timeZone)).toBe(expected);
});

it('falls back to the phone’s time zone when the phone does not know the bank’s', () => {
  expect(getBusinessDate(new Date(2027, 2, 1, 12), 'Europe/Unknown')).toBe('2027-03-01');
});

it('returns hour 0 just after midnight', () => {
  expect(getHour('2027-03-01T21:30:00Z', 'Africa/Nairobi')).toBe(0);
});

it("formats an instant in the phone's locale and the bank's time zone", () => {
  expect(formatDateTime('2027-01-10T06:38:00Z', 'en-GB', 'Africa/Nairobi')).toBe('10 Jan 2027, 09:38');
});

it('formats a calendar date without shifting it', () => {
  expect(formatCalendarDate('1990-01-01', 'en-US')).toBe('Jan 1, 1990');
});

it.each([
  ['2027-01-10', /^Today$/],
  ['2027-01-09', /^Yesterday$/],
  ['2027-01-08', /^Fri,? 8 Jan$/],
  ['2026-12-31', /^31 Dec 2026$/],
])('labels %s as %s on 10 January 2027', (calendarDate, expected) => {
  expect(formatDayLabel(calendarDate, '2027-01-10', 'en-GB')).toMatch(expected);
});

it.each(['2026-12-28', '2027-01-03'])('puts %s in the week from Monday 28 December', (calendarDate) => {
  expect(getWeekRange(calendarDate)).toEqual({ dateFrom: '2026-12-28', dateTo: '2027-01-03' });
});

it.each([
  ['2028-02-10', '2028-02-01', '2028-02-29'],
  ['2026-12-31', '2026-12-01', '2026-12-31'],
])('puts %s in the month from %s to %s', (calendarDate, dateFrom, dateTo) => {
  expect(getMonthRange(calendarDate)).toEqual({ dateFrom, dateTo });
});

it.each([
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['2023-13-01', false],
  ['19-01-01', false],
  ['', false],
])('judges the calendar date "%s" valid: %s', (value, expected) => {
  expect(isValidCalendarDate(value)).toBe(expected);
});
