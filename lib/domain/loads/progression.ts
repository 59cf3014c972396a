import type { LoggedSet } from '../session';
import type { OwnedDumbbells } from '../settings';
import type { ExercisePerformance } from './exercise-history';
import { compareLoads, findHeavierLoadKg, getOwnedLoadsKg } from './owned-loads';

const REQUIRED_PERFORMANCE_COUNT = 2;

function findLastLoadKg(history: readonly ExercisePerformance[]): number | undefined {
  for (let index = history.length - 1; index >= 0; index -= 1) {
    const lastLoadedSet = history[index].sets.filter((set) => set.loadKg !== undefined).at(-1);
    if (lastLoadedSet) return lastLoadedSet.loadKg;
  }
  return undefined;
}

/**
 * The load of last time, lowered to one that the user owns. Undefined when it would be a guess,
 * because an invented load would be stored as if it had been lifted.
 */
export function findStartingLoadKg(
  history: readonly ExercisePerformance[],
  dumbbells: OwnedDumbbells | undefined,
): number | undefined {
  const lastLoadKg = findLastLoadKg(history);
  if (!dumbbells) return lastLoadKg;
  const ownedLoadsKg = getOwnedLoadsKg(dumbbells);
  if (lastLoadKg === undefined) return dumbbells.kind === 'fixed' ? ownedLoadsKg[0] : undefined;
  const liftableLoadsKg = ownedLoadsKg.filter((loadKg) => compareLoads(loadKg, lastLoadKg) <= 0);
  return liftableLoadsKg.at(-1) ?? ownedLoadsKg[0];
}

function isSetMet(
  { reps = 0, targetReps = 0, loadKg = 0 }: LoggedSet,
  requiredLoadKg: number,
): boolean {
  return reps >= targetReps && compareLoads(loadKg, requiredLoadKg) === 0;
}

/**
 * The next owned load above `loadKg`, once every set was met at `loadKg` twice in a row. Skipped
 * sets are not stored, so a performance with fewer than `setCount` sets does not qualify.
 */
export function suggestNextLoadKg(
  history: readonly ExercisePerformance[],
  { loadKg, setCount }: { loadKg: number; setCount: number },
  dumbbells: OwnedDumbbells | undefined,
): number | undefined {
  const metPerformances = history
    .slice(-REQUIRED_PERFORMANCE_COUNT)
    .filter(({ sets }) => sets.length >= setCount && sets.every((set) => isSetMet(set, loadKg)));
  if (!dumbbells || metPerformances.length < REQUIRED_PERFORMANCE_COUNT) return undefined;
  return findHeavierLoadKg(getOwnedLoadsKg(dumbbells), loadKg);
}
