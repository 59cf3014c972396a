import { addDays, type LocalDate } from '../local-date';
import type { Session } from '../session';
import { type SessionTotals, sumSessions } from './session-totals';

export const WEEK_DAY_COUNT = 7;

export interface WeeklyActivity {
  /** Monday to Sunday. */
  days: { date: LocalDate; totals: SessionTotals }[];
  totals: SessionTotals;
}

export function summarizeWeek(sessions: readonly Session[], weekStart: LocalDate): WeeklyActivity {
  const dates = Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addDays(weekStart, index));
  const weekEnd = dates[WEEK_DAY_COUNT - 1];
  const weekSessions = sessions.filter(
    ({ localDate }) => localDate >= weekStart && localDate <= weekEnd,
  );
  return {
    days: dates.map((date) => ({
      date,
      totals: sumSessions(weekSessions.filter(({ localDate }) => localDate === date)),
    })),
    totals: sumSessions(weekSessions),
  };
}
