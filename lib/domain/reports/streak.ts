import type { LocalDate } from '../local-date';
import type { Session } from '../session';
import { getDayNumber } from './day-number';

export interface Streak {
  currentDayCount: number;
  bestDayCount: number;
}

/** Consecutive dates, each of which is a training date or a rest date. */
interface Run {
  firstDay: number;
  lastDay: number;
  trainingDayCount: number;
}

function groupIntoRuns(trainingDays: ReadonlySet<number>, restDays: readonly number[]): Run[] {
  const days = [...new Set([...trainingDays, ...restDays])].sort((left, right) => left - right);
  const runs: Run[] = [];
  for (const day of days) {
    const increment = trainingDays.has(day) ? 1 : 0;
    const run = runs.at(-1);
    if (run?.lastDay === day - 1) {
      run.lastDay = day;
      run.trainingDayCount += increment;
    } else {
      runs.push({ firstDay: day, lastDay: day, trainingDayCount: increment });
    }
  }
  return runs;
}

/**
 * Counts consecutive dates with a complete Session. A date in `restDates` continues a streak
 * without adding to it, and `today` cannot end one.
 */
export function calculateStreak(
  sessions: readonly Session[],
  restDates: readonly LocalDate[],
  today: LocalDate,
): Streak {
  const trainingDays = new Set(
    sessions
      .filter((session) => session.status === 'complete')
      .map((session) => getDayNumber(session.localDate)),
  );
  const runs = groupIntoRuns(trainingDays, restDates.map(getDayNumber));
  const currentDay = getDayNumber(today);
  const currentRun = runs.find(
    (run) => run.firstDay <= currentDay && run.lastDay >= currentDay - 1,
  );
  return {
    currentDayCount: currentRun?.trainingDayCount ?? 0,
    bestDayCount: runs.reduce((best, run) => Math.max(best, run.trainingDayCount), 0),
  };
}
