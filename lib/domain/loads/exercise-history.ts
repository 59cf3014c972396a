import type { Exercise } from '../exercise';
import type { LocalDate } from '../local-date';
import type { LoggedSet, Session } from '../session';
import { formatLoad, type LoadUnit } from './load-units';
import { compareLoads } from './owned-loads';
import { formatAmount } from '../item-editing';

/** The sets of one exercise in one Session; never empty. */
export interface ExercisePerformance {
  sessionId: string;
  localDate: LocalDate;
  sets: LoggedSet[];
}

/** Reads `sessions` once for all `exerciseIds`. Each history is in the order of `sessions`. */
export function indexExerciseHistories(
  sessions: readonly Session[],
  exerciseIds: readonly string[],
): Map<string, ExercisePerformance[]> {
  const histories = new Map(exerciseIds.map((id): [string, ExercisePerformance[]] => [id, []]));
  for (const { id, localDate, sets } of sessions) {
    for (const set of sets) {
      const history = histories.get(set.exerciseId);
      if (!history) continue;
      const latest = history.at(-1);
      if (latest?.sessionId === id) latest.sets.push(set);
      else history.push({ sessionId: id, localDate, sets: [set] });
    }
  }
  return histories;
}

/** Oldest first. */
export function getExerciseHistory(
  sessions: readonly Session[],
  exerciseId: string,
): ExercisePerformance[] {
  return indexExerciseHistories(sessions, [exerciseId]).get(exerciseId) ?? [];
}

/** Positive when `left` is better: a heavier load, then more reps, then more seconds. */
export function compareSets(left: LoggedSet, right: LoggedSet): number {
  return (
    compareLoads(left.loadKg ?? 0, right.loadKg ?? 0) ||
    (left.reps ?? 0) - (right.reps ?? 0) ||
    (left.seconds ?? 0) - (right.seconds ?? 0)
  );
}

/** The earliest of equally good sets wins. A set of zero reps is never the best. */
export function findBestSet(sets: readonly LoggedSet[]): LoggedSet | undefined {
  let bestSet: LoggedSet | undefined;
  for (const set of sets) {
    if (set.reps !== 0 && (!bestSet || compareSets(set, bestSet) > 0)) bestSet = set;
  }
  return bestSet;
}

/** For example, `10 × 40 lb each`, `12 reps` or `30 s`. */
export function formatLoggedSet(
  { reps, seconds = 0, loadKg }: LoggedSet,
  unit: LoadUnit,
  dumbbellCount: Exercise['dumbbellCount'],
): string {
  const load = loadKg === undefined ? undefined : formatLoad(loadKg, unit, dumbbellCount);
  if (reps === undefined) return load ? `${seconds} s with ${load}` : `${seconds} s`;
  return load ? `${reps} × ${load}` : formatAmount({ unit: 'reps', value: reps });
}
