import moment from 'moment';

import { LOCAL_DATE_FORMAT, type LocalDate } from '../local-date';
import type { Session } from '../session';

export function getMonthStart(localDate: LocalDate): LocalDate {
  return `${localDate.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return moment.utc(localDate).add(monthCount, 'months').format(LOCAL_DATE_FORMAT);
}

/** A date with at least one complete Session is complete; dates without a Session are absent. */
export function getMonthStatuses(
  sessions: readonly Session[],
  monthStart: LocalDate,
): Map<LocalDate, Session['status']> {
  const nextMonthStart = addMonths(monthStart, 1);
  const statuses = new Map<LocalDate, Session['status']>();
  for (const { localDate, status } of sessions) {
    const isInMonth = localDate >= monthStart && localDate < nextMonthStart;
    if (isInMonth && statuses.get(localDate) !== 'complete') statuses.set(localDate, status);
  }
  return statuses;
}
