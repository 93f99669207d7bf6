import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import type { CATALOGS } from './catalogs';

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

/** `4:12 pm` */
export function formatTime(t: TFunction, instant: number): string {
  const time = lightFormat(instant, 'h:mm');
  return t(new Date(instant).getHours() < 12 ? 'dates.timeAm' : 'dates.timePm', { time });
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
