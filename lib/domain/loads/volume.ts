import type { Exercise } from '../exercise';
import type { LoggedSet } from '../session';

/** Load × dumbbells × reps, over both sides. Timed and unloaded sets add nothing. */
export function calculateVolumeKg(
  sets: readonly LoggedSet[],
  findExercise: (exerciseId: string) => Exercise | undefined,
): number {
  return sets.reduce((totalKg, { exerciseId, loadKg = 0, reps = 0 }) => {
    const exercise = findExercise(exerciseId);
    if (!exercise) return totalKg;
    const sideCount = exercise.isUnilateral ? 2 : 1;
    return totalKg + loadKg * exercise.dumbbellCount * reps * sideCount;
  }, 0);
}
