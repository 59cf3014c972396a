import type { LocalDate } from '../local-date';
import type { Session } from '../session';
import { getMonthStart } from './calendar-month';

interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Always includes `today`. After travelling west, a Session can be dated later than that. */
export function getSessionDateRange(sessions: readonly Session[], today: LocalDate): DateRange {
  let firstDate = today;
  let lastDate = today;
  for (const { localDate } of sessions) {
    if (localDate < firstDate) firstDate = localDate;
    if (localDate > lastDate) lastDate = localDate;
  }
  return { firstDate, lastDate };
}

export interface SessionMonth {
  monthStart: LocalDate;
  sessions: Session[];
}

/** Both the months and the Sessions of each month are in descending order. */
export function groupSessionsByMonth(sessions: readonly Session[]): SessionMonth[] {
  const months = new Map<LocalDate, SessionMonth>();
  for (const session of [...sessions].reverse()) {
    const monthStart = getMonthStart(session.localDate);
    const month = months.get(monthStart);
    if (month) month.sessions.push(session);
    else months.set(monthStart, { monthStart, sessions: [session] });
  }
  return [...months.values()].sort((left, right) => (left.monthStart < right.monthStart ? 1 : -1));
}
