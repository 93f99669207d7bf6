import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';

/** Formats the local time of `instant` as HH:mm. Such strings sort in clock order. */
export function formatTimeOfDay(instant: number): string {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant at `timeOfDay` (HH:mm) on the local day that holds `day`. */
export function setTimeOfDay(day: number, timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}
