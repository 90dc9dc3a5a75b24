/**
 * An instant is a point in time. A calendar date is `YYYY-MM-DD`, and a business date is an
 * instant's calendar date in the bank's time zone. No result depends on the phone's time zone,
 * unless the phone does not know the bank's.
 */
import { addDays } from 'date-fns/addDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subYears } from 'date-fns/subYears';
export type Instant = Date | string | number;

export interface DateRange {
  dateFrom: string;
  dateTo: string;
}

const STYLES = {
  numericDate: { year: 'numeric', month: '2-digit', day: '2-digit' },
  numericHour: { hour: '2-digit', minute: '2-digit', hour12: false },
  time: { hour: '2-digit', minute: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a DateTimeFormat crosses into the platform's ICU on Hermes, which is too slow per list row.
const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Hermes uses the phone's own zone database, which on an old phone lacks names such as Europe/Kyiv. */
function createFormat(style: keyof typeof STYLES, locale: string, timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone });
  } catch {
    return new Intl.DateTimeFormat(locale, STYLES[style]);
  }
}

function formatInstant(
  instant: Instant,
  style: keyof typeof STYLES,
  locale: string,
  timeZone: string,
): string {
  const cacheKey = `${style}|${locale}|${timeZone}`;
  const format = formatCache.get(cacheKey) ?? createFormat(style, locale, timeZone);
  formatCache.set(cacheKey, format);
  return format.format(new Date(instant));
}

function parseCalendarDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T00:00:00Z`);
}

export function isValidCalendarDate(value: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const date = parseCalendarDate(value);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(value);
}

export function getBusinessDate(instant: Instant, timeZone: string): string {
  const [month, day, year] = formatInstant(instant, 'numericDate', 'en-US', timeZone).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the hour in [0, 23]. Some ICU versions print midnight as 24. */
export function getHour(instant: Instant, timeZone: string): number {
  return parseInt(formatInstant(instant, 'numericHour', 'en-GB', timeZone), 10) % 24;
}

/** date-fns parses and formats a calendar date in the same zone, so the zone cancels out. */
function transformCalendarDate(calendarDate: string, transform: (date: Date) => Date): string {
  return formatISO(transform(parseISO(calendarDate)), { representation: 'date' });
}

function addCalendarDays(calendarDate: string, dayCount: number): string {
  return transformCalendarDate(calendarDate, (date) => addDays(date, dayCount));
}

/** 29 February becomes 28 February in a common year. */
export function subtractCalendarYears(calendarDate: string, yearCount: number): string {
  return transformCalendarDate(calendarDate, (date) => subYears(date, yearCount));
}

/** Monday to Sunday of the week that contains `calendarDate`. */
export function getWeekRange(calendarDate: string): DateRange {
  return {
    dateFrom: transformCalendarDate(calendarDate, startOfISOWeek),
    dateTo: transformCalendarDate(calendarDate, endOfISOWeek),
  };
}

export function getMonthRange(calendarDate: string): DateRange {
  return {
    dateFrom: transformCalendarDate(calendarDate, startOfMonth),
    dateTo: transformCalendarDate(calendarDate, endOfMonth),
  };
}

export function formatTime(instant: Instant, locale: string, timeZone: string): string {
  return formatInstant(instant, 'time', locale, timeZone);
}

export function formatDate(instant: Instant, locale: string, timeZone: string): string {
  return formatInstant(instant, 'date', locale, timeZone);
}

export function formatDateTime(instant: Instant, locale: string, timeZone: string): string {
  return `${formatDate(instant, locale, timeZone)}, ${formatTime(instant, locale, timeZone)}`;
}

export function formatCalendarDate(calendarDate: string, locale: string): string {
  return formatDate(parseCalendarDate(calendarDate), locale, 'UTC');
}

export function formatWeekday(calendarDate: string, locale: string): string {
  return formatInstant(parseCalendarDate(calendarDate), 'weekday', locale, 'UTC');
}

/** Returns "Today", "Yesterday", a weekday with its date, or, in another year, the full date. */
export function formatDayLabel(calendarDate: string, today: string, locale: string): string {
  if (calendarDate === today) return 'Today';
  if (calendarDate === addCalendarDays(today, -1)) return 'Yesterday';
  const isSameYear = calendarDate.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? formatWeekday(calendarDate, locale) : formatCalendarDate(calendarDate, locale);
}
