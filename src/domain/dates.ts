import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/** Instants in milliseconds, with an inclusive `start` and an exclusive `end`. */
export interface DateRange {
  start: number;
  end: number;
}

export const RANGE_PRESETS = ['today', 'thisWeek', 'thisMonth'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Returns the start of the local calendar day that holds `instant`. */
export function getDayStart(instant: number): number {
  return startOfDay(instant).getTime();
}

/** Returns the whole local days from `firstDay` to `lastDay`, each given as any instant in it. */
export function getDayRange(firstDay: number, lastDay = firstDay): DateRange {
  return { start: getDayStart(firstDay), end: getDayStart(addDays(lastDay, 1).getTime()) };
}

/** Returns the start of the last local day in `range`. */
export function getLastDay(range: DateRange): number {
  return getDayStart(range.end - 1);
}

export function isInRange(instant: number, range: DateRange): boolean {
  return instant >= range.start && instant < range.end;
}

/** Returns the whole local days that `range` touches. */
export function expandToWholeDays(range: DateRange): DateRange {
  return getDayRange(range.start, getLastDay(range));
}

export function coversWholeDays({ start, end }: DateRange): boolean {
  return start === getDayStart(start) && end === getDayStart(end);
}

/** Returns the days of `preset` up to and including today. Weeks start on Monday. */
export function getPresetRange(preset: RangePreset, now: number): DateRange {
  const getStart = { today: startOfDay, thisWeek: startOfISOWeek, thisMonth: startOfMonth }[preset];
  return getDayRange(getStart(now).getTime(), now);
}

/** Moves `instant` to the local day of `day`, keeping its time of day. */
export function moveToDay(instant: number, day: number): number {
  const date = new Date(day);
  return set(instant, {
    year: date.getFullYear(),
    month: date.getMonth(),
    date: date.getDate(),
  }).getTime();
}

/** Formats the local day of `instant` as YYYY-MM-DD. */
export function formatIsoDate(instant: number): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of the local day that a YYYY-MM-DD date names. */
export function parseIsoDate(isoDate: string): number {
  return parseISO(isoDate).getTime();
}
