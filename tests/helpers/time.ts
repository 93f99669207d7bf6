/** Reads `2027-01-09 14:00` in the tests' time zone, Africa/Lagos. */
export function parseLocalTime(text) {
  return new Date(text.replace(' ', 'T')).getTime();
}

/** A Saturday afternoon. */
export const NOW = parseLocalTime('2027-01-09 16:00');
