import type { LoggedSet, Session } from '../session';
import { compareSets, findBestSet, indexExerciseHistories } from './exercise-history';

export interface PersonalRecord {
  set: LoggedSet;
  previousBestSet: LoggedSet;
}

/** The first performance of an exercise, and its first logged load, set a baseline and no record. */
export function findNewRecords(
  session: Session,
  earlierSessions: readonly Session[],
): PersonalRecord[] {
  const exerciseIds = session.sets.map((set) => set.exerciseId);
  const histories = indexExerciseHistories(earlierSessions, exerciseIds);
  return [...histories].flatMap(([exerciseId, history]) => {
    const set = findBestSet(session.sets.filter((logged) => logged.exerciseId === exerciseId));
    const previousBestSet = findBestSet(history.flatMap(({ sets }) => sets));
    if (!set || !previousBestSet) return [];
    const isFirstLoad = set.loadKg !== undefined && previousBestSet.loadKg === undefined;
    return !isFirstLoad && compareSets(set, previousBestSet) > 0 ? [{ set, previousBestSet }] : [];
  });
}
