import type { LocalDate } from '../local-date';

const DAY_MS = 86_400_000;

/**
 * Returns the number of days from 1970-01-01 to `localDate`. A date-only ISO string parses as UTC,
 * so DST has no effect. Reports call this once per record, where a moment object is too slow.
 */
export function getDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / DAY_MS;
}
