import { formatTimeOfDay, setTimeOfDay } from './timeOfDay';
import { getDayRange } from '../dates';
import type { Settings } from '../settings';

type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>;

/** Quiet hours include the start, exclude the end and may cross midnight. Equal times mean none. */
function isInQuietHours(instant: number, { quietStart, quietEnd }: QuietHours): boolean {
  const time = formatTimeOfDay(instant);
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

/** Returns `instant`, or the end of the quiet hours that hold it. */
export function delayPastQuietHours(instant: number, quietHours: QuietHours): number {
  let delayed = instant;
  // Repeats only when a daylight saving change skips `quietEnd` and lands in the next quiet hours.
  while (isInQuietHours(delayed, quietHours)) {
    const sameDayEnd = setTimeOfDay(delayed, quietHours.quietEnd);
    const nextDayEnd = setTimeOfDay(getDayRange(delayed).end, quietHours.quietEnd);
    delayed = sameDayEnd > delayed ? sameDayEnd : nextDayEnd;
  }
  return delayed;
}
