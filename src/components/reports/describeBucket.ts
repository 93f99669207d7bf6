import type { TFunction } from 'i18next';

import { getLastDay, type DateRange } from '../../domain/dates';
import type { ReportPeriod } from '../../domain/reports/periods';
import {
  formatDaySpan,
  formatHour,
  formatHourSpan,
  formatLongDay,
  getDateParts,
} from '../../i18n/dateFormat';

/** Names a chart bucket in full for screen readers, and briefly for the axis. */
export function describeBucket(t: TFunction, period: ReportPeriod, bucket: DateRange) {
  const first = getDateParts(t, bucket.start);
  switch (period) {
    case 'day':
      return { name: formatHourSpan(t, bucket), axisLabel: formatHour(t, bucket.start) };
    case 'week':
      return { name: formatLongDay(t, bucket.start), axisLabel: first.shortWeekday };
    case 'month': {
      const last = getDateParts(t, getLastDay(bucket));
      const axisLabel = first.day === last.day ? first.day : `${first.day}–${last.day}`;
      return { name: formatDaySpan(t, bucket), axisLabel };
    }
    case 'year':
      return { name: first.month, axisLabel: first.shortMonth };
  }
}
