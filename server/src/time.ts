export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_DAY = 86_400;
export const MILLISECONDS_PER_HOUR = 3_600_000;

export function addSeconds(instant: Date, seconds: number): Date {
  return new Date(instant.getTime() + seconds * 1000);
}

export function countSecondsUntil(instant: Date, now: Date): number {
  return Math.max(0, Math.ceil((instant.getTime() - now.getTime()) / 1000));
}
