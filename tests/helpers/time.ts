export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Reads `2027-01-09 14:00` in the tests' time zone, Africa/Lagos. */
export function parseLocalTime(text) {
  return new Date(text.replace(' ', 'T')).getTime();
}

export const parseNoon = (day) => parseLocalTime(`${day} 12:00`);

/** A Saturday afternoon. */
export const NOW = parseLocalTime('2027-01-09 16:00');
