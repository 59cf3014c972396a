import moment from 'moment';

import { LOCAL_DATE_FORMAT, type LocalDate } from '../local-date';
import type { Session } from '../session';

export type DayActivity = Session['status'] | 'rest';

export function getMonthStart(localDate: LocalDate): LocalDate {
  return `${localDate.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return moment.utc(localDate).add(monthCount, 'months').format(LOCAL_DATE_FORMAT);
}

/** A complete Session outranks an incomplete one, and either outranks a rest date. */
export function getMonthActivities(
  sessions: readonly Session[],
  restDates: readonly LocalDate[],
  monthStart: LocalDate,
): Map<LocalDate, DayActivity> {
  const nextMonthStart = addMonths(monthStart, 1);
  const isInMonth = (date: LocalDate): boolean => date >= monthStart && date < nextMonthStart;
  const activities = new Map<LocalDate, DayActivity>();
  for (const date of restDates.filter(isInMonth)) activities.set(date, 'rest');
  for (const { localDate, status } of sessions) {
    if (isInMonth(localDate) && activities.get(localDate) !== 'complete') {
      activities.set(localDate, status);
    }
  }
  return activities;
}
