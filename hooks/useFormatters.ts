import { useMemo } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useBranding } from '@/context/BrandingContext';
import { useServices } from '@/context/ServicesContext';
import { type AmountFormat, createAmountFormat, formatAmount } from '@/lib/amounts';
import * as dates from '@/lib/dates';
import { NO_BREAK_SPACE } from '@/lib/formatting';

export interface Formatters {
  currency: string;
  amountFormat: AmountFormat;
  /** `2,400.00` */
  formatAmount(amountMinor: number): string;
  /** `KES 2,400.00`, joined by a no-break space. */
  formatMoney(amountMinor: number): string;
  formatTime(instant: dates.Instant): string;
  formatDate(instant: dates.Instant): string;
  formatDateTime(instant: dates.Instant): string;
  /** `Today, 08:15` */
  formatDayAndTime(instant: dates.Instant): string;
  formatCalendarDate(calendarDate: string): string;
  formatWeekday(calendarDate: string): string;
  formatDayLabel(calendarDate: string): string;
  getBusinessDate(instant: dates.Instant): string;
  getToday(): string;
  getHour(instant: dates.Instant): number;
}

const amountFormatCache = new Map<string, AmountFormat>();

function getAmountFormat(locale: string, minorUnits: number): AmountFormat {
  const cacheKey = `${locale}|${minorUnits}`;
  const amountFormat = amountFormatCache.get(cacheKey) ?? createAmountFormat(locale, minorUnits);
  amountFormatCache.set(cacheKey, amountFormat);
  return amountFormat;
}

/** Formatters bound to the phone's locale and the bank's currency and time zone. */
export function useFormatters(): Formatters {
  const { device } = useAdapters();
  const { clock } = useServices();
  const { currency, minorUnits, timeZone } = useBranding();

  return useMemo(() => {
    const locale = device.getLocale();
    const amountFormat = getAmountFormat(locale, minorUnits);
    const getBusinessDate = (instant: dates.Instant) => dates.getBusinessDate(instant, timeZone);
    const getToday = () => getBusinessDate(clock.getServerTimeMs());
    const formatDayLabel = (calendarDate: string) => dates.formatDayLabel(calendarDate, getToday(), locale);
    const formatTime = (instant: dates.Instant) => dates.formatTime(instant, locale, timeZone);
    return {
      currency,
      amountFormat,
      formatAmount: (amountMinor) => formatAmount(amountMinor, amountFormat),
      formatMoney: (amountMinor) =>
        `${currency}${NO_BREAK_SPACE}${formatAmount(amountMinor, amountFormat)}`.trim(),
      formatTime,
      formatDate: (instant) => dates.formatDate(instant, locale, timeZone),
      formatDateTime: (instant) => dates.formatDateTime(instant, locale, timeZone),
      formatDayAndTime: (instant) => `${formatDayLabel(getBusinessDate(instant))}, ${formatTime(instant)}`,
      formatCalendarDate: (calendarDate) => dates.formatCalendarDate(calendarDate, locale),
      formatWeekday: (calendarDate) => dates.formatWeekday(calendarDate, locale),
      formatDayLabel,
      getBusinessDate,
      getToday,
      getHour: (instant) => dates.getHour(instant, timeZone),
    };
  }, [clock, currency, device, minorUnits, timeZone]);
}
