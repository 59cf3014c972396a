import moment from 'moment';
import { z } from 'zod';

export const localDateSchema = z.iso.date();

/** A calendar date, `YYYY-MM-DD`, with no time zone. Such strings sort chronologically. */
export type LocalDate = string;

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

// The arithmetic runs in UTC, where every day has 24 hours, so DST cannot shift a date.

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return moment.utc(localDate).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** Returns the Monday of the week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return moment.utc(localDate).startOf('isoWeek').format(LOCAL_DATE_FORMAT);
}

/** `pattern` is a moment format string, such as `ddd D MMM`. */
export function formatLocalDate(localDate: LocalDate, pattern: string): string {
  return moment.utc(localDate).format(pattern);
}
