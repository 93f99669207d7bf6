import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import type { CATALOGS } from './catalogs';
import { getLastDay, type DateRange } from '../domain/dates';
import type { ReportPeriod } from '../domain/reports/periods';

// date-fns has no Pidgin, Hausa, Igbo or Yoruba locale, so names and patterns come from the catalogs.

type DateCatalog = typeof CATALOGS.en.dates;

/** Returns the values that the date patterns in the catalogs may use. */
export function getDateParts(t: TFunction, instant: number) {
  const month = lightFormat(instant, 'M') as keyof DateCatalog['months'];
  const weekday = String(getISODay(instant)) as keyof DateCatalog['weekdays'];
  return {
    day: lightFormat(instant, 'd'),
    year: lightFormat(instant, 'yyyy'),
    month: t(`dates.months.${month}`),
    shortMonth: t(`dates.shortMonths.${month}`),
    weekday: t(`dates.weekdays.${weekday}`),
    shortWeekday: t(`dates.shortWeekdays.${weekday}`),
  };
}

function formatTwelveHourTime(t: TFunction, instant: number, pattern: string): string {
  const time = lightFormat(instant, pattern);
  return t(new Date(instant).getHours() < 12 ? 'dates.timeAm' : 'dates.timePm', { time });
}

/** `4:12 pm` */
export function formatTime(t: TFunction, instant: number): string {
  return formatTwelveHourTime(t, instant, 'h:mm');
}

/** `4 pm` */
export function formatHour(t: TFunction, instant: number): string {
  return formatTwelveHourTime(t, instant, 'h');
}

/** `8 am – 12 pm` */
export function formatHourSpan(t: TFunction, range: DateRange): string {
  return `${formatHour(t, range.start)} – ${formatHour(t, range.end)}`;
}

/** `Saturday, 9 January` */
export function formatLongDay(t: TFunction, instant: number): string {
  return t('dates.longDay', getDateParts(t, instant));
}

/** `9 Jan 2027` */
export function formatDate(t: TFunction, instant: number): string {
  return t('dates.date', getDateParts(t, instant));
}

/** `Today`, `Yesterday`, `Tomorrow`, `Mon, 4 Jan`, or `30 Dec 2026` in another year. */
export function formatRelativeDay(t: TFunction, instant: number, now: number): string {
  const dayOffset = differenceInCalendarDays(instant, now);
  if (dayOffset === 0) return t('dates.today');
  if (dayOffset === -1) return t('dates.yesterday');
  if (dayOffset === 1) return t('dates.tomorrow');
  return isSameYear(instant, now)
    ? t('dates.shortDay', getDateParts(t, instant))
    : formatDate(t, instant);
}

/** `9 Jan 2027`, `4 – 10 Jan 2027` or `28 Dec 2026 – 3 Jan 2027` */
export function formatDaySpan(t: TFunction, range: DateRange): string {
  const { start } = range;
  const lastDay = getLastDay(range);
  if (isSameDay(start, lastDay)) return formatDate(t, start);
  const firstPart = isSameMonth(start, lastDay) ? lightFormat(start, 'd') : formatDate(t, start);
  return `${firstPart} – ${formatDate(t, lastDay)}`;
}

/** `Saturday, 9 January 2027`, `4 – 10 Jan 2027`, `January 2027` or `2027` */
export function formatPeriod(t: TFunction, period: ReportPeriod, range: DateRange): string {
  const parts = getDateParts(t, range.start);
  switch (period) {
    case 'day':
      return t('dates.longDate', parts);
    case 'week':
      return formatDaySpan(t, range);
    case 'month':
      return t('dates.monthAndYear', parts);
    case 'year':
      return parts.year;
  }
}
