import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { getDayRange, isInRange, type DateRange } from '../dates';

export const REPORT_PERIODS = ['day', 'week', 'month', 'year'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

const CALENDAR_UNITS = {
  day: { getStart: startOfDay, addUnits: addDays },
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
  year: { getStart: startOfYear, addUnits: addYears },
};

/** A month has weekly buckets, because 31 daily ones would be too narrow to tap. */
const BUCKET_PERIODS = { week: 'day', month: 'week', year: 'month' } as const;
const HOURS_PER_DAY_BUCKET = 4;

/** Moves `date` by `count` calendar periods, keeping its time of day. */
export function addPeriods(period: ReportPeriod, date: number, count: number): number {
  return CALENDAR_UNITS[period].addUnits(date, count).getTime();
}

/** Returns the whole local period that holds `date`. Weeks start on Monday. */
export function getPeriodRange(period: ReportPeriod, date: number): DateRange {
  const { getStart, addUnits } = CALENDAR_UNITS[period];
  const start = getStart(date);
  return { start: start.getTime(), end: getStart(addUnits(start, 1)).getTime() };
}

/**
 * Returns the period before the one that holds `date`. While that one is still running, the result
 * ends at the same day and time, so that half a week is not compared with a whole one.
 */
export function getComparisonRange(period: ReportPeriod, date: number, now: number): DateRange {
  const range = getPeriodRange(period, date);
  const previousRange = getPeriodRange(period, range.start - 1);
  if (!isInRange(now, range)) return previousRange;

  const cutoff = addPeriods(period, now, -1);
  // February has no 30th, so 30 March is compared with all of it.
  const hasMatchingDay = isSameDay(addPeriods(period, cutoff, 1), now);
  return { ...previousRange, end: hasMatchingDay ? cutoff + 1 : getDayRange(cutoff).end };
}

/** Splits the range of a period into the consecutive buckets that its chart shows. */
export function splitIntoBuckets(period: ReportPeriod, range: DateRange): DateRange[] {
  const buckets: DateRange[] = [];
  let { start } = range;
  while (start < range.end) {
    const end = Math.min(getBucketEnd(period, start), range.end);
    buckets.push({ start, end });
    start = end;
  }
  return buckets;
}

function getBucketEnd(period: ReportPeriod, start: number): number {
  if (period !== 'day') return getPeriodRange(BUCKET_PERIODS[period], start).end;
  const bucketIndex = Math.floor(new Date(start).getHours() / HOURS_PER_DAY_BUCKET);
  return setHours(start, (bucketIndex + 1) * HOURS_PER_DAY_BUCKET).getTime();
}
