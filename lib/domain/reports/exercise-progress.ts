import {
  compareSets,
  type ExercisePerformance,
  findBestSet,
  indexExerciseHistories,
} from '../loads/exercise-history';
import type { LocalDate } from '../local-date';
import type { LoggedSet, Session } from '../session';
import type { DatedValue } from './line-series';

export interface PersonalBest {
  set: LoggedSet;
  sessionId: string;
  localDate: LocalDate;
}

export interface ProgressSeries {
  metric: 'loadKg' | 'reps' | 'seconds';
  /** The highest value of each date, in ascending date order. */
  values: DatedValue[];
}

/** The best set of `history`, where it was first achieved. */
export function findPersonalBest(
  history: readonly ExercisePerformance[],
): PersonalBest | undefined {
  let best: PersonalBest | undefined;
  for (const { sets, sessionId, localDate } of history) {
    const set = findBestSet(sets);
    if (set && (!best || compareSets(set, best.set) > 0)) best = { set, sessionId, localDate };
  }
  return best;
}

function findRecentExerciseIds(sessions: readonly Session[], maxCount: number): string[] {
  const exerciseIds = new Set<string>();
  for (let index = sessions.length - 1; index >= 0 && exerciseIds.size < maxCount; index -= 1) {
    for (const { exerciseId } of sessions[index].sets) exerciseIds.add(exerciseId);
  }
  return [...exerciseIds].slice(0, maxCount);
}

/** The bests of the `maxCount` most recently performed exercises, most recent first. */
export function listPersonalBests(
  sessions: readonly Session[],
  maxCount = Infinity,
): PersonalBest[] {
  const histories = indexExerciseHistories(sessions, findRecentExerciseIds(sessions, maxCount));
  return [...histories.values()].flatMap((history) => findPersonalBest(history) ?? []);
}

/** Follows the load when the latest set had one, otherwise that set's reps or seconds. */
export function createProgressSeries(history: readonly ExercisePerformance[]): ProgressSeries {
  const latestSet = history.at(-1)?.sets.at(-1);
  const metric =
    (['loadKg', 'seconds'] as const).find((name) => latestSet?.[name] !== undefined) ?? 'reps';
  const valuesByDate = new Map<LocalDate, number>();
  for (const { localDate, sets } of history) {
    const value = Math.max(...sets.map((set) => (set.reps === 0 ? 0 : (set[metric] ?? 0))));
    if (value > (valuesByDate.get(localDate) ?? 0)) valuesByDate.set(localDate, value);
  }
  const values = [...valuesByDate].map(([date, value]) => ({ date, value }));
  return { metric, values: values.sort((left, right) => (left.date < right.date ? -1 : 1)) };
}

/** Groups the sets of one Session by exercise, in the order of each exercise's first set. */
export function groupSetsByExercise(sets: readonly LoggedSet[]): Map<string, LoggedSet[]> {
  const groups = new Map<string, LoggedSet[]>();
  for (const set of sets) groups.set(set.exerciseId, [...(groups.get(set.exerciseId) ?? []), set]);
  return groups;
}
